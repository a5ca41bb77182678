import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { navigationRef } from '@/navigation/navigationRef';

import { buildUser } from '../../dev/mock-api/records/auth';
import { createFakeServices } from './fakes';
import { signIn } from './renderApp';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Renders a listener beside empty screens, for a signed-in user who has allowed notifications. */
export async function renderListener(listener: ReactNode, services = createFakeServices()) {
  services.notifications.permission = 'granted';
  await signIn(services, buildUser());
  renderWithProviders(
    <>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="EnquiryThread" component={EmptyScreen} />
      </Stack.Navigator>
      {listener}
    </>,
    services,
  );
  return services;
}

export function openThread(enquiryId: string) {
  act(() => navigationRef.navigate('EnquiryThread', { enquiryId }));
}
