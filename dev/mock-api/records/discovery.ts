export type DiscoveryRecords = object;

export function createDiscoveryRecords(): DiscoveryRecords {
  return {};
}
