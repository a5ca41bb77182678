import { i18n } from '@/i18n';

const HOURS_PER_DAY = 24;

/** Rounds up, so that the displayed duration is never less than `medianReplyHours`. */
export function formatReplyDuration(medianReplyHours: number | null): string {
  if (medianReplyHours === null) return i18n.t('space.replyTime.businessDay');

  const hourCount = Math.max(1, Math.ceil(medianReplyHours));
  if (hourCount < HOURS_PER_DAY) return i18n.t('space.replyTime.hours', { count: hourCount });
  return i18n.t('space.replyTime.days', { count: Math.ceil(hourCount / HOURS_PER_DAY) });
}

export function describeReplyTime(medianReplyHours: number | null): string {
  return i18n.t('space.replyTime.sentence', { duration: formatReplyDuration(medianReplyHours) });
}
