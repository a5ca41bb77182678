import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SpacePrice } from '@/components/spaces/SpacePrice';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing, type Tone } from '@/theme';

const VERDICT_TONES: Record<Schema<'Verdict'>, Tone> = { best: 'success', good: 'info', stretch: 'warning' };

interface ShortlistCardProps {
  result: Schema<'AssistantResult'>;
  plan: Schema<'Plan'>;
  onPress: (space: Schema<'SpaceSummary'>) => void;
}

export function ShortlistCard({ result, plan, onPress }: ShortlistCardProps): ReactElement {
  const { t } = useTranslation();
  const { space, verdict, reason } = result;

  return (
    <PressableCard testID="shortlist-card" contentStyle={styles.card} onPress={() => onPress(space)}>
      <View style={styles.row}>
        <Photo path={space.cardPhotoUrl} style={styles.photo} />
        <View style={styles.body}>
          <View style={styles.verdictRow}>
            <Badge tone={VERDICT_TONES[verdict]} label={t(`assistant.verdicts.${verdict}`)} />
            <Typography variant="caption" color="textSecondary" numberOfLines={1} style={styles.locality}>
              {space.locality}
            </Typography>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {space.name}
          </Typography>
          <SpacePrice space={space} plan={plan} />
        </View>
      </View>
      <Typography variant="small" color="textSecondary" style={styles.reason}>
        {reason}
      </Typography>
    </PressableCard>
  );
}

export function ShortlistCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton style={styles.photo} />
        <View style={[styles.body, styles.skeletonBody]}>
          <Skeleton width={80} height={20} radius={radii.pill} />
          <Skeleton width="75%" height={16} />
          <Skeleton width="50%" height={16} />
        </View>
      </View>
      <Skeleton width="80%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 10 },
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: '26%', minHeight: 84, borderRadius: radii.field },
  body: { flex: 1 },
  verdictRow: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  locality: { flex: 1, marginLeft: spacing.sm },
  reason: { paddingHorizontal: 2 },
  skeletonBody: { justifyContent: 'space-around' },
});
