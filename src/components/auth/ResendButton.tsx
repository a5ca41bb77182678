import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useCountdown } from '@/hooks/ui/useCountdown';
import { sizes } from '@/theme';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Shows a countdown first. Change its `key` to restart the countdown. */
export function ResendButton({ isBusy, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);

  if (remainingSeconds === 0) {
    return <Button variant="text" label={t('auth.code.resend')} isBusy={isBusy} onPress={onPress} />;
  }
  return (
    <View style={styles.countdown}>
      <Typography color="textSecondary" align="center">
        {t('auth.code.resendCountdown', { count: remainingSeconds })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.button, justifyContent: 'center' },
});
