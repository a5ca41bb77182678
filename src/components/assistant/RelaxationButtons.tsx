import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { formatSpaceCount } from '@/utils/spaces/spaceLabels';
import { joinLabels } from '@/utils/text';

import type { TurnProps } from './assistantProps';

export function RelaxationButtons({ turn, canAsk, onAsk }: TurnProps): ReactElement[] {
  const { t } = useTranslation();

  return turn.relaxations.map(({ filter, spaceCount }, index) => {
    const text =
      filter === 'localities'
        ? t('discovery.empty.searchCity', { city: turn.cityName })
        : t(`discovery.empty.relaxations.${filter}`);
    return (
      <Button
        key={filter}
        variant={index === 0 ? 'primary' : 'outline'}
        size="small"
        label={joinLabels([text, formatSpaceCount(spaceCount)])}
        isDisabled={!canAsk}
        onPress={() => onAsk({ inputMode: 'text', text, relaxedFilter: filter, previousTurnId: turn.id })}
      />
    );
  });
}
