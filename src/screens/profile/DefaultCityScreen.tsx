import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { CityPicker } from '@/components/cities/CityPicker';
import { AccountLayout } from '@/components/profile/AccountLayout';
import { useUpdateProfile } from '@/hooks/profile/useProfile';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCity } from '@/store/search.store';
import { useCurrentUser } from '@/store/session.store';

export function DefaultCityScreen({ navigation }: RootScreenProps<'DefaultCity'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate: updateProfile, isPending, variables, error } = useUpdateProfile();

  function saveDefaultCity(city: Schema<'City'>): void {
    if (isPending) return;
    updateProfile(
      { defaultCityId: city.id },
      {
        onSuccess: () => {
          selectCity(city);
          navigation.goBack();
        },
      },
    );
  }

  return (
    <AccountLayout
      title={t('profile.defaults.cityTitle')}
      isBusy={isPending}
      background="surface"
      avoidsKeyboard
    >
      <ErrorNotice variant="banner" error={error} />
      <CityPicker
        selectedCityId={isPending ? variables.defaultCityId : user?.defaultCityId}
        onSelect={saveDefaultCity}
      />
    </AccountLayout>
  );
}
