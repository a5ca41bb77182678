import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/app/SignedOutState';
import { AssistantChat } from '@/components/assistant/AssistantChat';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/store/session.store';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) {
    return (
      <Screen avoidsKeyboard>
        <AssistantChat />
      </Screen>
    );
  }
  return (
    <Screen>
      <LargeTitle title={t('assistant.title')} />
      <SignedOutState feature="assistant" />
    </Screen>
  );
}
