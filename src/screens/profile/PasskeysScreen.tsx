import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLayout } from '@/components/profile/AccountLayout';
import { PasskeyList } from '@/components/profile/PasskeyList';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccountLayout title={t('profile.passkeys.title')}>
      <PasskeyList />
    </AccountLayout>
  );
}
