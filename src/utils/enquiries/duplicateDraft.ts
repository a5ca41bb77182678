import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { formatCalendarDate } from '@/utils/date';
import { formatPhoneNumber } from '@/utils/phone';

import { formatDuration } from './enquiryLabels';
import type { EnquiryFormValues } from './enquirySchema';

function listDetailLines(details: EnquiryFormValues | Schema<'Enquiry'>): string[] {
  return [
    i18n.t('enquiry.details.teamSize', { value: details.teamSize }),
    i18n.t('enquiry.details.startDate', { value: formatCalendarDate(details.startDate, 'full') }),
    i18n.t('enquiry.details.duration', { value: formatDuration(details) }),
    i18n.t('enquiry.details.contactName', { value: details.contactName }),
    i18n.t('enquiry.details.contactPhone', { value: formatPhoneNumber(details.contactPhone ?? '') }),
  ];
}

/** The typed message, then each detail that differs from `openEnquiry`, or every detail when it is unknown. */
export function buildDuplicateDraft(
  values: EnquiryFormValues,
  openEnquiry: Schema<'Enquiry'> | undefined,
): string {
  const knownLines = openEnquiry ? listDetailLines(openEnquiry) : [];
  const changedLines = listDetailLines(values).filter((line) => !knownLines.includes(line));
  return [values.message, ...changedLines].join('\n').trim();
}
