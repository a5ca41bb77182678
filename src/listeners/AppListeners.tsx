import type { ReactElement } from 'react';

import { ConnectivityListener } from './ConnectivityListener';
import { CurrentUserListener } from './CurrentUserListener';
import { DevicePositionListener } from './DevicePositionListener';
import { DeviceRegistrationListener } from './DeviceRegistrationListener';
import { NotificationTrayListener } from './NotificationTrayListener';
import { RealtimeListener } from './RealtimeListener';
import { RecentViewsListener } from './RecentViewsListener';
import { RevocationListener } from './RevocationListener';
import { SearchDefaultsListener } from './SearchDefaultsListener';
import { SessionExpiryListener } from './SessionExpiryListener';

/** Rendered after the navigator, so that a listener's first effect can already navigate. */
export function AppListeners(): ReactElement {
  return (
    <>
      <ConnectivityListener />
      <SessionExpiryListener />
      <CurrentUserListener />
      <RevocationListener />
      <SearchDefaultsListener />
      <RealtimeListener />
      <DeviceRegistrationListener />
      <NotificationTrayListener />
      <RecentViewsListener />
      <DevicePositionListener />
    </>
  );
}
