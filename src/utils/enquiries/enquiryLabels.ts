import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { formatCalendarDate } from '@/utils/date';
import { formatPeopleCount } from '@/utils/spaces/spaceLabels';
import { joinLabels, preventLineBreaks } from '@/utils/text';

type Enquiry = Schema<'Enquiry'>;

/** Such as "Needs reply · 3". A count of zero is omitted. */
export function appendCount(label: string, count = 0): string {
  return count === 0 ? label : i18n.t('enquiry.list.labelWithCount', { label, count });
}

export function formatDuration({ plan, duration }: Pick<Enquiry, 'plan' | 'duration'>): string {
  return i18n.t(`enquiry.duration.${plan}`, { count: duration });
}

/** Such as "Dedicated desk for 6", or "4-seat cabin · 3 people" for a whole office. */
export function formatRequest({ planOption, teamSize, space }: Enquiry): string {
  if (space.type === 'virtual_office') return planOption.label;
  if (planOption.seats > 1) return joinLabels([planOption.label, formatPeopleCount(teamSize)]);
  return i18n.t('enquiry.request', { option: planOption.label, teamSize });
}

/** The name of the other side: the space for a seeker, the seeker for an operator. */
export function getCounterpartName(enquiry: Enquiry): string {
  if (enquiry.viewerRole === 'seeker') return enquiry.space.name;
  return enquiry.isSeekerDeleted ? i18n.t('enquiry.deletedSeeker') : enquiry.contactName;
}

/** Returns null when no reply is awaited. */
export function formatReplyDue({ replyDueDate, isOverdue, viewerRole }: Enquiry): string | null {
  if (replyDueDate === null) return null;
  const date = preventLineBreaks(formatCalendarDate(replyDueDate, 'weekdayDayMonth'));
  return i18n.t(`enquiry.${isOverdue ? 'replyOverdue' : 'replyDue'}.${viewerRole}`, { date });
}

export function formatEnquirySubtitle(enquiry: Enquiry): string {
  const teamSize = preventLineBreaks(formatPeopleCount(enquiry.teamSize));
  const startDate = preventLineBreaks(formatCalendarDate(enquiry.startDate, 'dayMonth'));
  const labels =
    enquiry.viewerRole === 'seeker'
      ? [teamSize, startDate, preventLineBreaks(formatDuration(enquiry))]
      : [enquiry.space.name, teamSize, startDate];
  return joinLabels(labels);
}

function formatSeekerNextStep(enquiry: Enquiry): string | null {
  const { status, unreadCount, allowedActions } = enquiry;
  if (status === 'sent') return formatReplyDue(enquiry);
  if (status === 'expired') return i18n.t('enquiry.list.expired');

  const invitesReview = status === 'closed' && unreadCount === 0 && allowedActions.canReview;
  return invitesReview ? i18n.t('enquiry.list.reviewInvitation') : null;
}

function formatLastMessage({ lastMessage, viewerRole, planOption }: Enquiry): string {
  if (!lastMessage) return i18n.t('enquiry.list.noMessage', { option: planOption.label });
  if (lastMessage.body === '') return i18n.t('thread.erasedMessage');

  const body = lastMessage.body.replace(/\s+/g, ' ');
  return lastMessage.senderRole === viewerRole ? i18n.t('common.ownMessage', { body }) : body;
}

/** The last line of a list row: what a seeker can expect or do next, or else the last message. */
export function formatEnquiryPreview(enquiry: Enquiry): string {
  const nextStep = enquiry.viewerRole === 'seeker' ? formatSeekerNextStep(enquiry) : null;
  return nextStep ?? formatLastMessage(enquiry);
}
