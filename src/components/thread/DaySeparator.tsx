import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useToday } from '@/hooks/app/useAppFocus';
import { spacing } from '@/theme';
import { addToCalendarDate, formatCalendarDate, parseCalendarDate } from '@/utils/date';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  function formatDay(): string {
    if (date === today) return t('thread.today');
    if (date === addToCalendarDate(today, { days: -1 })) return t('thread.yesterday');

    const isThisYear = isSameYear(parseCalendarDate(date), parseCalendarDate(today));
    return formatCalendarDate(date, isThisYear ? 'weekdayDayMonth' : 'full');
  }

  return (
    <Typography variant="caption" color="textSecondary" align="center" style={styles.label}>
      {formatDay()}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
