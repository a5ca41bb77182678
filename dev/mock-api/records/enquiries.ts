export type EnquiriesRecords = object;

export function createEnquiriesRecords(): EnquiriesRecords {
  return {};
}
