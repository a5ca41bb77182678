import type { AudioRecorderService, RecordingOptions, RecordingProgress, RecordingSession } from '@/platform';

import { FakePermission } from './FakePermission';

function appendAudioFile(formData: FormData, fieldName: string) {
  formData.append(fieldName, new Blob(['audio'], { type: 'audio/mp4' }), 'recording.m4a');
}

export class FakeAudioRecorder extends FakePermission implements AudioRecorderService {
  status: 'idle' | 'recording' | 'stopped' | 'cancelled' = 'idle';
  /** When set, `startRecording` rejects with it. */
  startError: Error | null = null;
  discardCount = 0;
  private options: RecordingOptions | null = null;
  private elapsedMs = 0;

  startRecording = async (options: RecordingOptions): Promise<RecordingSession> => {
    if (this.startError) throw this.startError;
    this.options = options;
    this.elapsedMs = 0;
    this.status = 'recording';

    return {
      stop: async () => {
        this.status = 'stopped';
        return { durationMs: this.elapsedMs, appendTo: appendAudioFile, discard: this.discardClip };
      },
      cancel: async () => {
        this.status = 'cancelled';
      },
    };
  };

  private discardClip = () => {
    this.discardCount += 1;
  };

  /** Also calls `onAutoStop` when `elapsedMs` reaches the session's `maxDurationMs`. */
  emitProgress(progress: RecordingProgress) {
    if (!this.options) throw new Error('emitProgress requires a prior startRecording call');
    this.elapsedMs = progress.elapsedMs;
    this.options.onProgress(progress);
    if (progress.elapsedMs >= this.options.maxDurationMs) this.options.onAutoStop();
  }
}
