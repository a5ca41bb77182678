import { randomUUID } from 'node:crypto';

import { compact, isEqual, partition, pick } from 'es-toolkit';

import { listingFieldsSchema, type OptionFields, optionFieldsSchema } from '../listings/listing.schemas.js';
import { PHOTO_URL_PREFIX } from '../photos/photo.urls.js';
import { type ColumnName, KEY_COLUMN_NAMES } from './columns.js';
import type { RowValues } from './listingImport.schemas.js';
import { buildKey, groupRows, hasValues, mergeRows, reportBlankCells, type RowGroup } from './rowGroups.js';
import type { ImportRow } from './rows.js';
import type { Sheet } from './sheet.js';

export type ListingRecord = Omit<RowValues, keyof OptionFields> & { id: string };
export type OptionRecord = OptionFields & { id: string; spaceId: string };
export type StoredListing = ListingRecord & { options: OptionRecord[] };

export interface Change<Item> {
  /** Undefined for a new record. */
  before?: Item;
  after: Item;
  /** The values that differ from those of `before`. */
  updatedValues: Partial<RowValues>;
}

export interface ListingChange extends Change<ListingRecord> {
  firstRow: ImportRow;
  /** Only the options that are new or updated. */
  optionChanges: Change<OptionRecord>[];
}

const OPTION_KEY_NAMES = ['plan', 'label'] as const;
const OPTION_VALUE_NAMES = optionFieldsSchema.keyof().exclude(OPTION_KEY_NAMES).options;
const OPTION_NAMES = [...OPTION_KEY_NAMES, ...OPTION_VALUE_NAMES];
const REQUIRED_LISTING_NAMES = [
  'city',
  ...listingFieldsSchema.keyof().exclude(['amenities']).options,
] as const;
const LISTING_VALUE_NAMES = [...REQUIRED_LISTING_NAMES, 'amenities', 'photos'] as const;
const LISTING_NAMES = [...KEY_COLUMN_NAMES, ...LISTING_VALUE_NAMES];

export function isCreation(change: Change<unknown>): boolean {
  return change.before === undefined;
}

export function isUpdate(change: Change<unknown>): boolean {
  return Object.keys(change.updatedValues).length > 0;
}

function buildUpdate<Item extends Partial<RowValues>>(
  before: Item,
  values: Partial<RowValues>,
  names: readonly ColumnName[],
): Change<Item> {
  const updatedNames = names.filter((name) => name in values && !isEqual(values[name], before[name]));
  const updatedValues = pick(values, updatedNames);
  return { before, after: { ...before, ...updatedValues }, updatedValues };
}

function buildOptionChanges(
  sheet: Sheet,
  listingRows: RowGroup,
  spaceId: string,
  storedOptions: OptionRecord[] = [],
): Change<OptionRecord>[] {
  const storedOptionByKey = new Map(
    storedOptions.map((option) => [buildKey(option, OPTION_KEY_NAMES), option]),
  );
  const optionRows = listingRows.filter(({ texts }) => OPTION_NAMES.some((name) => texts[name]));

  const changes = [...groupRows(sheet, optionRows, OPTION_KEY_NAMES)].map(([key, rows]) => {
    const values = mergeRows(sheet, rows, OPTION_VALUE_NAMES);
    const storedOption = storedOptionByKey.get(key);
    if (storedOption) return buildUpdate(storedOption, values, OPTION_VALUE_NAMES);

    reportBlankCells(sheet, rows, OPTION_VALUE_NAMES, 'is required for a new plan option');
    const newValues: Partial<RowValues> = { ...pick(rows[0].values, OPTION_KEY_NAMES), ...values };
    if (!hasValues(newValues, OPTION_NAMES)) return undefined;
    return { after: { ...newValues, id: randomUUID(), spaceId }, updatedValues: {} };
  });
  return compact(changes).filter((change) => isCreation(change) || isUpdate(change));
}

/** The file's URLs replace those of earlier imports. Photos uploaded in the back office stay. */
function mergePhotos(storedUrls: string[], fileUrls: string[]): string[] {
  const [uploadedUrls, importedUrls] = partition(storedUrls, (url) => url.startsWith(PHOTO_URL_PREFIX));
  return isEqual(importedUrls, fileUrls) ? storedUrls : [...uploadedUrls, ...fileUrls];
}

function buildListingChange(
  sheet: Sheet,
  rows: RowGroup,
  id: string,
  storedListing?: ListingRecord,
): Change<ListingRecord> | undefined {
  const values = mergeRows(sheet, rows, LISTING_VALUE_NAMES);
  if (values.photos) values.photos = mergePhotos(storedListing?.photos ?? [], values.photos);
  if (storedListing) return buildUpdate(storedListing, values, LISTING_VALUE_NAMES);

  reportBlankCells(sheet, rows, REQUIRED_LISTING_NAMES, 'is required for a new listing');
  const newValues: Partial<RowValues> = {
    ...pick(rows[0].values, KEY_COLUMN_NAMES),
    amenities: [],
    photos: [],
    ...values,
  };
  return hasValues(newValues, LISTING_NAMES) ? { after: { ...newValues, id }, updatedValues: {} } : undefined;
}

/** Returns one entry per listing in the file. It is complete only when `sheet.problems` stays empty. */
export function buildChanges(
  sheet: Sheet,
  rows: ImportRow[],
  storedListings: StoredListing[],
): ListingChange[] {
  const storedListingByKey = new Map(
    storedListings.map((listing) => [buildKey(listing, KEY_COLUMN_NAMES), listing]),
  );

  return [...groupRows(sheet, rows, KEY_COLUMN_NAMES)].flatMap(([key, listingRows]) => {
    const storedListing = storedListingByKey.get(key);
    const spaceId = storedListing?.id ?? randomUUID();
    const change = buildListingChange(sheet, listingRows, spaceId, storedListing);
    const optionChanges = buildOptionChanges(sheet, listingRows, spaceId, storedListing?.options);
    return change ? [{ ...change, optionChanges, firstRow: listingRows[0] }] : [];
  });
}
