export type SpacesRecords = object;

export function createSpacesRecords(): SpacesRecords {
  return {};
}
