import type { PasskeyCreationOptions } from '@/platform';
import { passkeys } from '@/platform/native/passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const CREATION_OPTIONS: PasskeyCreationOptions = {
  challenge: 'Y2hhbGxlbmdl',
  rp: { id: 'deskari.example.com', name: 'Deskari' },
  user: { id: 'dXNlcg', name: 'asha@example.com', displayName: 'Asha' },
  pubKeyCredParams: [{ alg: -7, type: 'public-key' }],
};
const REQUEST_OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'deskari.example.com' };

describe.each([
  {
    method: 'create',
    options: CREATION_OPTIONS,
    showPrompt: () => passkeys.createCredential(CREATION_OPTIONS),
  },
  { method: 'get', options: REQUEST_OPTIONS, showPrompt: () => passkeys.getCredential(REQUEST_OPTIONS) },
])('passkeys: $method', ({ method, options, showPrompt }) => {
  const libraryMethod: jest.Mock = jest.requireMock('react-native-passkey').Passkey[method];

  beforeEach(() => libraryMethod.mockResolvedValue({ id: 'a2V5', response: { clientDataJSON: 'e30' } }));

  it("passes on the server's options", async () => {
    await showPrompt();

    expect(libraryMethod).toHaveBeenLastCalledWith(options);
  });

  it('adds the fields that the server requires', async () => {
    await expect(showPrompt()).resolves.toEqual({
      id: 'a2V5',
      rawId: 'a2V5',
      type: 'public-key',
      response: { clientDataJSON: 'e30' },
      clientExtensionResults: {},
    });
  });

  it('returns null when the user cancels', async () => {
    libraryMethod.mockRejectedValue({ error: 'UserCancelled', message: 'Cancelled' });

    await expect(showPrompt()).resolves.toBeNull();
  });

  it('converts any other rejection to an Error', async () => {
    libraryMethod.mockRejectedValue({ error: 'BadConfiguration', message: 'Domain not associated' });

    await expect(showPrompt()).rejects.toThrow(
      'Passkey request failed with BadConfiguration: Domain not associated',
    );
  });
});
