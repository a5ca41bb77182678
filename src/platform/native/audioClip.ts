import { File } from 'expo-file-system';

import type { AudioClip } from '../audioRecorder';

declare global {
  interface FormData {
    /** React Native's overload for a local file, which the DOM types lack. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export function createAudioClip(uri: string, durationMs: number): AudioClip {
  return {
    durationMs,
    appendTo(formData: FormData, fieldName: string): void {
      formData.append(fieldName, { uri, name: 'recording.m4a', type: 'audio/mp4' });
    },
    discard(): void {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
