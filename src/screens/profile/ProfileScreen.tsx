import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { SignedOutState } from '@/components/app/SignedOutState';
import { AccountSection } from '@/components/profile/AccountSection';
import { PasskeyOffer } from '@/components/profile/PasskeyOffer';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { SearchDefaultsSection } from '@/components/profile/SearchDefaultsSection';
import { SessionSection } from '@/components/profile/SessionSection';
import { SettingsScrollView } from '@/components/profile/SettingsScrollView';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { invalidateCurrentUser } from '@/hooks/profile/useProfile';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useCurrentUser } from '@/store/session.store';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const refreshProps = usePullToRefresh(invalidateCurrentUser);

  if (!user) {
    return (
      <Screen>
        <LargeTitle title={t('profile.title')} />
        <SignedOutState feature="profile" />
      </Screen>
    );
  }
  return (
    <Screen topColor="primary">
      <ProfileSummary user={user} />
      <SettingsScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <PasskeyOffer />
        <SearchDefaultsSection user={user} />
        <AccountSection user={user} />
        <SessionSection />
        <Typography variant="caption" color="textSecondary" align="center">
          {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
        </Typography>
      </SettingsScrollView>
    </Screen>
  );
}
