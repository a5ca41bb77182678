import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type TypographyVariant } from '@/theme';
import { getInitials } from '@/utils/initials';

import { Icon } from './Icon';
import { Typography } from './Typography';

const DIMENSIONS = {
  small: { diameter: 36, textVariant: 'smallStrong' },
  regular: { diameter: 48, textVariant: 'bodyStrong' },
  large: { diameter: 64, textVariant: 'title' },
} satisfies Record<string, { diameter: number; textVariant: TypographyVariant }>;

interface AvatarProps {
  name: string | null;
  size?: keyof typeof DIMENSIONS;
  background?: 'primaryTint' | 'accent';
}

export function Avatar({ name, size = 'regular', background = 'primaryTint' }: AvatarProps): ReactElement {
  const { diameter, textVariant } = DIMENSIONS[size];
  const initials = getInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Typography variant={textVariant} color="primary" allowFontScaling={false}>
          {initials}
        </Typography>
      ) : (
        <Icon name="person" size={diameter * 0.45} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
