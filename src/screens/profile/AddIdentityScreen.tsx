import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeVerification } from '@/components/auth/CodeVerification';
import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { Typography } from '@/components/ui/Typography';
import { useAddIdentity } from '@/hooks/profile/useIdentities';
import type { RootScreenProps } from '@/navigation/routes';

export function AddIdentityScreen({ route, navigation }: RootScreenProps<'AddIdentity'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const identifierStep = useAddIdentity(kind);

  if (identifierStep.recipient) {
    return <CodeVerification recipient={identifierStep.recipient} identifierStep={identifierStep} />;
  }
  return (
    <AuthLayout
      title={t(`profile.identities.${kind}.addTitle`)}
      footnote={t('profile.identities.addFootnote')}
      onBack={navigation.goBack}
    >
      <Typography color="textSecondary">{t('profile.identities.addSubtitle')}</Typography>
      <IdentifierForm step={identifierStep} autoFocus />
    </AuthLayout>
  );
}
