import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantChat } from '@/components/assistant/AssistantChat';
import { EmptyState } from '@/components/ui/EmptyState';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/store/session.store';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <EmptyState
        icon="sparkles"
        badgeIcon="person-outline"
        title={t('assistant.signedOut.title')}
        message={t('assistant.signedOut.message')}
        primaryAction={{
          label: t('assistant.signedOut.action'),
          onPress: () => navigation.navigate('SignIn', { title: t('assistant.signedOut.prompt') }),
        }}
      />
    </Screen>
  );
}
