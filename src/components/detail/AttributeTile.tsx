import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface AttributeTileProps {
  icon: IconName;
  value: string;
  caption: string;
}

export function AttributeTile({ icon, value, caption }: AttributeTileProps): ReactElement {
  return (
    <Card accessible variant="outlined" style={styles.tile}>
      <Icon name={icon} size={18} />
      <Typography variant="smallStrong" style={styles.value}>
        {value}
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {caption}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: 10 },
  value: { marginTop: spacing.xs },
});
