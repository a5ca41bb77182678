import type { PlatformServices } from '@/platform';

import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeLocation } from './FakeLocation';
import { createFakeMap } from './fakeMap';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePasskeys } from './FakePasskeys';
import { FakeSecureStorage } from './FakeSecureStorage';

export function createFakeServices() {
  return {
    audioRecorder: new FakeAudioRecorder(),
    DatePicker: FakeDatePicker,
    location: new FakeLocation(),
    map: createFakeMap(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    passkeys: new FakePasskeys(),
    pushCollectionTask: new FakeBackgroundTask(),
    secureStorage: new FakeSecureStorage(),
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
