import { Platform } from 'react-native';

import type { PlatformServices } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { audioRecorder } from './audioRecorder';
import { defineBackgroundTask } from './backgroundTask';
import { IosDatePicker } from './IosDatePicker';
import { location } from './location';
import { createMapService } from './map';
import { network } from './network';
import { createNotificationService } from './notifications';
import { passkeys } from './passkeys';
import { secureStorage } from './secureStorage';

interface NativeServicesOptions {
  /** The body of `pushCollectionTask`. */
  collectPushes: (services: PlatformServices) => Promise<void>;
}

/** Call it once, at module scope: it registers the handlers that the system invokes in the background. */
export function createNativeServices({ collectPushes }: NativeServicesOptions): PlatformServices {
  const services: PlatformServices = {
    audioRecorder,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    location,
    map: createMapService(),
    network,
    notifications: createNotificationService(),
    passkeys,
    pushCollectionTask: defineBackgroundTask('collect-pushes', () => collectPushes(services)),
    secureStorage,
  };
  return services;
}
