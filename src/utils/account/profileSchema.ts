import { z } from 'zod';

import type { Schema } from '@/api/types';
import type { ProfileChanges } from '@/api/user.api';
import { i18n } from '@/i18n';
import { formatPhoneNumber, parsePhoneNumber } from '@/utils/phone';

const MAX_NAME_LENGTH = 100;

export interface ProfileFormValues {
  name: string;
  phone: string;
  company: string;
}

export function buildProfileFormValues({ name, phone, company }: Schema<'User'>): ProfileFormValues {
  return { name, phone: formatPhoneNumber(phone ?? ''), company: company ?? '' };
}

export function createProfileSchema(): z.ZodType<ProfileChanges, ProfileFormValues> {
  const nameSchema = z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, i18n.t('profile.edit.tooLong', { count: MAX_NAME_LENGTH }));

  return z.object({
    name: nameSchema.min(1, i18n.t('profile.edit.missingName')),
    phone: z
      .string()
      .trim()
      .refine((text) => text === '' || parsePhoneNumber(text) !== null, i18n.t('auth.phone.invalid'))
      .transform(parsePhoneNumber),
    company: nameSchema,
  });
}
