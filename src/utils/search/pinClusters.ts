import type { Coordinates, MapBounds } from '@/platform';

/** The screen area, in points, that a price pin needs to stay readable. */
const PIN_SIZE = { width: 84, height: 36 };

/** The first element is the one that the cluster's pin shows. */
export type PinCluster<Item> = [Item, ...Item[]];

/** Groups the items whose pins would overlap when `bounds` fills `viewport`, in the order of `items`. */
export function clusterPins<Item extends Coordinates>(
  items: Item[],
  bounds: MapBounds,
  viewport: { width: number; height: number },
): PinCluster<Item>[] {
  const degreesPerPoint = Math.max(
    (bounds.east - bounds.west) / viewport.width,
    (bounds.north - bounds.south) / viewport.height,
  );

  function isOverlapping(first: Coordinates, second: Coordinates): boolean {
    return (
      Math.abs(first.lon - second.lon) < PIN_SIZE.width * degreesPerPoint &&
      Math.abs(first.lat - second.lat) < PIN_SIZE.height * degreesPerPoint
    );
  }

  const clusters: PinCluster<Item>[] = [];
  for (const item of items) {
    const cluster = clusters.find(([firstItem]) => isOverlapping(firstItem, item));
    if (cluster) cluster.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
