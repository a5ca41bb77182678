import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { ApiError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { usePasskeySignIn } from '@/hooks/auth/useSignIn';

export function PasskeySignIn({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = usePasskeySignIn();

  function handleResult(hasSignedIn: boolean): void {
    if (hasSignedIn) onSignedIn();
  }

  return (
    <>
      <Divider>
        <Typography variant="small" color="textSecondary">
          {t('auth.or')}
        </Typography>
      </Divider>
      {error && (
        <Notice
          tone="danger"
          message={error instanceof ApiError ? getErrorMessage(error) : t('auth.passkeyFailed')}
        />
      )}
      <Button
        variant="outline"
        icon="finger-print"
        label={t('auth.usePasskey')}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: handleResult })}
      />
    </>
  );
}
