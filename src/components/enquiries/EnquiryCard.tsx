import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Photo } from '@/components/ui/Photo';
import { PressableCard } from '@/components/ui/PressableCard';
import { Typography } from '@/components/ui/Typography';
import { cacheEnquiry } from '@/hooks/enquiries/useEnquiry';
import { usePendingMessages } from '@/store/pendingMessage.store';
import { radii, spacing } from '@/theme';
import { formatRecentInstant } from '@/utils/date';
import {
  formatEnquiryPreview,
  formatEnquirySubtitle,
  getCounterpartName,
} from '@/utils/enquiries/enquiryLabels';

import { EnquiryStatusBadge } from './EnquiryStatusBadge';

export const ENQUIRY_PHOTO_SIZE = 56;

export function EnquiryCard({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnread = enquiry.unreadCount > 0;
  const hasFailedMessage = usePendingMessages(enquiry.id).some(({ status }) => status === 'failed');
  const previewColor = isUnread ? 'text' : 'textSecondary';

  function openThread(): void {
    cacheEnquiry(enquiry);
    navigation.navigate('EnquiryThread', { enquiryId: enquiry.id });
  }

  return (
    <PressableCard onPress={openThread} contentStyle={styles.content} testID="enquiry-card">
      <View style={styles.header}>
        {enquiry.viewerRole === 'seeker' ? (
          <Photo path={enquiry.space.cardPhotoUrl} style={styles.photo} />
        ) : (
          <Avatar name={enquiry.isSeekerDeleted ? null : enquiry.contactName} />
        )}
        <View style={styles.fill}>
          <View style={styles.row}>
            <Typography variant="bodyStrong" numberOfLines={2} style={styles.fill}>
              {getCounterpartName(enquiry)}
            </Typography>
            <EnquiryStatusBadge enquiry={enquiry} />
          </View>
          <Typography variant="small" color="textSecondary" numberOfLines={2}>
            {formatEnquirySubtitle(enquiry)}
          </Typography>
        </View>
      </View>
      <View style={styles.row}>
        <Typography
          variant={isUnread ? 'smallStrong' : 'small'}
          color={hasFailedMessage ? 'danger' : previewColor}
          numberOfLines={1}
          style={styles.fill}
        >
          {hasFailedMessage ? t('enquiry.list.failedMessage') : formatEnquiryPreview(enquiry)}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {formatRecentInstant(enquiry.lastActivityAt)}
        </Typography>
        {isUnread && (
          <View role="img" aria-label={t('enquiry.list.unreadCount', { count: enquiry.unreadCount })}>
            <CountBadge count={enquiry.unreadCount} />
          </View>
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  photo: { width: ENQUIRY_PHOTO_SIZE, height: ENQUIRY_PHOTO_SIZE, borderRadius: radii.field },
});
