import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/app/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { InlineButton } from '@/components/ui/InlineButton';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useCodeStep } from '@/hooks/auth/useCodeStep';
import type { IdentifierStep } from '@/hooks/auth/useIdentifierStep';
import { spacing } from '@/theme';
import { formatPhoneNumber } from '@/utils/phone';

import { AuthLayout } from './AuthLayout';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeVerificationProps {
  recipient: string;
  identifierStep: IdentifierStep;
}

/** The second step of verifying an identifier. It closes its screen once the code is accepted. */
export function CodeVerification({ recipient, identifierStep }: CodeVerificationProps): ReactElement {
  const { kind, actions, resetStep } = identifierStep;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeStep = useCodeStep(recipient, actions);
  const { code, errorMessage, isVerifying, isVerified, resendCount, resendMutation } = codeStep;

  // Unmounting during verification would lose the action that follows a success.
  function changeRecipient(): void {
    if (!isVerifying) resetStep();
  }

  // Android's back button and the dismiss gesture return to the first step.
  usePreventRemove(!isVerified, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') changeRecipient();
    else navigation.dispatch(action);
  });

  useEffect(() => {
    if (isVerified) navigation.goBack();
  }, [isVerified, navigation]);

  return (
    <AuthLayout title={t('auth.code.title')} footnote={t(`auth.${kind}.codeHint`)} onBack={changeRecipient}>
      <View style={styles.recipientBlock}>
        <Typography color="textSecondary">{t('auth.code.sentTo')}</Typography>
        <View style={styles.recipientRow}>
          <Typography variant="bodyStrong" style={styles.recipient}>
            {formatPhoneNumber(recipient)}
          </Typography>
          <InlineButton label={t(`auth.${kind}.change`)} onPress={changeRecipient} />
        </View>
      </View>
      <CodeField code={code} error={errorMessage} onChangeText={codeStep.changeText} />
      <ErrorNotice error={resendMutation.error} />
      {resendMutation.isSuccess && !errorMessage && (
        <Notice icon="checkmark-circle-outline" message={t('auth.code.resent')} />
      )}
      <Button
        label={t('auth.code.submit')}
        isBusy={isVerifying || isVerified}
        onPress={codeStep.submitCode}
        style={styles.submit}
      />
      <ResendButton key={resendCount} isBusy={resendMutation.isPending} onPress={resendMutation.mutate} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  recipientBlock: { gap: spacing.xs, marginBottom: spacing.sm },
  recipientRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  recipient: { flexShrink: 1 },
  submit: { marginTop: spacing.xs },
});
