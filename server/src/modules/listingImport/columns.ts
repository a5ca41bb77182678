import { normalizeName } from '../../utils/name.js';

const ALIASES_BY_COLUMN = {
  operator: ['Operator e-mail', 'Operator phone'],
  listingCode: ['Code'],
  name: ['Listing name', 'Space name'],
  type: ['Space type'],
  city: [],
  locality: ['Area'],
  addressLine: ['Address'],
  lat: ['Latitude'],
  lon: ['Longitude', 'Long', 'Lng'],
  capacityMax: ['Capacity', 'Max capacity'],
  hours: ['Opening hours', 'Timings'],
  amenities: [],
  photos: ['Photo URL', 'Photo URLs'],
  plan: [],
  label: ['Option', 'Option label'],
  seats: [],
  priceInr: ['Price', 'Price (Rs)'],
  gstIncluded: ['GST inclusive'],
} satisfies Record<string, string[]>;

export type ColumnName = keyof typeof ALIASES_BY_COLUMN;

export const COLUMN_NAMES = Object.keys(ALIASES_BY_COLUMN) as ColumnName[];
export const KEY_COLUMN_NAMES = ['operator', 'listingCode'] as const;

const columnNameByHeading = new Map(
  COLUMN_NAMES.flatMap((name) =>
    [name, ...ALIASES_BY_COLUMN[name]].map((heading) => [normalizeName(heading), name] as const),
  ),
);

/** Any other unknown heading is an error, because it can be a misspelt column whose values would be lost. */
const IGNORED_HEADINGS = ['Notes', 'Note', 'Remarks', 'Comments', 'State', 'S. No.', 'Sr. No.', 'Sl. No.'];

export function findColumnName(heading: string): ColumnName | undefined {
  return columnNameByHeading.get(normalizeName(heading));
}

export function isIgnoredHeading(heading: string): boolean {
  return IGNORED_HEADINGS.map(normalizeName).includes(normalizeName(heading));
}

/** Returns a spreadsheet's name for a zero-based column index: A to Z, then AA. */
export function getColumnLetters(columnIndex: number): string {
  const lastLetter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? lastLetter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + lastLetter;
}
