import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/app/ErrorNotice';
import { AccountLayout } from '@/components/profile/AccountLayout';
import { SettingsScrollView } from '@/components/profile/SettingsScrollView';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useDeleteAccount } from '@/hooks/auth/useEndSession';
import { useCurrentUser } from '@/store/session.store';

interface DeletionOutcomeRowProps {
  subject: 'profile' | 'activity' | 'enquiries' | 'reviews' | 'spaces';
  icon: IconName;
}

function DeletionOutcomeRow({ subject, icon }: DeletionOutcomeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      label={t(`profile.deletion.${subject}`)}
      description={t(`profile.deletion.${subject}Detail`)}
    />
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isOperator = useCurrentUser()?.role === 'operator';
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAccount();
  }

  return (
    <AccountLayout title={t('profile.deletion.title')}>
      <SettingsScrollView>
        <ListSection title={t('profile.deletion.removedTitle')}>
          <DeletionOutcomeRow subject="profile" icon="person-outline" />
          <DeletionOutcomeRow subject="activity" icon="heart-outline" />
        </ListSection>
        <ListSection title={t('profile.deletion.keptTitle')}>
          {isOperator && <DeletionOutcomeRow subject="spaces" icon="business-outline" />}
          <DeletionOutcomeRow subject="enquiries" icon="chatbubbles-outline" />
          <DeletionOutcomeRow subject="reviews" icon="star-outline" />
        </ListSection>
      </SettingsScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          isBusy={isPending}
          onPress={() => setIsConfirming(true)}
        />
      </BottomBar>
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.cancel')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </AccountLayout>
  );
}
