import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useNotificationPermission } from '@/hooks/notification/useNotificationPermission';
import { usePasskeys } from '@/hooks/profile/usePasskeys';
import { formatPhoneNumber } from '@/utils/phone';

export function AccountSection({ user }: { user: Schema<'User'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: passkeys } = usePasskeys();
  const { permission, enableNotifications } = useNotificationPermission();
  const phoneIdentity = user.identities.findLast(({ kind }) => kind === 'phone');

  return (
    <ListSection title={t('profile.account')}>
      <ListRow
        icon="call-outline"
        label={t('profile.identities.phone.row')}
        value={
          phoneIdentity ? formatPhoneNumber(phoneIdentity.identifier) : t('profile.identities.phone.missing')
        }
        onPress={() => navigation.navigate('Identities', { kind: 'phone' })}
      />
      <ListRow
        icon="mail-outline"
        label={t('profile.identities.email.row')}
        value={user.email ?? t('profile.identities.email.missing')}
        onPress={() => navigation.navigate('Identities', { kind: 'email' })}
      />
      <ListRow
        icon="finger-print"
        label={t('profile.passkeys.title')}
        value={passkeys && t('profile.passkeys.count', { count: passkeys.length })}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        icon="notifications-outline"
        label={t('profile.notifications.label')}
        value={permission && t(`profile.notifications.${permission}`)}
        onPress={() => void enableNotifications()}
      />
    </ListSection>
  );
}
