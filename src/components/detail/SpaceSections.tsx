import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Schema } from '@/api/types';
import { CompareActions } from '@/components/compare/CompareActions';
import { ReviewSection } from '@/components/reviews/ReviewSection';
import type { PlanSelection } from '@/hooks/spaces/usePlanSelection';

import { AmenitySection } from './AmenitySection';
import { DetailLoadStatus } from './DetailLoadStatus';
import { DetailPanel } from './DetailPanel';
import { LocationCard } from './LocationCard';
import { PlanSection } from './PlanSection';
import { SpaceOverview } from './SpaceOverview';
import { ViewerNotice } from './ViewerNotice';

interface SpaceSectionsProps {
  space: Schema<'SpaceSummary'>;
  detailQuery: UseQueryResult<Schema<'SpaceDetail'>>;
  viewer: Schema<'SpaceViewer'> | null;
  selection: PlanSelection;
}

export function SpaceSections({ space, detailQuery, viewer, selection }: SpaceSectionsProps): ReactElement {
  const detail = detailQuery.data;

  return (
    <DetailPanel>
      <SpaceOverview space={space} detail={detail} />
      {viewer && <ViewerNotice viewer={viewer} />}
      <PlanSection selection={selection} hasAllOptions={detail !== undefined} />
      {!detail && <DetailLoadStatus query={detailQuery} />}
      <AmenitySection amenities={space.amenities} />
      <CompareActions space={space} />
      {detail && <LocationCard space={detail} />}
      {detail && <ReviewSection space={detail} canReview={viewer?.canReview ?? false} />}
    </DetailPanel>
  );
}
