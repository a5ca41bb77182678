import { z } from 'zod';

import { timestampSchema } from '../../http/common.schemas.js';

/** WebAuthn's limit of 1,023 bytes, as base64url. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;

const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['required', 'preferred', 'discouraged']);

const credentialSchema = z.object({
  id: z.base64url().max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: z.string(),
  type: credentialTypeSchema,
  clientExtensionResults: z.object({}),
});

export const registrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
});

export const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: z.string(),
    authenticatorData: z.string(),
    signature: z.string(),
    userHandle: z.string().optional(),
  }),
});

export const creationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ alg: z.int(), type: credentialTypeSchema })),
    timeout: z.int(),
    excludeCredentials: z.array(z.object({ id: z.string(), type: credentialTypeSchema })),
    authenticatorSelection: z.object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean(),
      userVerification: requirementSchema,
    }),
  })
  .meta({ id: 'PasskeyCreationOptions' });

export const requestOptionsSchema = z
  .object({ challenge: z.string(), rpId: z.string(), timeout: z.int(), userVerification: requirementSchema })
  .meta({ id: 'PasskeyRequestOptions' });

const passkeySchema = z
  .object({
    id: z.guid(),
    providerName: z.string().nullable().describe('The password manager that holds the passkey, when known'),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export const passkeyListSchema = z.object({ items: z.array(passkeySchema) }).meta({ id: 'PasskeyList' });

export type Registration = z.output<typeof registrationSchema>;
export type Assertion = z.output<typeof assertionSchema>;
export type CreationOptions = z.output<typeof creationOptionsSchema>;
export type RequestOptions = z.output<typeof requestOptionsSchema>;
export type Passkey = z.output<typeof passkeySchema>;
