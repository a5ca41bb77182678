import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '@/theme';

import { Icon, type IconName } from './Icon';

const WIDTH = 146;
const HEIGHT = 138;

interface ArchIllustrationProps {
  icon: IconName;
  badgeIcon?: IconName;
}

export function ArchIllustration({ icon, badgeIcon }: ArchIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d="M20 136V67C20 35 52 25 73 0c21 25 53 35 53 67v69z" fill={colors.illustration} />
        <Path d="M2 136h142" stroke={colors.textOnPrimarySecondary} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={56} />
      </View>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} size={22} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  icon: { position: 'absolute', left: 0, right: 0, bottom: 24, alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 32,
    right: 4,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
