import { z } from 'zod';

import type { NewEnquiry } from '@/api/enquiry.api';
import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { addToCalendarDate, getTodayInIndia } from '@/utils/date';
import { parsePhoneNumber } from '@/utils/phone';
import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '@/utils/search/searchFilters';

export const MAX_ENQUIRY_MESSAGE_LENGTH = 1000;
export const MAX_DURATIONS: Record<Schema<'Plan'>, number> = { day: 30, monthly: 60 };
const MAX_CONTACT_NAME_LENGTH = 100;

export interface EnquiryFormValues extends Required<Omit<NewEnquiry, 'spaceId'>> {
  plan: Schema<'Plan'>;
}

export type EnquirySchema = z.ZodType<EnquiryFormValues, EnquiryFormValues>;

export function getStartDateRange(): { minimumDate: string; maximumDate: string } {
  const today = getTodayInIndia();
  return { minimumDate: today, maximumDate: addToCalendarDate(today, { years: 1 }) };
}

function isValidStartDate(startDate: string): boolean {
  const { minimumDate, maximumDate } = getStartDateRange();
  return startDate >= minimumDate && startDate <= maximumDate;
}

export function createEnquirySchema(space: Schema<'SpaceDetail'>): EnquirySchema {
  const maxTeamSize =
    space.type === 'virtual_office' ? MAX_TEAM_SIZE : Math.min(MAX_TEAM_SIZE, space.capacityMax);

  return z
    .object({
      plan: z.enum(['day', 'monthly']),
      planOptionId: z.enum(
        space.planOptions.map((option) => option.id),
        i18n.t('enquiry.errors.planOptionId'),
      ),
      teamSize: z
        .int()
        .min(MIN_TEAM_SIZE, i18n.t('enquiry.errors.teamSize'))
        .max(maxTeamSize, i18n.t('enquiry.errors.capacity', { count: maxTeamSize })),
      duration: z.int().min(1, i18n.t('enquiry.errors.duration')),
      startDate: z.string().refine(isValidStartDate, i18n.t('enquiry.errors.startDate')),
      message: z.string().trim().max(MAX_ENQUIRY_MESSAGE_LENGTH, i18n.t('enquiry.errors.message')),
      contactName: z
        .string()
        .trim()
        .min(1, i18n.t('enquiry.errors.contactName'))
        .max(
          MAX_CONTACT_NAME_LENGTH,
          i18n.t('enquiry.errors.longContactName', { count: MAX_CONTACT_NAME_LENGTH }),
        ),
      contactPhone: z
        .string()
        .transform(parsePhoneNumber)
        .pipe(z.string(i18n.t('enquiry.errors.contactPhone'))),
    })
    .refine(({ plan, duration }) => duration <= MAX_DURATIONS[plan], {
      path: ['duration'],
      message: i18n.t('enquiry.errors.duration'),
    });
}
