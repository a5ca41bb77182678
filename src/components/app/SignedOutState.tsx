import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

const ICONS = {
  assistant: { icon: 'sparkles', badgeIcon: 'person-outline' },
  enquiry: { icon: 'chatbubbles', badgeIcon: 'person-outline' },
  profile: { icon: 'person', badgeIcon: 'key-outline' },
  saved: { icon: 'heart', badgeIcon: 'person-outline' },
} as const;

export function SignedOutState({ feature }: { feature: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      {...ICONS[feature]}
      title={t(`${feature}.signedOut.title`)}
      message={t(`${feature}.signedOut.message`)}
      primaryAction={{
        label: t('auth.signIn'),
        onPress: () => navigation.navigate('SignIn', { title: t(`${feature}.signedOut.signInTitle`) }),
      }}
    />
  );
}
