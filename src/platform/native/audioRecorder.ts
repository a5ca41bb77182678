import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { convertDecibelsToLevel } from '../audioLevel';
import type { AudioClip, AudioRecorderService, RecordingOptions, RecordingSession } from '../audioRecorder';
import { createAudioClip } from './audioClip';
import { createMicrophonePermission } from './microphonePermission';

const PROGRESS_INTERVAL_MS = 100;

// HIGH_QUALITY is AAC in .m4a on both platforms; LOW_QUALITY is AMR on Android.
const PRESET = Audio.RecordingPresets.HIGH_QUALITY;

// The native constructor expects the platform's own options at the top level.
const RECORDER_OPTIONS: Audio.RecordingOptions = {
  ...PRESET,
  ...Platform.select<object>({ ios: PRESET.ios, android: PRESET.android }),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Deactivating the audio session lets another app's interrupted playback resume. */
async function releaseRecorder(recorder: Audio.AudioRecorder): Promise<void> {
  recorder.release();
  await Audio.setAudioModeAsync({ allowsRecording: false, interruptionMode: 'mixWithOthers' });
  await Audio.setIsAudioActiveAsync(false);
}

async function startRecorder(maxDurationMs: number): Promise<Audio.AudioRecorder> {
  // Constructed directly, because `useAudioRecorder` ties the recorder to a component.
  const nativeModule = Audio.AudioModule;
  const recorder = new nativeModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    await Audio.setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: maxDurationMs / 1000 });
    return recorder;
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

async function startRecording({
  maxDurationMs,
  onProgress,
  onAutoStop,
}: RecordingOptions): Promise<RecordingSession> {
  const recorder = await startRecorder(maxDurationMs);

  // Kept here because the recorder resets `durationMillis` to 0 when it stops.
  let elapsedMs = 0;
  const progressTimer = setInterval(() => {
    const { durationMillis, metering } = recorder.getStatus();
    elapsedMs = Math.max(elapsedMs, durationMillis);
    onProgress({ elapsedMs, level: convertDecibelsToLevel(metering) });
  }, PROGRESS_INTERVAL_MS);

  const statusSubscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (!isFinished) return;
    stopObserving();
    onAutoStop();
  });

  function stopObserving(): void {
    clearInterval(progressTimer);
    statusSubscription.remove();
  }

  async function stopRecording(): Promise<AudioClip> {
    stopObserving();
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('recorder.uri is empty after stop()');
      return createAudioClip(recorder.uri, elapsedMs);
    } finally {
      await releaseRecorder(recorder);
    }
  }

  async function cancelRecording(): Promise<void> {
    const clip = await stopRecording();
    clip.discard();
  }

  return { stop: stopRecording, cancel: cancelRecording };
}

export const audioRecorder: AudioRecorderService = { ...createMicrophonePermission(), startRecording };
