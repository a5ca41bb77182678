import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { SignedOutState } from '@/components/app/SignedOutState';
import { Thread } from '@/components/thread/Thread';
import { ThreadFallback } from '@/components/thread/ThreadFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEnquiry } from '@/hooks/enquiries/useEnquiry';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsSignedIn } from '@/store/session.store';

export function EnquiryThreadScreen({ navigation, route }: RootScreenProps<'EnquiryThread'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { data: enquiry, error, refetch } = useEnquiry(isSignedIn ? route.params.enquiryId : undefined);

  // An enquiry stays cached after its space has passed to another operator.
  if (!enquiry || hasErrorCode(error, 'not_found')) {
    return (
      <Screen topColor="surface">
        <ScreenHeader variant="surface" title={t('thread.title')} onBack={navigation.goBack} />
        {isSignedIn ? (
          <ThreadFallback error={error} onRetry={refetch} />
        ) : (
          <SignedOutState feature="enquiry" />
        )}
      </Screen>
    );
  }
  return (
    <Screen topColor="surface" avoidsKeyboard>
      <Thread key={enquiry.id} enquiry={enquiry} />
    </Screen>
  );
}
