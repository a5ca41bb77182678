import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { normalizeName } from '../../utils/name.js';
import { identifierSchema } from '../auth/identifier.js';
import type { CityRow } from '../cities/city.schemas.js';
import { findCityByName } from '../cities/cityName.js';
import {
  createCitySchema,
  listingCodeSchema,
  type ListingFields,
  listingFieldsSchema,
  type OptionFields,
  optionFieldsSchema,
} from '../listings/listing.schemas.js';
import { createLineSchema } from '../listings/typedValue.schemas.js';

export interface RowValues extends ListingFields, OptionFields {
  /** The operator's user id. */
  operator: string;
  listingCode: string;
  /** The city's id. */
  city: string;
  photos: string[];
}

export type CellSchemas = { [Name in keyof RowValues]: z.ZodType<RowValues[Name], string> };

const MAX_URL_LENGTH = 2000;
const AMENITY_SEPARATOR_PATTERN = /[,;|•\r\n]/;
// A URL can contain commas and semicolons, so these separate only before a space, another URL or the end.
const URL_SEPARATOR_PATTERN = /[,;|]?(?:\s+|$)|[,;|](?=https?:)/i;

const photoUrlSchema = createLineSchema(MAX_URL_LENGTH).pipe(
  z.url({ protocol: /^https$/, normalize: true, error: 'must be a web address that starts with https://' }),
);

/** Returns the items of a list cell, or the whole text of any other cell. */
export function splitCellText(columnName: keyof RowValues, text: string): string[] {
  if (columnName !== 'amenities' && columnName !== 'photos') return [text];
  const items = text.split(columnName === 'photos' ? URL_SEPARATOR_PATTERN : AMENITY_SEPARATOR_PATTERN);
  return items.map((item) => item.trim()).filter(Boolean);
}

/** Reduces "Pune, Maharashtra" and "Mumbai (Bombay)" to the first name, when every part agrees with it. */
function removeCityQualifiers(cities: readonly CityRow[], text: string): string {
  const [name = '', ...qualifiers] = text.split(/[,/()]/);
  const city = findCityByName(cities, name);
  if (!city) return text;
  const agreeingNames = ['', 'India', city.state, city.name, ...city.formerNames].map(normalizeName);
  return qualifiers.every((qualifier) => agreeingNames.includes(normalizeName(qualifier))) ? name : text;
}

export function createCellSchemas(
  cities: readonly CityRow[],
  operatorIdByIdentifier: Map<string, string>,
): CellSchemas {
  return {
    ...listingFieldsSchema.shape,
    ...optionFieldsSchema.shape,
    operator: identifierSchema
      .transform((identifier) => operatorIdByIdentifier.get(identifier))
      .pipe(z.string("is not an operator's sign-in e-mail or phone. Add the operator in the back office")),
    listingCode: listingCodeSchema,
    city: z
      .string()
      .transform((text) => removeCityQualifiers(cities, text))
      .pipe(createCitySchema(cities)),
    amenities: z
      .string()
      .transform((text) => (normalizeName(text) === 'none' ? [] : splitCellText('amenities', text)))
      .pipe(listingFieldsSchema.shape.amenities),
    photos: z
      .string()
      .transform((text) => splitCellText('photos', text))
      .pipe(z.array(photoUrlSchema))
      .transform((urls) => uniq(urls)),
  };
}
