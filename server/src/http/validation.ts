import type { z } from 'zod';

import { createValidationError } from './apiError.js';

/** Parses `input` or throws `validation_failed`. `inputName` keys a problem with the input as a whole. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? inputName)] ??= issue.message;
  }
  throw createValidationError(fieldErrors);
}
