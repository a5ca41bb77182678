import { create } from 'zustand';

import { getErrorMessage } from '@/api/errorMessage';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: ToastContent | null;
  /** Height of the focused screen's BottomBar above the safe area, or 0 when it has none. */
  bottomBarHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomBarHeight: 0 }));

/** Replaces the visible toast, if any. */
export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: Error): void {
  showToast({ message: getErrorMessage(error) });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function setBottomBarHeight(bottomBarHeight: number): void {
  useToastStore.setState({ bottomBarHeight });
}
