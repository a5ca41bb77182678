import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useAddPasskey, usePasskeys } from '@/hooks/profile/usePasskeys';
import { usePlatformServices } from '@/platform';
import { declinePasskeyOffer, usePasskeyOfferStore } from '@/store/passkeyOffer.store';
import { useCurrentUser } from '@/store/session.store';
import { spacing } from '@/theme';

/** A card in the page, so that it neither delays nor covers the action that prompted sign-in. */
export function PasskeyOffer({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const isSupported = usePlatformServices().passkeys.isSupported();
  const user = useCurrentUser();
  const { offeredUserId, isDeclined } = usePasskeyOfferStore();
  const isOffered = isSupported && !isDeclined && offeredUserId === user?.id;
  const { data: passkeys } = usePasskeys({ isEnabled: isOffered });
  const { addPasskey, isAdding } = useAddPasskey();

  if (!isOffered || passkeys?.length !== 0) return null;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <Icon name="finger-print" size={32} />
        <TitleBlock
          variant="bodyStrong"
          title={t('profile.passkeys.offerTitle')}
          subtitle={t('profile.passkeys.offerMessage')}
        />
      </View>
      <View style={styles.row}>
        <Button
          size="small"
          label={t('profile.passkeys.add')}
          isBusy={isAdding}
          onPress={addPasskey}
          style={styles.accept}
        />
        <Button
          size="small"
          variant="text"
          label={t('profile.passkeys.decline')}
          onPress={declinePasskeyOffer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accept: { flex: 1 },
});
