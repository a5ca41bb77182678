import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';

type StartEnquiry = (space: { id: string; name: string }, planOptionId?: string) => void;

/** Returns a function that opens the enquiry form, after sign-in for a guest. */
export function useStartEnquiry(): StartEnquiry {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  return (space, planOptionId) =>
    requireSignIn({ title: t('enquiry.signInTitle', { spaceName: space.name }) }, () =>
      navigation.navigate('EnquiryForm', { spaceId: space.id, planOptionId }),
    );
}
