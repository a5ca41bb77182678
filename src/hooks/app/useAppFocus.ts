import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getTodayInIndia } from '@/utils/date';

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
}

/** The date in India, read again on each return to the foreground: a screen can stay mounted for days. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppFocus, getTodayInIndia);
}
