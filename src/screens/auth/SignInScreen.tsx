import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeVerification } from '@/components/auth/CodeVerification';
import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { PasskeySignIn } from '@/components/auth/PasskeySignIn';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { useCodeSignIn } from '@/hooks/auth/useSignIn';
import type { RootScreenProps } from '@/navigation/routes';
import { usePlatformServices } from '@/platform';

export function SignInScreen({ route, navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { passkeys } = usePlatformServices();
  const identifierStep = useCodeSignIn();

  if (identifierStep.recipient) {
    return <CodeVerification recipient={identifierStep.recipient} identifierStep={identifierStep} />;
  }
  return (
    <AuthLayout
      hasLogo
      title={route.params?.title ?? t('auth.title')}
      footnote={t('auth.privacy')}
      onClose={navigation.goBack}
    >
      <Typography color="textSecondary">{t('auth.subtitle')}</Typography>
      <SegmentedControl
        isFullWidth
        accessibilityLabel={t('auth.kindLabel')}
        options={[
          { value: 'phone', label: t('auth.phone.option') },
          { value: 'email', label: t('auth.email.option') },
        ]}
        value={identifierStep.kind}
        onChange={identifierStep.changeKind}
      />
      <IdentifierForm step={identifierStep} />
      {passkeys.isSupported() && <PasskeySignIn onSignedIn={navigation.goBack} />}
    </AuthLayout>
  );
}
