import type { PasskeyService } from '@/platform';

async function serializeCredential<Json>(request: Promise<Credential | null>): Promise<Json | null> {
  try {
    const credential = await request;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    // WebAuthn reports a cancelled prompt as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (options) =>
    serializeCredential(
      navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
    ),
  getCredential: (options) =>
    serializeCredential(
      navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
    ),
};
