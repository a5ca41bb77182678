import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SignedOutState } from '@/components/app/SignedOutState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsSignedIn } from '@/store/session.store';
import { colors } from '@/theme';

interface AccountLayoutProps extends ComponentProps<typeof Screen> {
  title: string;
  isBusy?: boolean;
}

/** A screen that Profile opens. It hides its content when the session expires and is not renewed. */
export function AccountLayout({
  title,
  isBusy = false,
  children,
  ...screenProps
}: AccountLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen {...screenProps}>
      <ScreenHeader
        title={title}
        onBack={navigation.goBack}
        trailing={isBusy && <ActivityIndicator color={colors.primary} aria-label={t('profile.saving')} />}
      />
      {isSignedIn ? children : <SignedOutState feature="profile" />}
    </Screen>
  );
}
