import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      label={label}
      variant="tinted"
      trailingIcon="close"
      accessibilityLabel={t('common.remove', { label })}
      onPress={onRemove}
    />
  );
}
