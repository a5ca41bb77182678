import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { usePlatformServices, type Coordinates, type PositionResult } from '@/platform';
import { setDevicePosition } from '@/store/search.store';
import { showToast } from '@/store/toast.store';

interface MyLocationButtonProps {
  onLocated: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export function MyLocationButton({ onLocated, style }: MyLocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = usePlatformServices();

  function handleResult(result: PositionResult): void {
    if (result.status !== 'located') {
      showToast({ message: t(`discovery.locationFailures.${result.status}`) });
      return;
    }
    setDevicePosition(result.position);
    onLocated(result.position);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess: handleResult,
  });

  return (
    <IconButton
      icon="locate"
      variant="floating"
      color="primary"
      accessibilityLabel={t('discovery.map.showMyLocation')}
      isDisabled={isPending}
      onPress={mutate}
      style={style}
    />
  );
}
