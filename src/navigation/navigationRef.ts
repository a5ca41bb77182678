import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigation for code outside a screen. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
