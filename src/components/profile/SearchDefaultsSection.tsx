import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { PLANS } from '@/components/spaces/spaceAttributes';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCities } from '@/hooks/cities/useCities';
import { useUpdateProfile } from '@/hooks/profile/useProfile';
import { selectPlan } from '@/store/search.store';
import { showErrorToast } from '@/store/toast.store';
import { getPlanLabel } from '@/utils/spaces/spaceLabels';

export function SearchDefaultsSection({ user }: { user: Schema<'User'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cities } = useCities();
  const updateMutation = useUpdateProfile();
  const [isPlanSheetVisible, setIsPlanSheetVisible] = useState(false);

  const cityName = cities?.find(({ id }) => id === user.defaultCityId)?.name;
  const pendingPlan = updateMutation.isPending ? updateMutation.variables.defaultPlan : undefined;
  const displayedPlan = pendingPlan ?? user.defaultPlan;

  function saveDefaultPlan(defaultPlan: Schema<'Plan'>): void {
    updateMutation.mutate(
      { defaultPlan },
      {
        onSuccess: () => selectPlan(defaultPlan),
        onError: showErrorToast,
      },
    );
  }

  return (
    <>
      <ListSection title={t('profile.defaults.title')}>
        <ListRow
          icon="location-outline"
          label={t('profile.defaults.city')}
          value={user.defaultCityId ? cityName : t('profile.defaults.noCity')}
          onPress={() => navigation.navigate('DefaultCity')}
        />
        <ListRow
          icon="calendar-outline"
          label={t('profile.defaults.plan')}
          value={getPlanLabel(displayedPlan)}
          onPress={() => setIsPlanSheetVisible(true)}
        />
      </ListSection>
      <OptionSheet
        isVisible={isPlanSheetVisible}
        title={t('profile.defaults.planTitle')}
        options={PLANS.map((plan) => ({
          value: plan,
          label: getPlanLabel(plan),
          description: t(`profile.defaults.${plan}`),
        }))}
        value={displayedPlan}
        onSelect={saveDefaultPlan}
        onClose={() => setIsPlanSheetVisible(false)}
      />
    </>
  );
}
