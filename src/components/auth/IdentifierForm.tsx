import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { ErrorNotice } from '@/components/app/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import type { IdentifierStep } from '@/hooks/auth/useIdentifierStep';
import { sizes, spacing } from '@/theme';
import type { IdentityKind } from '@/utils/account/identifier';

const INPUT_PROPS_BY_KIND = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<IdentityKind, TextInputProps>;

interface IdentifierFormProps {
  step: IdentifierStep;
  autoFocus?: boolean;
}

export function IdentifierForm({ step, autoFocus }: IdentifierFormProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = step;

  return (
    <>
      <View style={styles.row}>
        {kind === 'phone' && (
          <Card variant="outlined" style={styles.countryCode}>
            <Typography variant="bodyStrong">{t('auth.countryCode')}</Typography>
          </Card>
        )}
        <TextField
          // iOS keeps the open keyboard's type until its input is replaced.
          key={kind}
          label={t(`auth.${kind}.label`)}
          placeholder={t(`common.placeholders.${kind}`)}
          value={step.text}
          error={step.isInvalid ? t(`auth.${kind}.invalid`) : undefined}
          autoFocus={autoFocus}
          enterKeyHint="send"
          onChangeText={step.changeText}
          onSubmitEditing={step.sendCode}
          style={styles.field}
          {...INPUT_PROPS_BY_KIND[kind]}
        />
      </View>
      <ErrorNotice error={step.sendError} />
      <Button
        label={t('auth.sendCode')}
        isBusy={step.isSending}
        onPress={step.sendCode}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  countryCode: { minHeight: sizes.field, justifyContent: 'center', paddingVertical: 0 },
  field: { flex: 1 },
  submit: { marginTop: spacing.xs },
});
