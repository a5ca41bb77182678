// The rules of a listing's fields, shared by the back office's forms and the spreadsheet import.
import { z } from 'zod';

import type { Plan } from '../../db/schema.js';
import { planSchema } from '../../http/common.schemas.js';
import { type CityRow, localityNameSchema } from '../cities/city.schemas.js';
import { findCityByName } from '../cities/cityName.js';
import { AMENITY_LABELS, SPACE_TYPE_LABELS } from '../spaces/space.labels.js';
import { amenitySchema, spaceTypeSchema } from '../spaces/space.schemas.js';
import {
  createAmountSchema,
  createChoiceSchema,
  createCountSchema,
  createDegreesSchema,
  createLineSchema,
  createRequiredLineSchema,
} from './typedValue.schemas.js';

export const MAX_PHOTO_COUNT = 20;
export const PLAN_LABELS: Record<Plan, string> = { day: 'Day', monthly: 'Monthly' };

const MAX_SEAT_COUNT = 10_000;
const MAX_PRICE_INR = 100_000_000;

const typedAmenitySchema = createChoiceSchema(amenitySchema.options, AMENITY_LABELS, {
  wifi: ['Internet', 'High-speed internet'],
  power_backup: ['Generator'],
  near_metro: ['Metro'],
  meeting_rooms: ['Meeting room', 'Conference room', 'Conference rooms'],
  tea_coffee: ['Tea', 'Coffee'],
  parking: ['Car parking'],
  access_24x7: ['24x7', '24/7', '24x7 access'],
  air_conditioning: ['AC', 'Air conditioned'],
  printing: ['Printer'],
  lockers: ['Locker'],
  phone_booths: ['Phone booth'],
  cafeteria: ['Cafe', 'Canteen'],
});

const gstIncludedSchema = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'included', 'inclusive', 'incl', 'incl.', 'gst included'],
  falsy: [
    'no',
    'n',
    'false',
    '0',
    'excluded',
    'exclusive',
    'excl',
    'excl.',
    'not included',
    'extra',
    'gst extra',
    '+gst',
    '+ gst',
  ],
  error: 'must be yes or no',
});

/** Upper case, so that "blr-01" and "BLR-01" are one listing. It may be empty. */
export const listingCodeSchema = createLineSchema(50).transform((code) => code.toUpperCase());

/** Reads a city's id, name or former name as its id. */
export function createCitySchema(cities: readonly CityRow[]): z.ZodType<string, string> {
  return createRequiredLineSchema()
    .transform((name) => findCityByName(cities, name)?.id)
    .pipe(z.string('must be one city that Deskari covers, such as Bengaluru'));
}

export const listingFieldsSchema = z.object({
  name: createRequiredLineSchema(100),
  type: createChoiceSchema(spaceTypeSchema.options, SPACE_TYPE_LABELS, {
    coworking: ['Coworking space'],
    hot_desk: ['Hot desks', 'Flexi desk'],
    private_office: ['Cabin', 'Private cabins'],
    managed_office: ['Managed'],
    virtual_office: ['Virtual'],
  }),
  locality: createRequiredLineSchema(100).pipe(localityNameSchema),
  addressLine: createRequiredLineSchema(200),
  lat: createDegreesSchema({ hemisphere: 'N', min: 6, max: 38, example: 12.9719 }),
  lon: createDegreesSchema({ hemisphere: 'E', min: 68, max: 98, example: 77.6412 }),
  capacityMax: createCountSchema(MAX_SEAT_COUNT),
  hours: createRequiredLineSchema(100),
  // A fixed order without repeats makes equal sets compare equal.
  amenities: z
    .array(typedAmenitySchema)
    .transform((amenities) => amenitySchema.options.filter((amenity) => amenities.includes(amenity))),
});

export const optionFieldsSchema = z.object({
  plan: createChoiceSchema(planSchema.options, PLAN_LABELS, {
    day: ['Daily', 'Per day', 'Day pass'],
    monthly: ['Month', 'Per month'],
  }),
  label: createRequiredLineSchema(100),
  seats: createCountSchema(MAX_SEAT_COUNT),
  priceInr: createAmountSchema(MAX_PRICE_INR),
  gstIncluded: createRequiredLineSchema().pipe(gstIncludedSchema),
});

export type ListingFields = z.output<typeof listingFieldsSchema>;
export type OptionFields = z.output<typeof optionFieldsSchema>;

export interface ListingDetails extends ListingFields {
  cityId: string;
  listingCode: string | null;
}
