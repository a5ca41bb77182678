import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const modalOptions: NativeStackNavigationOptions = { presentation: 'modal' };

/** Enters like a modal but stays a card, so that another card can replace it. */
export const slideUpOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export const fadeOptions: NativeStackNavigationOptions = { animation: 'fade' };
