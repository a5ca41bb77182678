import type { ReactElement } from 'react';

import { ConnectivityListener } from './ConnectivityListener';
import { SessionExpiryListener } from './SessionExpiryListener';

/** Rendered after the navigator, so that a listener's first effect can already navigate. */
export function AppListeners(): ReactElement {
  return (
    <>
      <ConnectivityListener />
      <SessionExpiryListener />
    </>
  );
}
