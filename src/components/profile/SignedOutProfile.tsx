import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function SignedOutProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="person"
      badgeIcon="key-outline"
      title={t('profile.signedOut.title')}
      message={t('profile.signedOut.message')}
      primaryAction={{ label: t('profile.signedOut.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
