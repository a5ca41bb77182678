import { z } from 'zod';

function parseNumberText(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

/** Reads a query parameter as `numberSchema`. Unlike `z.coerce`, it does not read blank text as 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(parseNumberText, numberSchema).nonoptional();
}
