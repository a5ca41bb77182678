jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// axios's React Native build needs XMLHttpRequest, which Jest does not implement.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./resettableZustand').create,
}));
