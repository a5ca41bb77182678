import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useRemovePasskey } from '@/hooks/profile/usePasskeys';
import { formatDateInIndia } from '@/utils/date';

import { RemoveButton } from './RemoveButton';

export function PasskeyRow({ passkey }: { passkey: Schema<'Passkey'> }): ReactElement {
  const { t } = useTranslation();
  const removeMutation = useRemovePasskey();
  const { createdAt, lastUsedAt } = passkey;
  const name = passkey.providerName ?? t('profile.passkeys.unnamed');
  const lines = [
    t('profile.passkeys.addedOn', { date: formatDateInIndia(createdAt, 'dayMonthYear') }),
    lastUsedAt && t('profile.passkeys.lastUsedOn', { date: formatDateInIndia(lastUsedAt, 'dayMonthYear') }),
  ];

  return (
    <ListRow
      icon="finger-print"
      label={name}
      description={lines.filter(Boolean).join('\n')}
      trailing={
        <RemoveButton
          itemId={passkey.id}
          itemLabel={name}
          title={t('profile.passkeys.removeTitle')}
          message={t('profile.passkeys.removeMessage')}
          mutation={removeMutation}
        />
      }
    />
  );
}
