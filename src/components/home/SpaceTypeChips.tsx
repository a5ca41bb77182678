import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE_TYPE_ICONS, SPACE_TYPES } from '@/components/spaces/spaceAttributes';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useBrowseSpaces } from '@/hooks/search/useBrowseSpaces';
import { getSpaceTypeLabel } from '@/utils/spaces/spaceLabels';

export function SpaceTypeChips(): ReactElement {
  const { t } = useTranslation();
  const browseSpaces = useBrowseSpaces();

  return (
    <ChipRow>
      <Chip
        variant="primary"
        icon="grid-outline"
        label={t('discovery.home.allSpaces')}
        onPress={() => browseSpaces({})}
      />
      {SPACE_TYPES.map((type) => (
        <Chip
          key={type}
          icon={SPACE_TYPE_ICONS[type]}
          iconColor="primary"
          label={getSpaceTypeLabel(type)}
          onPress={() => browseSpaces({ types: [type] })}
        />
      ))}
    </ChipRow>
  );
}
