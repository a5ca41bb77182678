import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLayout } from '@/components/profile/AccountLayout';
import { IdentityRow } from '@/components/profile/IdentityRow';
import { SignInMethodList } from '@/components/profile/SignInMethodList';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RootScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/store/session.store';

export function IdentitiesScreen({ route, navigation }: RootScreenProps<'Identities'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const allIdentities = useCurrentUser()?.identities ?? [];

  const identities = allIdentities.filter((identity) => identity.kind === kind);
  const addAction: ButtonProps = {
    label: t(`profile.identities.${kind}.add`),
    icon: 'add',
    onPress: () => navigation.navigate('AddIdentity', { kind }),
  };

  return (
    <AccountLayout title={t(`profile.identities.${kind}.title`)}>
      {identities.length === 0 ? (
        <EmptyState
          icon={kind === 'email' ? 'mail' : 'call'}
          badgeIcon="add"
          title={t(`profile.identities.${kind}.emptyTitle`)}
          message={t(`profile.identities.${kind}.emptyMessage`)}
          primaryAction={addAction}
        />
      ) : (
        <SignInMethodList note={t(`profile.identities.${kind}.note`)} addAction={addAction}>
          {identities.map((identity) => (
            <IdentityRow key={identity.id} identity={identity} isRemovable={allIdentities.length > 1} />
          ))}
        </SignInMethodList>
      )}
    </AccountLayout>
  );
}
