import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { findNearestCity } from '@/api/city.api';
import { getErrorMessage } from '@/api/errorMessage';
import type { Schema } from '@/api/types';
import { usePlatformServices, type LocationService, type PositionFailure } from '@/platform';

import { requestDevicePosition } from './useLocateDevice';

type LocateCityResult =
  { status: 'found'; city: Schema<'City'> } | { status: PositionFailure | 'noCityNearby' };

interface LocateCityCallbacks {
  onFound: (city: Schema<'City'>) => void;
  /** `reason` is in the user's words. */
  onFailure: (reason: string) => void;
}

async function findDeviceCity(location: LocationService): Promise<LocateCityResult> {
  const result = await requestDevicePosition(location);
  if (result.status !== 'located') return result;

  const city = await findNearestCity(result.position);
  return city ? { status: 'found', city } : { status: 'noCityNearby' };
}

export function useLocateCity({ onFound, onFailure }: LocateCityCallbacks): {
  locateCity: () => void;
  isLocating: boolean;
} {
  const { t } = useTranslation();
  const { location } = usePlatformServices();
  const { mutate, isPending } = useMutation({ mutationFn: findDeviceCity });

  function handleResult(result: LocateCityResult): void {
    if (result.status === 'found') onFound(result.city);
    else onFailure(t(`discovery.locationFailures.${result.status}`));
  }

  // Callbacks passed to `mutate` stop at unmount, so a late result cannot replace a manually chosen city.
  function locateCity(): void {
    mutate(location, { onSuccess: handleResult, onError: (error) => onFailure(getErrorMessage(error)) });
  }

  return { locateCity, isLocating: isPending };
}
