import { isSaturday } from 'date-fns/isSaturday';

import type { Schema } from '@/api/types';
import { addToCalendarDate, getTodayInIndia, parseCalendarDate } from '@/utils/date';
import { formatPhoneNumber } from '@/utils/phone';
import { findPlanOption } from '@/utils/spaces/planOptions';

import type { EnquiryFormValues } from './enquirySchema';

interface PrefillSources {
  space: Schema<'SpaceDetail'>;
  user: Schema<'User'> | null;
  searchTeamSize: number;
  planOptionId?: string;
  previousEnquiry?: Schema<'Enquiry'>;
  /** What the user typed in the thread of `previousEnquiry` and could not send. */
  unsentText?: string;
}

/** Returns the first date after `today` that is not a Sunday. */
function getDefaultStartDate(today: string): string {
  return addToCalendarDate(today, { days: isSaturday(parseCalendarDate(today)) ? 2 : 1 });
}

/** A previous enquiry takes precedence over the search and the profile, wherever it is still valid. */
export function buildInitialValues(sources: PrefillSources): EnquiryFormValues {
  const { space, user, searchTeamSize, planOptionId, previousEnquiry, unsentText = '' } = sources;
  const today = getTodayInIndia();
  const option =
    findPlanOption(space, previousEnquiry?.planOptionId ?? planOptionId) ??
    findPlanOption(space, space.matchedOption?.planOptionId) ??
    space.planOptions[0];

  const defaults: EnquiryFormValues = {
    plan: option?.plan ?? 'monthly',
    planOptionId: option?.id ?? '',
    teamSize: searchTeamSize,
    duration: 1,
    startDate: getDefaultStartDate(today),
    message: '',
    contactName: user?.name ?? '',
    contactPhone: formatPhoneNumber(previousEnquiry?.contactPhone ?? user?.phone ?? ''),
  };
  if (!previousEnquiry) return defaults;

  return {
    ...defaults,
    teamSize: previousEnquiry.teamSize,
    duration: previousEnquiry.plan === defaults.plan ? previousEnquiry.duration : defaults.duration,
    startDate: previousEnquiry.startDate >= today ? previousEnquiry.startDate : defaults.startDate,
    message: `${previousEnquiry.message}\n\n${unsentText}`.trim(),
    contactName: previousEnquiry.contactName,
  };
}
