import type { PermissionControls } from './permission';

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface RecordingOptions {
  maxDurationMs: number;
  onProgress: (progress: RecordingProgress) => void;
  /**
   * Called once when capture ends by itself, at `maxDurationMs` or on a recorder failure.
   * The caller must still stop or cancel the session.
   */
  onAutoStop: () => void;
}

export interface AudioClip {
  durationMs: number;
  /** Appends the audio as a file part, with its file name and MIME type. Can be repeated for a retry. */
  appendTo: (formData: FormData, fieldName: string) => void;
  /** Deletes the audio from the device. */
  discard: () => void;
}

/** Call exactly one of the two operations, once. Both release the microphone. */
export interface RecordingSession {
  stop: () => Promise<AudioClip>;
  cancel: () => Promise<void>;
}

export interface AudioRecorderService extends PermissionControls {
  /** Requires the microphone permission. */
  startRecording: (options: RecordingOptions) => Promise<RecordingSession>;
}
