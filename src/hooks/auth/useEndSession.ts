import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { enqueueRevocation, flushRevocations } from '@/api/pendingRevocations';
import { deleteAccount } from '@/api/user.api';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { usePlatformServices, type PlatformServices } from '@/platform';
import { endSession, useSessionToken } from '@/store/session.store';
import { hideToast, showToast } from '@/store/toast.store';

async function endSessionAndResetTabs(services: PlatformServices): Promise<void> {
  await endSession(services);
  hideToast();
  // Remounting the tabs discards their local state, such as text typed into the assistant.
  navigationRef.resetRoot({ routes: [{ name: 'Tabs', params: { screen: 'Profile' } }] });
}

/** Does not wait for the server, so it also works offline. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = usePlatformServices();
  const token = useSessionToken();

  return useMutation({
    mutationFn: async () => {
      if (token) await enqueueRevocation(services.secureStorage, token);
      await endSessionAndResetTabs(services);
      void flushRevocations(services.secureStorage);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = usePlatformServices();

  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSessionAndResetTabs(services);
      showToast({ message: i18n.t('profile.deletion.done') });
    },
  });
}
