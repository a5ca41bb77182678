import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useLocateDevice } from '@/hooks/cities/useLocateDevice';
import type { Coordinates } from '@/platform';

interface MyLocationButtonProps {
  onLocated: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export function MyLocationButton({ onLocated, style }: MyLocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { locateDevice, isLocating } = useLocateDevice(onLocated);

  return (
    <IconButton
      icon="locate"
      variant="floating"
      color="primary"
      accessibilityLabel={t('discovery.map.showMyLocation')}
      isDisabled={isLocating}
      onPress={locateDevice}
      style={style}
    />
  );
}
