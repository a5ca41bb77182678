import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from './Typography';

interface CharacterCounterProps {
  length: number;
  limit: number;
}

export function CharacterCounter({ length, limit }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Typography variant="caption" color={length > limit ? 'danger' : 'textSecondary'} align="right">
      {t('common.characterCount', { length, limit })}
    </Typography>
  );
}
