import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';
import type { ThreadRow } from '@/utils/enquiries/threadRows';

import { DaySeparator } from './DaySeparator';
import { PendingThreadMessage } from './PendingThreadMessage';
import { ThreadEvent } from './ThreadEvent';
import { ThreadMessage } from './ThreadMessage';

interface ThreadRowViewProps {
  row: ThreadRow;
  enquiry: Schema<'Enquiry'>;
}

export function ThreadRowView({ row, enquiry }: ThreadRowViewProps): ReactElement {
  const { t } = useTranslation();

  switch (row.type) {
    case 'day':
      return <DaySeparator date={row.date} />;
    case 'unread':
      return (
        <Divider style={styles.unreadDivider}>
          <Typography variant="caption" color="primary">
            {t('thread.unreadCount', { count: row.count })}
          </Typography>
        </Divider>
      );
    case 'event':
      return <ThreadEvent event={row.event} enquiry={enquiry} />;
    case 'message':
      return (
        <ThreadMessage
          message={row.message}
          counterpartName={getCounterpartName(enquiry)}
          isOwn={row.isOwn}
          isSeen={row.isSeen}
          showsTime={row.showsTime}
        />
      );
    case 'pending':
      return <PendingThreadMessage message={row.message} />;
  }
}

const styles = StyleSheet.create({
  unreadDivider: { paddingVertical: spacing.xs },
});
