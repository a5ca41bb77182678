import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { verifySignInCode, type CodeEntry } from '@/api/auth.api';
import { requestAssertionOptions, verifyAssertion } from '@/api/passkey.api';
import { usePlatformServices } from '@/platform';
import { offerPasskey } from '@/store/passkeyOffer.store';
import { startSession } from '@/store/session.store';

export function useCodeSignIn(): (entry: CodeEntry) => Promise<void> {
  const services = usePlatformServices();

  return async (entry) => {
    const session = await verifySignInCode(entry);
    await startSession(services, session);
    offerPasskey(session.user.id);
  };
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
