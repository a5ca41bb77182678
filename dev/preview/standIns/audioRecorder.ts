import type {
  AudioClip,
  AudioRecorderService,
  PermissionState,
  RecordingOptions,
  RecordingSession,
} from '@/platform';
import { convertDecibelsToLevel } from '@/platform/audioLevel';

import { queryPermission } from './permission';

const PROGRESS_INTERVAL_MS = 100;

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peakAmplitude = Math.max(...samples.map(Math.abs));
  return convertDecibelsToLevel(20 * Math.log10(peakAmplitude));
}

async function requestPermission(): Promise<PermissionState> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return 'granted';
  } catch (error) {
    // A refusal and a missing microphone both reject with a DOMException.
    if (error instanceof DOMException) return 'denied';
    throw error;
  }
}

async function startRecording(options: RecordingOptions): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
  const recordedAudio = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();

  const startTimeMs = performance.now();
  let elapsedMs = 0;
  const progressTimer = setInterval(() => {
    elapsedMs = Math.min(performance.now() - startTimeMs, options.maxDurationMs);
    options.onProgress({ elapsedMs, level: measureLevel(analyser) });
    if (elapsedMs < options.maxDurationMs) return;
    stopCapture();
    options.onAutoStop();
  }, PROGRESS_INTERVAL_MS);

  function stopCapture(): void {
    clearInterval(progressTimer);
    recorder.stop();
    stopTracks(stream);
  }

  async function releaseMicrophone(): Promise<void> {
    stopCapture();
    await audioContext.close();
  }

  async function stopRecording(): Promise<AudioClip> {
    await releaseMicrophone();
    const audio = await recordedAudio;
    return {
      durationMs: elapsedMs,
      appendTo: (formData, fieldName) => formData.append(fieldName, audio, 'recording.m4a'),
      // The garbage collector frees the Blob.
      discard: () => undefined,
    };
  }

  return { stop: stopRecording, cancel: releaseMicrophone };
}

export const audioRecorder: AudioRecorderService = {
  getPermission: () => queryPermission('microphone'),
  requestPermission,
  startRecording,
};
