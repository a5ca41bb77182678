import { Passkey, type PasskeyError } from 'react-native-passkey';

import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyCredential,
  PasskeyRegistration,
  PasskeyRequestOptions,
  PasskeyService,
} from '../passkeys';

// The library rejects with plain objects, which have no stack trace and fail `instanceof Error`.
function handleRejection({ error, message }: PasskeyError): null {
  if (error === 'UserCancelled') return null;
  throw new Error(`Passkey request failed with ${error}: ${message}`);
}

/** Adds the fields that WebAuthn requires and that the library's results may omit. */
function completeCredential<AuthenticatorResponse>({
  id,
  response,
}: Pick<
  PasskeyCredential<AuthenticatorResponse>,
  'id' | 'response'
>): PasskeyCredential<AuthenticatorResponse> {
  return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
}

async function createCredential(options: PasskeyCreationOptions): Promise<PasskeyRegistration | null> {
  const credential = await Passkey.create(options).catch(handleRejection);
  return credential && completeCredential(credential);
}

async function getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null> {
  const credential = await Passkey.get(options).catch(handleRejection);
  return credential && completeCredential(credential);
}

export const passkeys: PasskeyService = { isSupported: Passkey.isSupported, createCredential, getCredential };
