import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

export function SearchDivider({ label }: { label: string }): ReactElement {
  return (
    <Divider style={styles.divider}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Divider>
  );
}

const styles = StyleSheet.create({
  divider: { marginBottom: spacing.md },
});
