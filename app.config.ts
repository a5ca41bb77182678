// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/theme/colors';

const APPLICATION_ID = 'in.deskari.app';

// Libraries and Expo's project template declare these, and no feature uses them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** App links and passkeys are verified over HTTPS only, so an HTTP server yields no host. */
function getAssociatedHost(apiUrl: string | undefined): string | null {
  return apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : null;
}

function createIntentFilters(host: string): NonNullable<ExpoConfig['android']>['intentFilters'] {
  const data = [{ scheme: 'https', host, pathPrefix: '/app/' }];
  return [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
}

function createPlugins(environment: NodeJS.ProcessEnv): ExpoConfig['plugins'] {
  return [
    'expo-background-task',
    'expo-dev-client',
    // Copies the file to res/drawable, where notifee finds its small icon.
    ['expo-asset', { assets: ['./assets/notification_icon.png'] }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Deskari uses the microphone only while you hold the button to talk to the assistant.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built with the iOS 27 SDK terminates at launch unless it adopts the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Deskari uses your location to find your city and show how far away each space is.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.primary },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: colors.primary } } } },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ];
}

export default function createAppConfig(): ExpoConfig {
  const environment = process.env;
  const host = getAssociatedHost(environment.EXPO_PUBLIC_API_URL);

  return {
    name: 'Deskari',
    slug: 'deskari',
    scheme: 'deskari',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    primaryColor: colors.primary,
    backgroundColor: colors.background,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: colors.primary,
      },
      // The offline cache holds enquiries and contact details, which stay out of cloud backups.
      allowBackup: false,
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: host ? createIntentFilters(host) : undefined,
    },
    plugins: createPlugins(environment),
    experiments: { reactCompiler: true },
    extra: {
      hasGoogleMapsApiKey: {
        android: Boolean(environment.GOOGLE_MAPS_ANDROID_API_KEY),
        ios: Boolean(environment.GOOGLE_MAPS_IOS_API_KEY),
      },
    },
  };
}
