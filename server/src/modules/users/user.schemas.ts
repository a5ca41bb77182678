import { z } from 'zod';

import {
  createTextSchema,
  phoneSchema,
  planSchema,
  roleSchema,
  timestampSchema,
} from '../../http/common.schemas.js';
import { cityIdSchema } from '../cities/city.schemas.js';

const MAX_NAME_LENGTH = 100;

const identitySchema = z
  .object({ id: z.guid(), kind: z.enum(['email', 'phone']), identifier: z.string() })
  .meta({ id: 'Identity' });

export const userSchema = z
  .object({
    id: z.guid(),
    authSubject: z.string(),
    name: z.string().describe('Empty until the user gives one'),
    phone: z.string().nullable().describe('Contact number, which need not be a sign-in identity'),
    email: z.string().nullable().describe('The newest verified e-mail address'),
    company: z.string().nullable(),
    defaultCityId: z.string().nullable(),
    defaultPlan: planSchema,
    role: roleSchema,
    identities: z.array(identitySchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const profileChangesSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1),
    phone: phoneSchema.nullable(),
    company: createTextSchema(MAX_NAME_LENGTH)
      .transform((company) => company || null)
      .nullable(),
    defaultCityId: cityIdSchema.nullable(),
    defaultPlan: planSchema,
  })
  .partial();

export type ProfileChanges = z.output<typeof profileChangesSchema>;
export type Identity = z.output<typeof identitySchema>;
export type User = z.output<typeof userSchema>;
