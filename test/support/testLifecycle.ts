import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { apiClient } from '@/api/client';
import '@/i18n';
import { clearQueryCache } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';
import { fontAssets } from '@/theme/fonts';

import { mockApi, startMockApi } from './mockApi';
import { resetStores } from './resettableZustand';

configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage-collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
queryClient.setQueryDefaults([], { retryDelay: 0 });
apiClient.defaults.adapter = 'http';
apiClient.defaults.proxy = false;

beforeAll(() => loadAsync(fontAssets));

beforeEach(async () => {
  resetStores();
  queryClient.clear();
  await clearQueryCache();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);

  await startMockApi();
  apiClient.defaults.baseURL = mockApi.url;
});

afterEach(async () => {
  await cleanupAsync();
  await mockApi.close();
});
