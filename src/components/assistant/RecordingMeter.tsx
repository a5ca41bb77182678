import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { InlineButton } from '@/components/ui/InlineButton';
import { Typography } from '@/components/ui/Typography';
import { MAX_RECORDING_MS, type Recording } from '@/hooks/assistant/useVoiceRecorder';
import { colors, radii, sizes, spacing } from '@/theme';

const COUNTDOWN_SECONDS = 10;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;

interface RecordingMeterProps {
  recording: Recording;
  onCancel: () => void;
}

export function RecordingMeter({ recording, onCancel }: RecordingMeterProps): ReactElement {
  const { t } = useTranslation();
  const elapsedSeconds = Math.floor(recording.elapsedMs / 1000);
  const remainingSeconds = MAX_RECORDING_MS / 1000 - elapsedSeconds;
  const isNearTimeLimit = remainingSeconds <= COUNTDOWN_SECONDS;

  return (
    <View style={styles.meter}>
      <View style={styles.dot} />
      <Typography
        variant="smallStrong"
        color={isNearTimeLimit ? 'danger' : 'text'}
        role="timer"
        style={styles.timer}
      >
        {isNearTimeLimit
          ? t('assistant.voice.secondsLeft', { secondCount: remainingSeconds })
          : `0:${String(elapsedSeconds).padStart(2, '0')}`}
      </Typography>
      <View style={styles.bars}>
        {recording.levels.map((level, index) => (
          <View
            key={index}
            testID="level-bar"
            style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
          />
        ))}
      </View>
      {recording.isLocked ? (
        <InlineButton label={t('common.cancel')} color="danger" onPress={onCancel} />
      ) : (
        <View style={styles.hint}>
          <Icon name="chevron-back" size={14} color="textSecondary" />
          <Typography variant="caption" color="textSecondary">
            {t('assistant.voice.slideToCancel')}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.danger },
  timer: { minWidth: 30 },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
  hint: { flexDirection: 'row', alignItems: 'center' },
});
