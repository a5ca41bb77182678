import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { spacing } from '@/theme';
import { formatCalendarDate } from '@/utils/date';

const QUICK_REPLIES = ['available', 'visit', 'booked', 'called'] as const;

interface QuickRepliesProps {
  enquiry: Schema<'Enquiry'>;
  onSelect: (text: string) => void;
}

export function QuickReplies({ enquiry, onSelect }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation();
  const details = {
    name: enquiry.contactName,
    spaceName: enquiry.space.name,
    date: formatCalendarDate(enquiry.startDate, 'dayMonth'),
  };

  return (
    <ChipRow style={styles.row}>
      {QUICK_REPLIES.map((reply) => (
        <Chip
          key={reply}
          variant="tinted"
          label={t(`thread.quickReplies.${reply}.label`)}
          onPress={() => onSelect(t(`thread.quickReplies.${reply}.text`, details))}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screen, marginTop: -spacing.xs },
});
