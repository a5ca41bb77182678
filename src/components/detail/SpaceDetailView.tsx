import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schema } from '@/api/types';
import { Screen } from '@/components/ui/Screen';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useIsServerUnreachable } from '@/hooks/app/useIsServerUnreachable';
import { useRecordView } from '@/hooks/recent/useRecentViews';
import { invalidateSpace } from '@/hooks/spaces/spaceKeys';
import { usePlanSelection } from '@/hooks/spaces/usePlanSelection';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useIsSignedIn } from '@/store/session.store';
import { radii } from '@/theme';

import { DETAIL_HEADER_HEIGHT, DetailHeader } from './DetailHeader';
import { EnquiryBar } from './EnquiryBar';
import { CAROUSEL_ASPECT_RATIO, PhotoCarousel } from './PhotoCarousel';
import { SpaceSections } from './SpaceSections';

interface SpaceDetailViewProps {
  /** The detail once it has loaded, and the card's summary until then. */
  space: Schema<'SpaceSummary'>;
  detailQuery: UseQueryResult<Schema<'SpaceDetail'>>;
}

export function SpaceDetailView({ space, detailQuery }: SpaceDetailViewProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isServerUnreachable = useIsServerUnreachable();
  const isSignedIn = useIsSignedIn();
  const selection = usePlanSelection(space, detailQuery.data?.planOptions);
  const refreshProps = usePullToRefresh(() => invalidateSpace(space.id));
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  useRecordView(space);

  const detail = detailQuery.data;
  const viewer = isSignedIn && detail ? detail.viewer : null;
  // The photo extends under the status bar, unless the connectivity banner is there.
  const hasBanner = isOffline || isServerUnreachable;
  const topInset = hasBanner ? 0 : insets.top;
  const headerBottom = topInset + DETAIL_HEADER_HEIGHT;
  const solidHeaderOffset = width / CAROUSEL_ASPECT_RATIO - radii.sheet - headerBottom;

  return (
    <Screen
      edges={hasBanner ? ['top'] : []}
      topColor="surface"
      hasBannerGap={false}
      statusBarStyle={hasBanner || isHeaderSolid ? 'dark' : 'light'}
    >
      <DetailHeader space={space} isSolid={isHeaderSolid} topInset={topInset} />
      <ScrollView
        testID="space-detail"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={headerBottom} />}
      >
        <PhotoCarousel space={space} photos={detail?.photos ?? []} />
        <SpaceSections space={space} detailQuery={detailQuery} viewer={viewer} selection={selection} />
      </ScrollView>
      <EnquiryBar space={space} viewer={viewer} selection={selection} />
    </Screen>
  );
}
