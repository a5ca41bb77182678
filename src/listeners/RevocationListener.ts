import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flushRevocations } from '@/api/pendingRevocations';
import { usePlatformServices } from '@/platform';

/** Revokes the tokens of sign-outs that did not reach the server: at launch, reconnect and foreground. */
export function RevocationListener(): null {
  const { secureStorage } = usePlatformServices();

  useEffect(() => {
    function retryRevocations(): void {
      void flushRevocations(secureStorage);
    }

    retryRevocations();
    const unsubscribeFromNetwork = onlineManager.subscribe(retryRevocations);
    const unsubscribeFromFocus = focusManager.subscribe(retryRevocations);
    return (): void => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [secureStorage]);

  return null;
}
