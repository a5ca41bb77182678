import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalities } from '@/hooks/cities/useCities';
import { selectPlan, usePlan, useSelectedCity } from '@/store/search.store';

/** For an unfiltered search without results: the city has no spaces, or none for the selected plan. */
export function EmptyCityState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useSelectedCity();
  const plan = usePlan();
  const { data: localities = [] } = useLocalities(city.id);

  const otherPlan = plan === 'day' ? 'monthly' : 'day';
  const changeCityAction = {
    label: t('discovery.changeCity'),
    onPress: (): void => navigation.navigate('CityList'),
  };

  if (localities.length === 0) {
    return (
      <EmptyState
        icon="business"
        badgeIcon="location"
        title={t('discovery.empty.cityTitle', { city: city.name })}
        message={t('discovery.empty.cityMessage')}
        primaryAction={changeCityAction}
      />
    );
  }
  return (
    <EmptyState
      icon="business"
      badgeIcon="calendar"
      title={t(`discovery.empty.planTitles.${plan}`)}
      message={t(`discovery.empty.planMessages.${plan}`, { city: city.name })}
      primaryAction={{
        label: t(`discovery.empty.switchPlan.${otherPlan}`),
        onPress: () => selectPlan(otherPlan),
      }}
      secondaryAction={changeCityAction}
    />
  );
}
