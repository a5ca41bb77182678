import { act, render, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/api/types';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';
import { isTabName } from '@/navigation/TabBarItem';
import { useSearchStore } from '@/store/search.store';
import { startSession } from '@/store/session.store';

import { App } from '../../App';
import { BENGALURU } from '../../dev/mock-api/records/discovery';
import { createSession } from '../../dev/mock-api/sessions';
import { createFakeServices, type FakeServices } from './fakes';
import { mockApi } from './mockApi';

type ParamList = RootStackParamList & TabParamList;

interface RenderOptions {
  /** The signed-in user; the default is a guest. */
  user?: Schema<'User'>;
  services?: FakeServices;
  /** The chosen city; null is a fresh install. */
  city?: Schema<'City'> | null;
}

export async function signIn(services: FakeServices, user: Schema<'User'>) {
  await startSession(services, createSession(mockApi.records, user));
}

export async function renderApp({
  user,
  services = createFakeServices(),
  city = BENGALURU,
}: RenderOptions = {}) {
  useSearchStore.setState({ city });
  if (user) await signIn(services, user);

  render(<App services={services} apiUrl={mockApi.url} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { services };
}

/** Renders the app at a tab, or at a stack screen with the tabs beneath it. */
export async function renderScreen<Name extends keyof ParamList>(
  name: Name,
  { params, ...options }: RenderOptions & { params?: ParamList[Name] } = {},
) {
  const app = await renderApp(options);
  const routes = isTabName(name)
    ? [{ name: 'Tabs', params: { screen: name, params } }]
    : [{ name: 'Tabs' }, { name, params }];
  await act(async () => navigationRef.resetRoot({ routes }));
  return app;
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function waitForRoute(name: keyof ParamList) {
  await waitFor(() => expect(getCurrentRoute()?.name).toBe(name));
}

/** Waits for Sign in to open, then completes it as `user` without going through its form. */
export async function completeSignIn(services: FakeServices, user: Schema<'User'>) {
  await waitForRoute('SignIn');
  await act(async () => {
    await signIn(services, user);
    navigationRef.goBack();
  });
}
