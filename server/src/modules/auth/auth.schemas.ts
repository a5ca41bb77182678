import { z } from 'zod';

import { userSchema } from '../users/user.schemas.js';
import { identifierSchema } from './identifier.js';

export const codeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'must be 6 digits'));

export const codeRequestSchema = z.object({ identifier: identifierSchema });

export const codeVerificationSchema = z.object({ identifier: identifierSchema, code: codeSchema });

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.output<typeof signInResultSchema>;
