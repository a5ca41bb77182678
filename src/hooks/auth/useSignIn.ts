import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode, verifySignInCode, type CodeEntry } from '@/api/auth.api';
import { requestAssertionOptions, verifyAssertion } from '@/api/passkey.api';
import { usePlatformServices } from '@/platform';
import { offerPasskey } from '@/store/passkeyOffer.store';
import { startSession } from '@/store/session.store';

import { useIdentifierStep, type IdentifierStep } from './useIdentifierStep';

export function useCodeSignIn(): IdentifierStep {
  const services = usePlatformServices();

  async function signInWithCode(entry: CodeEntry): Promise<void> {
    const session = await verifySignInCode(entry);
    await startSession(services, session);
    offerPasskey(session.user.id);
  }

  return useIdentifierStep('phone', { requestCode: requestSignInCode, verifyCode: signInWithCode });
}

/** The mutation's result is false when the user cancels the prompt. */
export function usePasskeySignIn(): UseMutationResult<boolean, Error, void> {
  const services = usePlatformServices();

  return useMutation({
    mutationFn: async () => {
      const assertion = await services.passkeys.getCredential(await requestAssertionOptions());
      if (!assertion) return false;
      await startSession(services, await verifyAssertion(assertion));
      return true;
    },
  });
}
