import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast } from '@/store/toast.store';

interface RemoveButtonProps {
  itemId: string;
  itemLabel: string;
  title: string;
  message: string;
  mutation: UseMutationResult<unknown, Error, string>;
}

/** Asks for confirmation, then runs `mutation` with `itemId`. */
export function RemoveButton({
  itemId,
  itemLabel,
  title,
  message,
  mutation,
}: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    mutation.mutate(itemId, { onError: showErrorToast });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        size="small"
        color="danger"
        accessibilityLabel={t('common.remove', { label: itemLabel })}
        isDisabled={mutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('profile.remove')}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
