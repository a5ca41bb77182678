import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLayout } from '@/components/profile/AccountLayout';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { useCurrentUser } from '@/store/session.store';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <AccountLayout title={t('profile.edit.title')}>
      {user && <ProfileForm key={user.id} user={user} />}
    </AccountLayout>
  );
}
