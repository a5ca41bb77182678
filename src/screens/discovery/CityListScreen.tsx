import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { CityPicker } from '@/components/cities/CityPicker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocateCity } from '@/hooks/cities/useLocateCity';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCity, useSearchStore } from '@/store/search.store';

export function CityListScreen({ route, navigation }: RootScreenProps<'CityList'>): ReactElement {
  const { t } = useTranslation();
  const selectedCityId = useSearchStore((state) => state.city?.id);
  const failureReason = route.params?.locationFailureReason;

  function handleSelect(city: Schema<'City'>): void {
    selectCity(city);
    navigation.goBack();
  }

  const { locateCity, isLocating } = useLocateCity({
    onFound: handleSelect,
    onFailure: (reason) => navigation.setParams({ locationFailureReason: reason }),
  });

  return (
    <Screen background="surface" avoidsKeyboard>
      <ScreenHeader title={t('discovery.cities.title')} onBack={navigation.goBack} />
      <CityPicker selectedCityId={selectedCityId} onSelect={handleSelect}>
        {failureReason ? (
          <Notice
            icon="navigate-outline"
            message={t('discovery.cities.locationFailure', { reason: failureReason })}
          />
        ) : (
          <Button
            variant="outline"
            size="small"
            icon="navigate"
            label={t('discovery.useMyLocation')}
            isBusy={isLocating}
            onPress={locateCity}
          />
        )}
      </CityPicker>
    </Screen>
  );
}
