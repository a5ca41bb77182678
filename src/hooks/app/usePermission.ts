import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PermissionControls, PermissionState } from '@/platform';

interface Permission {
  /** Undefined until `getPermission` has resolved. */
  permission: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

export function usePermission(controls: PermissionControls): Permission {
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const readPermission = (): void => void controls.getPermission().then(setPermission);
    readPermission();
    // The permission can change in the system settings while the app is in the background.
    return focusManager.subscribe(readPermission);
  }, [controls]);

  async function requestPermission(): Promise<PermissionState> {
    const response = await controls.requestPermission();
    setPermission(response);
    return response;
  }

  return { permission, requestPermission };
}
