import { z } from 'zod';

import { createCommaListSchema, idSchema, planSchema } from '../../http/common.schemas.js';
import { createQueryNumberSchema } from '../../http/queryNumber.js';
import { latitudeSchema, longitudeSchema } from '../cities/city.schemas.js';

export const MAX_TEAM_SIZE = 500;
const MAX_BUDGET_INR = 1_000_000_000;

export const spaceTypeSchema = z
  .enum(['coworking', 'hot_desk', 'private_office', 'managed_office', 'virtual_office'])
  .meta({ id: 'SpaceType' });

export const spaceStatusSchema = z.enum(['draft', 'live', 'paused']).meta({ id: 'SpaceStatus' });

/** A new value also needs a migration that appends it to `list_amenities()`. */
export const amenitySchema = z
  .enum([
    'wifi',
    'power_backup',
    'near_metro',
    'meeting_rooms',
    'tea_coffee',
    'parking',
    'access_24x7',
    'air_conditioning',
    'printing',
    'reception',
    'lockers',
    'phone_booths',
    'cafeteria',
    'mail_handling',
    'gst_registration',
  ])
  .meta({ id: 'Amenity' });

export const teamSizeSchema = z.int().min(1).max(MAX_TEAM_SIZE);
export const budgetSchema = z.int().min(0).max(MAX_BUDGET_INR);
export const durationSchema = z.int().min(1).describe('Days or months, according to the plan');

/** What a summary's price and distance depend on. `lat` and `lon` are the device's position. */
export const summaryContextSchema = z.object({
  plan: planSchema.default('monthly'),
  teamSize: createQueryNumberSchema(teamSizeSchema).optional(),
  budgetMinInr: createQueryNumberSchema(budgetSchema).optional(),
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
});

export const summaryListQuerySchema = summaryContextSchema.extend({ ids: createCommaListSchema(idSchema) });

export const estimateQuerySchema = z.object({
  planOptionId: idSchema,
  teamSize: createQueryNumberSchema(teamSizeSchema),
  duration: createQueryNumberSchema(durationSchema),
});

export const estimateSchema = z
  .object({
    subtotalInr: z.int().nullable(),
    gstInr: z.int().nullable().describe('GST added to the subtotal: 0 when the price includes it'),
    totalInr: z.int().nullable(),
  })
  .meta({ id: 'Estimate', description: 'Every amount is null when the office does not seat the team' });

const optionPriceSchema = z.object({
  label: z.string(),
  seats: z.int(),
  priceInr: z.int(),
  isPerSeat: z.boolean(),
  gstIncluded: z.boolean(),
  teamTotalInr: z.int().nullable().describe('Null when the office does not seat the team'),
  teamTotalWithGstInr: z.int().nullable(),
});

const matchedOptionSchema = optionPriceSchema
  .extend({ planOptionId: z.guid() })
  .meta({ id: 'MatchedOption' });
const planOptionSchema = optionPriceSchema
  .extend({ id: z.guid(), plan: planSchema })
  .meta({ id: 'PlanOption' });

export const spaceSummarySchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    type: spaceTypeSchema,
    status: spaceStatusSchema,
    cityId: z.string(),
    locality: z.string(),
    lat: z.number(),
    lon: z.number(),
    cardPhotoUrl: z.string().nullable(),
    capacityMax: z.int(),
    amenities: z.array(amenitySchema),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    distanceKm: z.number(),
    isDistanceFromCentre: z.boolean(),
    matchedOption: matchedOptionSchema.nullable().describe('Null when the space has no option for the plan'),
  })
  .meta({ id: 'SpaceSummary' });

export const spaceSummaryListSchema = z
  .object({ items: z.array(spaceSummarySchema) })
  .meta({ id: 'SpaceSummaryList' });

const spaceViewerSchema = z
  .object({
    isOwnSpace: z.boolean(),
    canReview: z.boolean(),
    openEnquiries: z.array(z.object({ id: z.guid(), planOptionId: z.guid() })),
  })
  .meta({ id: 'SpaceViewer' });

export const spaceDetailSchema = spaceSummarySchema
  .extend({
    cityName: z.string(),
    addressLine: z.string(),
    photos: z.array(z.string()),
    hours: z.string(),
    medianReplyHours: z.number().nullable(),
    planOptions: z.array(planOptionSchema).describe('The options of both plans'),
    ratingBreakdown: z.array(z.object({ rating: z.int(), reviewCount: z.int() })).describe('From 5 to 1'),
    viewer: spaceViewerSchema.nullable().describe('Null for a guest'),
  })
  .meta({ id: 'SpaceDetail' });

export type SpaceType = z.output<typeof spaceTypeSchema>;
export type Amenity = z.output<typeof amenitySchema>;
export type SummaryContext = z.output<typeof summaryContextSchema>;
export type EstimateQuery = z.output<typeof estimateQuerySchema>;
export type Estimate = z.output<typeof estimateSchema>;
export type MatchedOption = z.output<typeof matchedOptionSchema>;
export type PlanOption = z.output<typeof planOptionSchema>;
export type SpaceSummary = z.output<typeof spaceSummarySchema>;
export type SpaceViewer = z.output<typeof spaceViewerSchema>;
export type SpaceDetail = z.output<typeof spaceDetailSchema>;
