import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme';

import { ENQUIRY_PHOTO_SIZE } from './EnquiryCard';

export function EnquiryCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Skeleton width={ENQUIRY_PHOTO_SIZE} height={ENQUIRY_PHOTO_SIZE} radius={radii.field} />
        <View style={styles.lines}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="80%" height={12} />
        </View>
      </View>
      <Skeleton width="70%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
