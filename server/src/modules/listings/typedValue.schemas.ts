// Schemas for values as people type them into a form or a spreadsheet cell.
// Each message completes a sentence that starts with the field's label or the column's name.
import { z } from 'zod';

import { createTextSchema } from '../../http/common.schemas.js';
import { normalizeName } from '../../utils/name.js';
import { formatNumber } from '../../utils/number.js';
import { parseTypedAmount } from '../../utils/typedAmount.js';

/** Digits that are ungrouped, in Indian groups or in thousands. */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d?(,\d\d)*,\d{3}|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/;
const AMBIGUOUS_POINT_PATTERN = /\d\.\d{3}(?!\d)/;
const MAX_VALUE_LENGTH = 100;

/** One line of text, with each run of white space reduced to a space. It may be empty. */
export function createLineSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string('is required')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, `must be at most ${maxLength} characters`)
    .pipe(createTextSchema(maxLength));
}

export function createRequiredLineSchema(maxLength = MAX_VALUE_LENGTH): z.ZodType<string, string> {
  return createLineSchema(maxLength).pipe(z.string().min(1, 'is required'));
}

/** NFKC converts full-width digits to ASCII. */
const numberTextSchema = createRequiredLineSchema().transform((text) => text.normalize('NFKC'));

function createWholeNumberSchema(maxValue: number, formatMessage: string): z.ZodType<number, string> {
  const rangeMessage = `must be from 1 to ${formatNumber(maxValue)}`;
  return z
    .string()
    .refine((text) => !AMBIGUOUS_POINT_PATTERN.test(text), {
      error: 'has a point that can mean thousands or decimals. Type a whole number without it',
      abort: true,
    })
    .regex(WHOLE_NUMBER_PATTERN, formatMessage)
    .transform((text) => Number(text.replaceAll(',', '')))
    .pipe(z.number().min(1, rangeMessage).max(maxValue, rangeMessage));
}

export function createCountSchema(maxCount: number): z.ZodType<number, string> {
  return numberTextSchema.pipe(createWholeNumberSchema(maxCount, 'must be one whole number, such as 12'));
}

/** Reads "8500", "₹8,500", "Rs. 8,500/-" and "1.8 lakh" as whole rupees. */
export function createAmountSchema(maxAmountInr: number): z.ZodType<number, string> {
  return createRequiredLineSchema()
    .transform((text) => String(parseTypedAmount(text) ?? text))
    .pipe(createWholeNumberSchema(maxAmountInr, 'must be one amount in whole rupees, such as ₹8,500'));
}

interface CoordinateAxis {
  hemisphere: 'N' | 'E';
  min: number;
  max: number;
  example: number;
}

/** Reads decimal degrees, such as "12.9716" and "12.9716° N". */
export function createDegreesSchema({
  hemisphere,
  min,
  max,
  example,
}: CoordinateAxis): z.ZodType<number, string> {
  const rangeMessage = `must be inside India, from ${min} to ${max}`;
  const pattern = new RegExp(`^[+-]?\\d+([.,]\\d+)? ?°? ?${hemisphere}?$`, 'i');
  return numberTextSchema
    .pipe(z.string().regex(pattern, `must be in decimal degrees, such as ${example}`))
    .transform((text) => Number.parseFloat(text.replace(',', '.')))
    .pipe(z.number().min(min, rangeMessage).max(max, rangeMessage));
}

/** Reads a value, its label or one of its `aliases`, ignoring letter case, spacing and punctuation. */
export function createChoiceSchema<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
  aliases: Partial<Record<Value, string[]>> = {},
): z.ZodType<Value, string> {
  const valuesByName = new Map<string, Value>();
  for (const value of values) {
    const names = [value, labels[value], ...(aliases[value] ?? [])];
    for (const name of names) valuesByName.set(normalizeName(name), value);
  }
  return createRequiredLineSchema()
    .transform((text): unknown => valuesByName.get(normalizeName(text)))
    .pipe(z.literal(values, `must be one of: ${values.map((value) => labels[value]).join(', ')}`));
}
