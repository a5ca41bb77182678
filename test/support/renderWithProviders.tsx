import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { navigationRef } from '@/navigation/navigationRef';
import { PlatformServicesContext } from '@/platform';
import { QueryProvider } from '@/query/QueryProvider';

import { createFakeServices } from './fakes';

/** Renders one component with the app's contexts, but without its screens or listeners. */
export function renderWithProviders(element: ReactElement, services = createFakeServices()) {
  render(
    <PlatformServicesContext value={services}>
      <QueryProvider>
        <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
      </QueryProvider>
    </PlatformServicesContext>,
  );
  return { services };
}
