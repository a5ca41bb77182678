import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { PermissionControls, PermissionState } from '../permission';

export function createMicrophonePermission(): PermissionControls {
  let wasPromptDeclined = false;

  return {
    async getPermission(): Promise<PermissionState> {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      // `status` is not used, because on Android it is also `denied` once an "Only this time" grant expires.
      return canAskAgain && !wasPromptDeclined ? 'undetermined' : 'denied';
    },

    async requestPermission(): Promise<PermissionState> {
      const { granted } = await requestRecordingPermissionsAsync();
      wasPromptDeclined = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
