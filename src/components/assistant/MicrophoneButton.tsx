import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { VoiceRecorder } from '@/hooks/assistant/useVoiceRecorder';
import { colors, opacities, radii, sizes } from '@/theme';

const CANCEL_DISTANCE = 90;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MicrophoneButtonProps {
  recorder: VoiceRecorder;
  isDisabled: boolean;
}

/** A responder view, because a Pressable reports a release and an interrupted touch as the same event. */
export function MicrophoneButton({ recorder, isDisabled }: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const startXRef = useRef(0);
  const { recording } = recorder;

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    startXRef.current = nativeEvent.pageX;
    recorder.startRecording();
  }

  function handleTouchMove({ nativeEvent }: GestureResponderEvent): void {
    if (startXRef.current - nativeEvent.pageX > CANCEL_DISTANCE) recorder.cancelRecording();
  }

  /** A screen reader cannot hold, so one activation starts a locked recording and the next one sends it. */
  function toggleRecording(): void {
    if (isDisabled) return;
    recorder.startRecording();
    recorder.releaseRecording();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t(recording ? 'assistant.voice.send' : 'assistant.voice.record')}
      aria-disabled={isDisabled}
      accessibilityHint={recording ? undefined : t('assistant.voice.recordHint')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={recorder.releaseRecording}
      onResponderTerminate={recorder.cancelRecording}
      style={[styles.button, recording && styles.recording, isDisabled && styles.disabled]}
    >
      <Icon
        name={recording?.isLocked ? 'arrow-up' : 'mic'}
        size={22}
        color={recording ? 'primary' : 'textOnPrimary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  recording: { backgroundColor: colors.accent, transform: [{ scale: 1.12 }] },
  disabled: { opacity: opacities.disabled },
});
