import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/app/SignedOutState';
import { EnquiryRoleSwitch } from '@/components/enquiries/EnquiryRoleSwitch';
import { FilteredEnquiryList } from '@/components/enquiries/FilteredEnquiryList';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { useInitialNotificationRequest } from '@/hooks/notification/useInitialNotificationRequest';
import type { TabParamList } from '@/navigation/routes';
import { useCurrentUser } from '@/store/session.store';

type EnquiriesScreenProps = BottomTabScreenProps<TabParamList, 'Enquiries'>;

function OperatorEnquiries({ navigation, route }: EnquiriesScreenProps): ReactElement {
  useInitialNotificationRequest();
  const selectedRole = route.params?.role ?? 'operator';

  return (
    <FilteredEnquiryList role={selectedRole}>
      <EnquiryRoleSwitch value={selectedRole} onChange={(role) => navigation.setParams({ role })} />
    </FilteredEnquiryList>
  );
}

export function EnquiriesScreen(screenProps: EnquiriesScreenProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (!user) {
    return (
      <Screen>
        <LargeTitle title={t('enquiry.list.title')} />
        <SignedOutState feature="enquiry" />
      </Screen>
    );
  }
  return (
    <Screen>
      {user.role === 'operator' ? (
        <OperatorEnquiries key={user.id} {...screenProps} />
      ) : (
        <FilteredEnquiryList role="seeker" />
      )}
    </Screen>
  );
}
