import { z } from 'zod';

import type { Schema } from '@/api/types';
import { formatPhoneNumber, parsePhoneNumber } from '@/utils/phone';

export type IdentityKind = Schema<'Identity'>['kind'];

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

/** Returns the normalised identifier, or null when `text` is not a valid one of that `kind`. */
export function parseIdentifier(kind: IdentityKind, text: string): string | null {
  return kind === 'phone' ? parsePhoneNumber(text) : (emailSchema.safeParse(text).data ?? null);
}

/** Removes the +91 from an autofilled or pasted number, because the form shows it beside the field. */
export function removeCountryCode(text: string): string {
  const phoneNumber = text.includes('+') ? parsePhoneNumber(text) : null;
  return phoneNumber ? formatPhoneNumber(phoneNumber).replace('+91 ', '') : text;
}
