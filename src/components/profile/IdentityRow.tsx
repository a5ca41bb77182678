import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useRemoveIdentity } from '@/hooks/profile/useIdentities';
import { formatPhoneNumber } from '@/utils/phone';

import { RemoveButton } from './RemoveButton';

interface IdentityRowProps {
  identity: Schema<'Identity'>;
  isRemovable: boolean;
}

export function IdentityRow({ identity, isRemovable }: IdentityRowProps): ReactElement {
  const { t } = useTranslation();
  const removeMutation = useRemoveIdentity();
  const identifier = formatPhoneNumber(identity.identifier);

  return (
    <ListRow
      icon="checkmark-circle-outline"
      label={identifier}
      description={t(isRemovable ? 'profile.identities.verified' : 'profile.identities.onlyIdentity')}
      trailing={
        isRemovable && (
          <RemoveButton
            itemId={identity.id}
            itemLabel={identifier}
            title={t(`profile.identities.${identity.kind}.removeTitle`)}
            message={t('profile.identities.removeMessage', { identifier })}
            mutation={removeMutation}
          />
        )
      }
    />
  );
}
