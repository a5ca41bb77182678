import { useSessionStore } from '@/store/session.store';

import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './routes';

function isSignInOpen(): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return routes.some((route) => route.name === 'SignIn');
}

/** Opens Sign in over the current screen. Resolves when it has closed, with whether the user signed in. */
export function promptSignIn(params: RootStackParamList['SignIn']): Promise<boolean> {
  if (!isSignInOpen()) navigationRef.navigate('SignIn', params);

  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (isSignInOpen()) return;
      unsubscribe();
      resolve(useSessionStore.getState().token !== null);
    });
  });
}
