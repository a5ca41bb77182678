import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, shadows, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  tinted: 'primary',
  floating: 'text',
  primary: 'textOnPrimary',
  onPrimary: 'textOnPrimary',
} satisfies Record<string, ColorName>;

const DIMENSIONS = {
  regular: { diameter: sizes.touchTarget, iconSize: 22 },
  small: { diameter: sizes.chip, iconSize: 20 },
  tiny: { diameter: 26, iconSize: 16 },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: keyof typeof DIMENSIONS;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = 'regular',
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { diameter, iconSize } = DIMENSIONS[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={(sizes.touchTarget - diameter) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: { backgroundColor: colors.transparent },
  tinted: { backgroundColor: colors.primaryTint },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.primary },
  onPrimary: { backgroundColor: colors.surfaceOnPrimary },
  disabled: { opacity: opacities.disabled },
});
