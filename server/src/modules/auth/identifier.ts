import { z } from 'zod';

import type { IdentityKind } from '../../db/schema.js';
import { emailSchema } from '../../http/common.schemas.js';
import { parsePhoneNumber } from '../../utils/phone.js';

/** Normalises a sign-in identifier to a lower-case e-mail address or an E.164 mobile number. */
export const identifierSchema = z
  .string()
  .transform((text) => parsePhoneNumber(text) ?? emailSchema.safeParse(text).data)
  .pipe(z.string('must be an e-mail address or an Indian mobile number'));

export function getIdentityKind(identifier: string): IdentityKind {
  return identifier.includes('@') ? 'email' : 'phone';
}
