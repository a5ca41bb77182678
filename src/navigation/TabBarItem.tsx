import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { colors, radii, spacing } from '@/theme';

import type { TabParamList } from './routes';

const ICON_BY_TAB = {
  Home: 'home',
  Saved: 'heart',
  Assistant: 'sparkles',
  Enquiries: 'chatbubbles',
  Profile: 'person',
} as const satisfies Record<keyof TabParamList, IconName>;

const MAX_LABEL_FONT_SCALE = 1.3;

interface TabBarItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function isTabName(routeName: string): routeName is keyof TabParamList {
  return routeName in ICON_BY_TAB;
}

export function TabBarItem({ name, isSelected, badgeCount, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();

  const label = t(`navigation.tabs.${name}`);
  const icon = ICON_BY_TAB[name];
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('navigation.tabWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.iconFrame}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.pill]} />}
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Typography
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  iconFrame: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -3, left: 30 },
});
