import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
  PasskeyService,
} from '@/platform';

const CREDENTIAL = {
  id: 'cGFzc2tleQ',
  rawId: 'cGFzc2tleQ',
  type: 'public-key',
  clientExtensionResults: {},
} as const;

const REGISTRATION: PasskeyRegistration = {
  ...CREDENTIAL,
  response: { clientDataJSON: 'e30', attestationObject: 'YXR0ZXN0YXRpb24' },
};

const ASSERTION: PasskeyAssertion = {
  ...CREDENTIAL,
  response: { clientDataJSON: 'e30', authenticatorData: 'ZGF0YQ', signature: 'c2lnbmF0dXJl' },
};

export class FakePasskeys implements PasskeyService {
  isDeviceSupported = true;
  promptOutcome: 'confirmed' | 'cancelled' | 'failed' = 'confirmed';
  readonly receivedChallenges: string[] = [];

  isSupported = () => this.isDeviceSupported;

  createCredential = async ({ challenge }: PasskeyCreationOptions) =>
    this.resolvePrompt(challenge, REGISTRATION);

  getCredential = async ({ challenge }: PasskeyRequestOptions) => this.resolvePrompt(challenge, ASSERTION);

  private resolvePrompt<Credential>(challenge: string, credential: Credential) {
    this.receivedChallenges.push(challenge);
    if (this.promptOutcome === 'failed') throw new Error('Passkey request failed: promptOutcome is "failed"');
    return this.promptOutcome === 'confirmed' ? credential : null;
  }
}
