import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing } from '@/theme';
import { formatInr } from '@/utils/currency';
import { formatCalendarDate } from '@/utils/date';
import { formatDuration, formatRequest } from '@/utils/enquiries/enquiryLabels';
import { preventLineBreaks } from '@/utils/text';

export function ThreadSummaryCard({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { space, estimatedTotalInr } = enquiry;
  const startDate = formatCalendarDate(enquiry.startDate, 'weekdayDayMonth');
  const duration = preventLineBreaks(formatDuration(enquiry));

  return (
    <PressableCard
      onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}
      style={styles.card}
      contentStyle={styles.content}
    >
      <Photo path={space.cardPhotoUrl} style={styles.photo} />
      <View style={styles.details}>
        <Typography variant="bodyStrong">{formatRequest(enquiry)}</Typography>
        <Typography variant="small" color="textSecondary">
          {t('thread.summary.period', { date: startDate, duration })}
        </Typography>
        {estimatedTotalInr === null ? (
          <Typography variant="small" color="textSecondary">
            {t('thread.summary.undersizedOffice', { seats: enquiry.planOption.seats })}
          </Typography>
        ) : (
          <Typography variant="small" color="textSecondary">
            <Typography variant="smallStrong" color="primary">
              {formatInr(estimatedTotalInr)}
            </Typography>{' '}
            {t('thread.summary.estimate')}
          </Typography>
        )}
        {space.status !== 'live' && (
          <Badge label={t('space.unavailable')} tone="neutral" style={styles.badge} />
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: { width: 64, height: 64, borderRadius: radii.field },
  details: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
