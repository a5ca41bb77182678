import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, radii, spacing } from '@/theme';

const MARK_SIZE = 40;

interface LogoProps {
  /** Adds the green tile that the white mark needs on a light background. */
  hasTile?: boolean;
}

export function Logo({ hasTile = false }: LogoProps): ReactElement {
  return (
    <View aria-hidden style={hasTile && styles.tile}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 48 48" fill="none">
        <Path
          d="M9 43V23c0-9 9-12 15-19 6 7 15 10 15 19v20"
          stroke={colors.textOnPrimary}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={24} cy={22} r={4} fill={colors.accent} />
        <Path
          d="M16 32h16M19 32v11M29 32v11"
          stroke={colors.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
});
