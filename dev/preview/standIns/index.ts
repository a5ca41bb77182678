import type { PlatformServices } from '@/platform';

import { audioRecorder } from './audioRecorder';
import { DateInputPicker } from './DateInputPicker';
import { location } from './location';
import { network } from './network';
import { createNotificationService } from './notifications';
import { passkeys } from './passkeys';
import { secureStorage } from './secureStorage';
import { SvgMap } from './SvgMap';

export function createPreviewServices(): PlatformServices {
  return {
    audioRecorder,
    DatePicker: DateInputPicker,
    location,
    map: { isAvailable: true, MapView: SvgMap },
    network,
    notifications: createNotificationService(),
    passkeys,
    // A closed browser tab runs no task.
    pushCollectionTask: { schedule: () => Promise.resolve(), unschedule: () => Promise.resolve() },
    secureStorage,
  };
}
