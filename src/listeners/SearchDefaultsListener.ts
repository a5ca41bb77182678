import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schema } from '@/api/types';
import { loadCity } from '@/hooks/useCities';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { selectCity, selectPlan, useSearchStore } from '@/store/search.store';
import { useSessionStore } from '@/store/session.store';
import { showToast } from '@/store/toast.store';

/** A new account's initial values must not override what its user chose as a guest. */
function hasChosenDefaults({ defaultCityId, defaultPlan }: Schema<'User'>): boolean {
  return defaultCityId !== null || defaultPlan !== useSearchStore.getInitialState().plan;
}

/** Results, the assistant and the screen that prompted sign-in depend on the current city and plan. */
function canChangeSearch(routeName?: string, previousRouteName?: string): boolean {
  return routeName === 'Profile' || (routeName === 'Home' && previousRouteName !== 'SignIn');
}

async function applySearchDefaults({ defaultCityId, defaultPlan }: Schema<'User'>): Promise<void> {
  const { city, plan } = useSearchStore.getState();
  const hasOtherCity = defaultCityId !== null && defaultCityId !== city?.id;
  if (!hasOtherCity && plan === defaultPlan) return;

  if (hasOtherCity) selectCity(await loadCity(defaultCityId));
  selectPlan(defaultPlan);
  showToast({ message: i18n.t('profile.defaults.applied') });
}

/** Applies an account's default city and plan after it signs in, unless the user picks another first. */
export function SearchDefaultsListener(): null {
  const { mutate: applyDefaults } = useMutation({ mutationFn: applySearchDefaults });

  useEffect(() => {
    let isPending = false;
    let previousRouteName: string | undefined;

    const unsubscribeCallbacks = [
      useSessionStore.subscribe(({ accountId }, previous) => {
        if (accountId !== previous.accountId) isPending = true;
      }),
      useSearchStore.subscribe(({ city, plan }, previous) => {
        if (city !== previous.city || plan !== previous.plan) isPending = false;
      }),
      navigationRef.addListener('state', () => {
        const { user } = useSessionStore.getState();
        const routeName = navigationRef.getCurrentRoute()?.name;
        if (routeName === previousRouteName) return;
        if (isPending && user && canChangeSearch(routeName, previousRouteName)) {
          isPending = false;
          if (hasChosenDefaults(user)) applyDefaults(user);
        }
        previousRouteName = routeName;
      }),
    ];
    return (): void => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [applyDefaults]);

  return null;
}
