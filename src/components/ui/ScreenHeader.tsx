import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
  variant?: 'plain' | 'surface';
  /** Full-width content beneath the title row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
  variant = 'plain',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={variant === 'surface' && styles.surface}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('common.back')}
            onPress={onBack}
            style={styles.leading}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
            style={styles.leading}
          />
        )}
        <TitleBlock title={title} subtitle={subtitle} variant="heading" isHeading numberOfLines={1} />
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  // Aligns the glyph, rather than its touch target, with the screen margin.
  leading: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
