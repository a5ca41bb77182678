import type { ComponentType } from 'react';

import type { AudioRecorderService } from './audioRecorder';
import type { BackgroundTask } from './backgroundTask';
import type { DatePickerProps } from './datePicker';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PasskeyService } from './passkeys';
import type { SecureStorage } from './secureStorage';

/** The capabilities that need native code. The entry point constructs them and passes them to `App`. */
export interface PlatformServices {
  audioRecorder: AudioRecorderService;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  notifications: NotificationService;
  passkeys: PasskeyService;
  pushCollectionTask: BackgroundTask;
  secureStorage: SecureStorage;
}
