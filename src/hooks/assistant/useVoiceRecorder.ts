import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePermission } from '@/hooks/app/usePermission';
import {
  usePlatformServices,
  type AudioClip,
  type PermissionState,
  type RecordingProgress,
  type RecordingSession,
} from '@/platform';
import { triggerLightHaptic } from '@/utils/haptics';

export const MAX_RECORDING_MS = 60_000;
const MIN_RECORDING_MS = 500;
const LEVEL_COUNT = 32;

export interface Recording {
  elapsedMs: number;
  /** The latest input levels, oldest first. */
  levels: number[];
  /** True when the recording continues after the button is released. */
  isLocked: boolean;
}

export interface VoiceRecorder {
  isAvailable: boolean;
  recording: Recording | null;
  /** Why the last press recorded nothing: the answer to the permission prompt, or a recorder failure. */
  notice: PermissionState | 'failure' | null;
  clearNotice: () => void;
  startRecording: () => void;
  /** Submits the clip. A recording too short to hold speech was started by a tap, so it is locked instead. */
  releaseRecording: () => void;
  cancelRecording: () => void;
}

const INITIAL_RECORDING: Recording = {
  elapsedMs: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
  isLocked: false,
};

export function useVoiceRecorder(onClip: (clip: AudioClip) => void): VoiceRecorder {
  const { audioRecorder } = usePlatformServices();
  const { permission, requestPermission } = usePermission(audioRecorder);
  const isFocused = useIsFocused();
  const [recording, setRecording] = useState<Recording | null>(null);
  const [notice, setNotice] = useState<VoiceRecorder['notice']>(null);
  // A promise, because the gesture can end before the recorder has started.
  const sessionRef = useRef<Promise<RecordingSession> | null>(null);

  function detachSession(): Promise<RecordingSession> | null {
    const session = sessionRef.current;
    sessionRef.current = null;
    setRecording(null);
    return session;
  }

  function reportFailure(): void {
    setNotice('failure');
  }

  function submitClip(clip: AudioClip): void {
    if (clip.durationMs < MIN_RECORDING_MS) {
      clip.discard();
      reportFailure();
      return;
    }
    triggerLightHaptic();
    onClip(clip);
  }

  function stopRecording(): void {
    detachSession()
      ?.then((session) => session.stop())
      .then(submitClip, reportFailure);
  }

  function cancelRecording(): void {
    detachSession()
      ?.then((session) => session.cancel())
      .then(triggerLightHaptic, reportFailure);
  }

  function showProgress({ elapsedMs, level }: RecordingProgress): void {
    setRecording(
      (current) => current && { ...current, elapsedMs, levels: [...current.levels.slice(1), level] },
    );
  }

  function startRecording(): void {
    if (sessionRef.current) return;
    if (permission !== 'granted') {
      // The system prompt interrupts the hold, so recording starts on the next one.
      void requestPermission().then(setNotice);
      return;
    }

    triggerLightHaptic();
    setNotice(null);
    setRecording(INITIAL_RECORDING);
    const options = { maxDurationMs: MAX_RECORDING_MS, onProgress: showProgress, onAutoStop: stopRecording };
    sessionRef.current = audioRecorder.startRecording(options);
    sessionRef.current.catch(() => {
      void detachSession();
      reportFailure();
    });
  }

  function lockRecording(): void {
    setRecording((current) => current && { ...current, isLocked: true });
  }

  function releaseRecording(): void {
    if (recording && recording.elapsedMs >= MIN_RECORDING_MS) stopRecording();
    else lockRecording();
  }

  const onScreenBlur = useEffectEvent(cancelRecording);
  useEffect(() => () => onScreenBlur(), [isFocused]);

  return {
    isAvailable: permission !== 'denied',
    recording,
    notice,
    clearNotice: () => setNotice(null),
    startRecording,
    releaseRecording,
    cancelRecording,
  };
}
