import type { Schema } from '@/api/types';
import { hasBestValue, type RankedRow } from '@/utils/compare/bestValue';

import { buildPlanOption, buildSpace } from '../../../dev/mock-api/records/discovery';

type Overrides = Partial<Schema<'SpaceDetail'>>;

function buildTotal(teamTotalWithGstInr: number | null): Overrides {
  return { planOptions: [buildPlanOption({ teamTotalWithGstInr })] };
}

it.each<[string, RankedRow, Overrides[], boolean[]]>([
  ['the lowest total', 'total', [buildTotal(60_180), buildTotal(57_000)], [false, true]],
  [
    'each of two tied totals',
    'total',
    [buildTotal(500), buildTotal(500), buildTotal(600)],
    [true, true, false],
  ],
  ['nothing when all totals are equal', 'total', [buildTotal(500), buildTotal(500)], [false, false]],
  ['nothing when one space has a total', 'total', [buildTotal(500), buildTotal(null)], [false, false]],
  [
    'no paused space',
    'total',
    [{ ...buildTotal(400), status: 'paused' }, buildTotal(500), buildTotal(600)],
    [false, true, false],
  ],
  ['the highest rating', 'rating', [{ ratingAvg: 4.8 }, { ratingAvg: 4.6 }], [true, false]],
  [
    'nothing when ratings display as equal',
    'rating',
    [{ ratingAvg: 4.81 }, { ratingAvg: 4.79 }],
    [false, false],
  ],
  ['the shortest distance', 'distance', [{ distanceKm: 3.4 }, { distanceKm: 1.2 }], [false, true]],
  [
    'nothing when distances have different origins',
    'distance',
    [{ distanceKm: 3.4 }, { distanceKm: 1.2, cityId: 'mumbai', isDistanceFromCentre: true }],
    [false, false],
  ],
])('marks %s', (_variant, row, overrides, expectedMarks) => {
  const spaces = overrides.map(buildSpace);

  expect(spaces.map((space) => hasBestValue(space, spaces, row))).toEqual(expectedMarks);
});
