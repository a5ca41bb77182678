import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSignOut } from '@/hooks/auth/useEndSession';

export function SessionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: signOut, isPending, error } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListSection>
        <ListRow
          icon="log-out-outline"
          label={t('profile.signOut.label')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        isBusy={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
