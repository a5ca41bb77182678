import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function SignedOutEnquiries(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="chatbubbles"
      badgeIcon="person-outline"
      title={t('enquiry.list.signedOut.title')}
      message={t('enquiry.list.signedOut.message')}
      primaryAction={{
        label: t('enquiry.list.signedOut.action'),
        onPress: () => navigation.navigate('SignIn', { title: t('enquiry.list.signedOut.prompt') }),
      }}
    />
  );
}
