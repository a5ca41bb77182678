import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { hideToast, useToastStore } from '@/store/toast.store';

import { Toast } from './Toast';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 7000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  if (Platform.OS !== 'ios') return <Toast {...toast} />;

  // iOS presents modal screens above the root view, so only a window overlay covers them.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <Toast {...toast} />
    </FullWindowOverlay>
  );
}
