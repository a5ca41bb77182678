import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { colors, radii, spacing } from '@/theme';
import { formatCalendarDate } from '@/utils/date';
import { formatDuration, formatReplyDue } from '@/utils/enquiries/enquiryLabels';
import { formatPeopleCount } from '@/utils/spaces/spaceLabels';
import { preventLineBreaks } from '@/utils/text';

export function EnquiryTimeline({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const details = t('enquiry.sent.details', {
    people: formatPeopleCount(enquiry.teamSize),
    date: formatCalendarDate(enquiry.startDate, 'dayMonth'),
    duration: preventLineBreaks(formatDuration(enquiry)),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.step}>
        <View style={styles.track}>
          <View style={[styles.marker, styles.completedMarker]}>
            <Icon name="checkmark" size={16} color="textOnPrimary" />
          </View>
          <View style={styles.connector} />
        </View>
        <TitleBlock
          variant="bodyStrong"
          title={t('enquiry.sent.sentTo', { spaceName: enquiry.space.name })}
          subtitle={details}
        />
      </View>
      <View style={styles.step}>
        <View style={styles.marker}>
          <Icon name="chatbubble-outline" size={16} />
        </View>
        <TitleBlock
          variant="bodyStrong"
          title={formatReplyDue(enquiry) ?? t('enquiry.sent.replyStep')}
          subtitle={t('enquiry.sent.replyLocation')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  completedMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, marginBottom: -spacing.lg, backgroundColor: colors.border },
});
