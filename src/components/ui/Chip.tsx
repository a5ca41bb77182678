import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, shadows, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  outline: 'text',
  tinted: 'primary',
  floating: 'primary',
  primary: 'textOnPrimary',
  onPrimary: 'textOnPrimary',
} satisfies Record<string, ColorName>;

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'large';
  /** When defined, the chip is a toggle with the role `selectionRole`; otherwise it is a button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  variant = 'outline',
  size = 'regular',
  isSelected,
  selectionRole = 'checkbox',
  icon,
  iconColor,
  trailingIcon,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const activeVariant = isSelected ? 'primary' : variant;
  const contentColor = CONTENT_COLORS[activeVariant];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, styles[size], styles[activeVariant], isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={size === 'large' ? 18 : 16} color={iconColor ?? contentColor} />}
      <Typography
        variant={size === 'large' ? 'bodyMedium' : 'smallMedium'}
        color={contentColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.chip, paddingHorizontal: 14 },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  outline: { backgroundColor: colors.surface, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.primary },
  onPrimary: { backgroundColor: colors.surfaceOnPrimary },
  disabled: { opacity: opacities.disabled },
});
