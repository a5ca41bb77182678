// The subset of WebAuthn's JSON serialisation that the server uses. Binary values are base64url strings.

type Requirement = 'required' | 'preferred' | 'discouraged';

interface CredentialDescriptor {
  id: string;
  type: 'public-key';
}

export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { alg: number; type: 'public-key' }[];
  timeout?: number;
  excludeCredentials?: CredentialDescriptor[];
  authenticatorSelection?: {
    residentKey?: Requirement;
    requireResidentKey?: boolean;
    userVerification?: Requirement;
  };
}

export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  timeout?: number;
  userVerification?: Requirement;
}

export interface PasskeyCredential<AuthenticatorResponse> extends CredentialDescriptor {
  rawId: string;
  response: AuthenticatorResponse;
  clientExtensionResults: Record<string, never>;
}

export type PasskeyRegistration = PasskeyCredential<{ clientDataJSON: string; attestationObject: string }>;

export type PasskeyAssertion = PasskeyCredential<{
  clientDataJSON: string;
  authenticatorData: string;
  signature: string;
  userHandle?: string;
}>;

export interface PasskeyService {
  isSupported: () => boolean;
  /** Resolves to null when the user cancels the prompt. */
  createCredential: (options: PasskeyCreationOptions) => Promise<PasskeyRegistration | null>;
  /** Resolves to null when the user cancels the prompt. */
  getCredential: (options: PasskeyRequestOptions) => Promise<PasskeyAssertion | null>;
}
