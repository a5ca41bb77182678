import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schema } from '@/api/types';
import { loadCity } from '@/hooks/cities/useCities';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import type { Unsubscribe } from '@/platform';
import { selectCity, selectPlan, useSearchStore } from '@/store/search.store';
import { useSessionStore } from '@/store/session.store';
import { showToast } from '@/store/toast.store';

/** A new account's initial values must not override what its user chose as a guest. */
function hasCustomDefaults({ defaultCityId, defaultPlan }: Schema<'User'>): boolean {
  return defaultCityId !== null || defaultPlan !== useSearchStore.getInitialState().plan;
}

/** Results, the assistant and the screen that prompted sign-in depend on the current city and plan. */
function canChangeSearch(routeName?: string, previousRouteName?: string): boolean {
  return routeName === 'Profile' || (routeName === 'Home' && previousRouteName !== 'SignIn');
}

async function applySearchDefaults(user: Schema<'User'>): Promise<void> {
  if (!hasCustomDefaults(user)) return;

  const { defaultCityId, defaultPlan } = user;
  const { city, plan } = useSearchStore.getState();
  const hasOtherCity = defaultCityId !== null && defaultCityId !== city?.id;
  if (!hasOtherCity && plan === defaultPlan) return;

  if (hasOtherCity) selectCity(await loadCity(defaultCityId));
  const isApplied = selectPlan(defaultPlan);
  if (isApplied) showToast({ message: i18n.t('profile.defaults.applied') });
}

/** Calls `onReady` at most once per sign-in, and not if the user picks a city or plan first. */
function subscribeToSignIns(onReady: (user: Schema<'User'>) => void): Unsubscribe {
  let isPending = false;
  let previousRouteName: string | undefined;

  function handleNavigation(): void {
    const { user } = useSessionStore.getState();
    const routeName = navigationRef.getCurrentRoute()?.name;
    if (routeName === previousRouteName) return;
    if (isPending && user && canChangeSearch(routeName, previousRouteName)) {
      isPending = false;
      onReady(user);
    }
    previousRouteName = routeName;
  }

  const unsubscribeCallbacks = [
    navigationRef.addListener('state', handleNavigation),
    useSessionStore.subscribe(({ accountId }, previous) => {
      if (accountId !== previous.accountId) isPending = true;
    }),
    useSearchStore.subscribe(({ city, plan }, previous) => {
      if (city !== previous.city || plan !== previous.plan) isPending = false;
    }),
  ];
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}

/** Applies an account's default city and plan after it signs in. A failure keeps the current search. */
export function SearchDefaultsListener(): null {
  const { mutate: applyDefaults } = useMutation({ mutationFn: applySearchDefaults });
  useEffect(() => subscribeToSignIns(applyDefaults), [applyDefaults]);
  return null;
}
