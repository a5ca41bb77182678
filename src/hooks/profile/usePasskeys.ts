import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessage';
import { ApiError } from '@/api/errors';
import { listPasskeys, registerPasskey, removePasskey, requestCreationOptions } from '@/api/passkey.api';
import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { usePlatformServices } from '@/platform';
import { queryClient } from '@/query/queryClient';
import { clearPasskeyOffer } from '@/store/passkeyOffer.store';
import { useIsSignedIn } from '@/store/session.store';
import { showToast } from '@/store/toast.store';

const PASSKEYS_KEY = ['passkeys'];

interface PasskeyCreation {
  addPasskey: () => void;
  isAdding: boolean;
}

function invalidatePasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
}

export function usePasskeys({ isEnabled = true } = {}): UseQueryResult<Schema<'Passkey'>[]> {
  const isSignedIn = useIsSignedIn();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: ({ signal }) => listPasskeys(signal),
    enabled: isSignedIn && isEnabled,
  });
}

export function useAddPasskey(): PasskeyCreation {
  const { passkeys } = usePlatformServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const registration = await passkeys.createCredential(await requestCreationOptions());
      if (!registration) return;
      await registerPasskey(registration);
      await invalidatePasskeys();
      clearPasskeyOffer();
      showToast({ message: i18n.t('profile.passkeys.added') });
    },
    onError: (error) => {
      const message =
        error instanceof ApiError ? getErrorMessage(error) : i18n.t('profile.passkeys.addFailed');
      showToast({ message });
    },
  });
  return { addPasskey: mutate, isAdding: isPending };
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: removePasskey, onSuccess: invalidatePasskeys });
}
