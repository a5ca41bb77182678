import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

/** Asks before the form's screen closes, by any button or gesture, while `hasTypedText` is true. */
export function DiscardEnquirySheet({ hasTypedText }: { hasTypedText: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasTypedText, ({ data: { action } }) => {
    Keyboard.dismiss();
    // Only a completed submit replaces the form.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardEnquiry(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('enquiry.form.discard.title')}
      message={t('enquiry.form.discard.message')}
      confirmLabel={t('enquiry.form.discard.confirm')}
      cancelLabel={t('enquiry.form.discard.cancel')}
      isDestructive
      onConfirm={discardEnquiry}
      onClose={() => setBlockedAction(null)}
    />
  );
}
