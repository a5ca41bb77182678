import { z } from 'zod';

import { createTextSchema } from '../../http/common.schemas.js';
import { createQueryNumberSchema } from '../../http/queryNumber.js';

const MAX_NAME_LENGTH = 100;

export const cityIdSchema = createTextSchema(MAX_NAME_LENGTH).min(1).toLowerCase();
export const latitudeSchema = createQueryNumberSchema(z.number().min(-90).max(90));
export const longitudeSchema = createQueryNumberSchema(z.number().min(-180).max(180));

/** Commas separate the values of the `localities` filter. */
export const localityNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .regex(/^[^,]*$/, 'must not contain a comma');

export const cityParamsSchema = z.object({ id: cityIdSchema });
export const cityListQuerySchema = z.object({ query: createTextSchema(MAX_NAME_LENGTH).optional() });
export const nearestCityQuerySchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export const citySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    state: z.string(),
    lat: z.number(),
    lon: z.number(),
    formerNames: z.array(z.string()),
    spaceCount: z.int().describe('Live spaces'),
  })
  .meta({ id: 'City' });

const localitySchema = z.object({ name: z.string(), spaceCount: z.int() }).meta({ id: 'Locality' });

export const cityListSchema = z.object({ items: z.array(citySchema) }).meta({ id: 'CityList' });
export const localityListSchema = z.object({ items: z.array(localitySchema) }).meta({ id: 'LocalityList' });

export type City = z.output<typeof citySchema>;
export type CityRow = Omit<City, 'spaceCount'>;
export type Locality = z.output<typeof localitySchema>;
