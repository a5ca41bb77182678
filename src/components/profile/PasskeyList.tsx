import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import type { ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useAddPasskey, usePasskeys } from '@/hooks/profile/usePasskeys';
import { usePlatformServices } from '@/platform';
import { spacing } from '@/theme';

import { PasskeyRow } from './PasskeyRow';
import { SignInMethodList } from './SignInMethodList';

export function PasskeyList(): ReactElement {
  const { t } = useTranslation();
  const isSupported = usePlatformServices().passkeys.isSupported();
  const passkeysQuery = usePasskeys();
  const { addPasskey, isAdding } = useAddPasskey();

  const note = t(isSupported ? 'profile.passkeys.explanation' : 'profile.passkeys.unsupported');
  const addAction: ButtonProps | undefined = isSupported
    ? { label: t('profile.passkeys.add'), icon: 'add', isBusy: isAdding, onPress: addPasskey }
    : undefined;

  if (passkeysQuery.isPending) {
    return (
      <SkeletonGroup>
        <Card style={styles.skeleton}>
          <Skeleton width="60%" height={15} />
          <Skeleton width="40%" height={12} />
        </Card>
      </SkeletonGroup>
    );
  }
  if (passkeysQuery.isLoadingError) {
    return (
      <ErrorState
        title={t('profile.passkeys.loadError')}
        error={passkeysQuery.error}
        onRetry={passkeysQuery.refetch}
      />
    );
  }
  if (passkeysQuery.data.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        badgeIcon="key-outline"
        title={t('profile.passkeys.emptyTitle')}
        message={note}
        primaryAction={addAction}
      />
    );
  }
  return (
    <SignInMethodList note={note} addAction={addAction}>
      {passkeysQuery.data.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
    </SignInMethodList>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, margin: spacing.screen },
});
