import { isSameYear } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { countDaysSince, formatCalendarDate, getTodayInIndia, parseCalendarDate } from '@/utils/date';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();

  function formatDay(): string {
    const elapsedDays = countDaysSince(date);
    if (elapsedDays === 0) return t('thread.today');
    if (elapsedDays === 1) return t('thread.yesterday');

    const isThisYear = isSameYear(parseCalendarDate(date), parseCalendarDate(getTodayInIndia()));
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
