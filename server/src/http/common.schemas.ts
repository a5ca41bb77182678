import { z } from 'zod';

import { parsePhoneNumber } from '../utils/phone.js';

const MAX_LIST_LENGTH = 50;
const MAX_EMAIL_LENGTH = 254;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const planSchema = z.enum(['day', 'monthly']).meta({ id: 'Plan' });
export const roleSchema = z.enum(['seeker', 'operator']).meta({ id: 'Role' });

/** For responses: a handler returns a `Date`, which JSON carries as an ISO 8601 string. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('must be an e-mail address').max(MAX_EMAIL_LENGTH));

export const phoneSchema = z
  .string()
  .transform(parsePhoneNumber)
  .pipe(z.string('must be an Indian mobile number: 10 digits starting with 6 to 9'));

/** Trimmed text that PostgreSQL can store. Use it for every free-text input. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or a lone surrogate',
    );
}

function splitCommaList(text: string): unknown[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

export function createCommaListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[], string> {
  return z.string().transform(splitCommaList).pipe(z.array(itemSchema).max(MAX_LIST_LENGTH));
}
