import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { collectPushesInBackground } from '@/listeners/collectPushesInBackground';
import { parseApiUrl } from '@/platform/apiUrl';
import { createNativeServices } from '@/platform/native';

import { App } from './App';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const services = createNativeServices({
  collectPushes: (nativeServices) => collectPushesInBackground(nativeServices, apiUrl),
});

function Root(): ReactElement {
  return createElement(App, { services, apiUrl });
}

registerRootComponent(Root);
