import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  /** A request in progress cannot be discarded, so the screen stays open until it ends. */
  isSubmitting: boolean;
  title: string;
  message: string;
}

/** Asks before a form's screen closes, by any button or gesture, while `hasChanges` is true. */
export function DiscardChangesSheet({
  hasChanges,
  isSubmitting,
  title,
  message,
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // A completed submit replaces the form, and a change of account resets the navigator.
    if (action.type === 'REPLACE' || action.type === 'RESET') navigation.dispatch(action);
    else if (!isSubmitting) setBlockedAction(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
