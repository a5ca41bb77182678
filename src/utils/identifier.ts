import { z } from 'zod';

import type { Schema } from '@/api/types';

import { parsePhoneNumber } from './phone';

export type IdentityKind = Schema<'Identity'>['kind'];

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

/** Returns the normalised identifier, or null when `text` is not a valid one of that `kind`. */
export function parseIdentifier(kind: IdentityKind, text: string): string | null {
  return kind === 'phone' ? parsePhoneNumber(text) : (emailSchema.safeParse(text).data ?? null);
}
