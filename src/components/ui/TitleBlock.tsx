import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TypographyVariant } from '@/theme';

import { Typography } from './Typography';

interface TitleBlockProps {
  title?: string;
  subtitle?: string;
  variant: TypographyVariant;
  isHeading?: boolean;
  numberOfLines?: number;
}

/** A title above a secondary line, filling the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  variant,
  isHeading = false,
  numberOfLines,
}: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      {title ? (
        <Typography variant={variant} role={isHeading ? 'heading' : undefined} numberOfLines={numberOfLines}>
          {title}
        </Typography>
      ) : null}
      {subtitle ? (
        <Typography variant="small" color="textSecondary" numberOfLines={numberOfLines}>
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
