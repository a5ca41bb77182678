import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme';

import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'brand', hasDot = false, style }: BadgeProps): ReactElement {
  const { text, fill } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[text] }]} />}
      <Typography variant="captionStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
