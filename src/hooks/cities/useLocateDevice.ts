import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatformServices, type Coordinates, type LocationService, type PositionResult } from '@/platform';
import { setDevicePosition } from '@/store/search.store';
import { showToast } from '@/store/toast.store';

interface DeviceLocator {
  locateDevice: () => void;
  isLocating: boolean;
}

/** Also stores the position, from which the server measures distances. */
export async function requestDevicePosition(location: LocationService): Promise<PositionResult> {
  const result = await location.requestPosition();
  if (result.status === 'located') setDevicePosition(result.position);
  return result;
}

export function useLocateDevice(onLocated: (position: Coordinates) => void): DeviceLocator {
  const { t } = useTranslation();
  const { location } = usePlatformServices();

  function handleResult(result: PositionResult): void {
    if (result.status === 'located') onLocated(result.position);
    else showToast({ message: t(`discovery.locationFailures.${result.status}`) });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => requestDevicePosition(location),
    onSuccess: handleResult,
  });

  return { locateDevice: mutate, isLocating: isPending };
}
