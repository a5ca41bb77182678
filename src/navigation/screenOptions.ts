import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const modalOptions: NativeStackNavigationOptions = { presentation: 'modal' };

/** Enters like a modal but stays a card, so that another card can replace it. */
export const slideUpOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export const fadeOptions: NativeStackNavigationOptions = { animation: 'fade' };

/** From iOS 26, a swipe anywhere goes back, which would compete with a swipe to the previous photo. */
export const edgeSwipeOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
