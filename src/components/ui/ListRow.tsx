import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** May hold a control only when `onPress` is undefined. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  value,
  onPress,
  trailing,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <Typography color={isDestructive ? 'danger' : 'text'} style={styles.shrink}>
            {label}
          </Typography>
          {value ? (
            <Typography variant="small" color="textSecondary" numberOfLines={1} style={styles.shrink}>
              {value}
            </Typography>
          ) : null}
        </View>
        {description ? (
          <Typography variant="small" color="textSecondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {trailing}
      {onPress && !trailing && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </View>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  // A value that does not fit beside the label wraps beneath it.
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrink: { flexShrink: 1, minWidth: 0 },
});
