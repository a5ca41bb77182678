import type { ReactElement } from 'react';

import type { Schema } from '@/api/types';
import { AMENITIES } from '@/components/spaces/spaceAttributes';
import { RatingLabel } from '@/components/ui/RatingLabel';
import { Typography } from '@/components/ui/Typography';
import { i18n } from '@/i18n';
import type { RankedRow } from '@/utils/compare/bestValue';
import {
  formatDistance,
  formatPeopleCount,
  getAmenityLabel,
  getSpaceTypeLabel,
} from '@/utils/spaces/spaceLabels';

import { AmenityCell, PriceCell, RankedCell, TotalCell } from './CompareCells';

type Space = Schema<'SpaceSummary'>;

interface RowDefinition {
  label: string;
  renderCell: (space: Space) => ReactElement;
}

function renderText(text: string): ReactElement {
  return <Typography variant="small">{text}</Typography>;
}

function describeCapacity({ type, capacityMax }: Space): string {
  return type === 'virtual_office' ? i18n.t('space.attributes.anyTeam') : formatPeopleCount(capacityMax);
}

function buildRankedRow(
  row: RankedRow,
  spaces: Space[],
  renderValue: RowDefinition['renderCell'],
): RowDefinition {
  return {
    label: i18n.t(`compare.rows.${row}`),
    renderCell: (space) => (
      <RankedCell space={space} spaces={spaces} row={row}>
        {renderValue(space)}
      </RankedCell>
    ),
  };
}

/** When it applies to every column, "from centre" moves from the cells to the label. */
function buildDistanceRow(spaces: Space[]): RowDefinition {
  const areAllFromCentre = spaces.every(({ isDistanceFromCentre }) => isDistanceFromCentre);
  const row = buildRankedRow('distance', spaces, ({ distanceKm, isDistanceFromCentre }) =>
    renderText(
      formatDistance({ distanceKm, isDistanceFromCentre: isDistanceFromCentre && !areAllFromCentre }),
    ),
  );
  return areAllFromCentre ? { ...row, label: i18n.t('compare.rows.distanceFromCentre') } : row;
}

function buildAmenityRow(amenity: Schema<'Amenity'>): RowDefinition {
  return {
    label: getAmenityLabel(amenity),
    renderCell: (space) => <AmenityCell space={space} amenity={amenity} />,
  };
}

export function buildCompareRows(spaces: Space[]): RowDefinition[] {
  const offeredAmenities = AMENITIES.filter((amenity) =>
    spaces.some(({ amenities }) => amenities.includes(amenity)),
  );

  return [
    { label: i18n.t('compare.rows.price'), renderCell: (space) => <PriceCell space={space} /> },
    buildRankedRow('total', spaces, (space) => <TotalCell space={space} />),
    { label: i18n.t('compare.rows.type'), renderCell: ({ type }) => renderText(getSpaceTypeLabel(type)) },
    { label: i18n.t('compare.rows.capacity'), renderCell: (space) => renderText(describeCapacity(space)) },
    { label: i18n.t('compare.rows.locality'), renderCell: ({ locality }) => renderText(locality) },
    buildRankedRow('rating', spaces, ({ ratingAvg, ratingCount }) => (
      <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />
    )),
    buildDistanceRow(spaces),
    ...offeredAmenities.map(buildAmenityRow),
  ];
}
