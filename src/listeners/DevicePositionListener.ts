import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatformServices } from '@/platform';
import { setDevicePosition } from '@/store/search.store';

/** Reads the position, without a permission prompt, at start and on each return to the foreground. */
export function DevicePositionListener(): null {
  const { location } = usePlatformServices();

  useEffect(() => {
    function refreshPosition(): void {
      void location.getPositionIfGranted().then(setDevicePosition);
    }

    refreshPosition();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) refreshPosition();
    });
  }, [location]);

  return null;
}
