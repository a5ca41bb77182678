import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useEnquiries } from '@/hooks/enquiries/useEnquiries';
import { useOpenMyEnquiries } from '@/hooks/enquiries/useOpenMyEnquiries';
import { useSearchStore } from '@/store/search.store';
import { useCurrentUser } from '@/store/session.store';

export function ThreadNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCurrentUser()?.role ?? 'seeker';
  const selectedCityId = useSearchStore((state) => state.city?.id);
  const enquiriesQuery = useEnquiries({ role, status: 'all' });
  const cityId = selectedCityId ?? enquiriesQuery.data?.[0]?.space.cityId;
  const { mutate: openMyEnquiries, isPending: isOpening } = useOpenMyEnquiries(role, cityId);

  // Without a city, onboarding replaces the tabs.
  const needsOnboarding = !cityId && !enquiriesQuery.isPending;
  const primaryAction = needsOnboarding
    ? { label: t('space.browse'), onPress: navigation.goBack }
    : { label: t('enquiry.sent.viewEnquiries'), isBusy: !cityId || isOpening, onPress: openMyEnquiries };

  return (
    <EmptyState
      icon="chatbubbles"
      badgeIcon="help"
      title={t('thread.notFound.title')}
      message={t('thread.notFound.message')}
      primaryAction={primaryAction}
    />
  );
}
