import { clusterPins } from '@/utils/search/pinClusters';

const VIEWPORT = { width: 400, height: 800 };
const ITEMS = [
  { id: 'first', lat: 13, lon: 77.5 },
  { id: 'distant', lat: 13.1, lon: 77.5 },
  { id: 'nearby', lat: 13, lon: 77.51 },
  { id: 'sameAddress', lat: 13, lon: 77.5 },
];

it.each([
  [0.4, [['first', 'nearby', 'sameAddress'], ['distant']]],
  [0.02, [['first', 'sameAddress'], ['distant'], ['nearby']]],
])('clusters the overlapping pins of a map that spans %d degrees', (spanDegrees, expectedIds) => {
  const bounds = { south: 13, west: 77.5, north: 13 + spanDegrees, east: 77.5 + spanDegrees };

  const clusters = clusterPins(ITEMS, bounds, VIEWPORT);

  expect(clusters.map((cluster) => cluster.map(({ id }) => id))).toEqual(expectedIds);
});
