import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useLocalities } from '@/hooks/cities/useCities';
import { useBrowseSpaces } from '@/hooks/search/useBrowseSpaces';
import { useSelectedCity } from '@/store/search.store';
import { spacing } from '@/theme';
import { formatSpaceCount } from '@/utils/spaces/spaceLabels';

import { HomeSection } from './HomeSection';

const MAX_LOCALITY_COUNT = 6;

export function PopularLocalitiesSection(): ReactElement | null {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const { data: localities = [] } = useLocalities(city.id);
  const browseSpaces = useBrowseSpaces();

  if (localities.length === 0) return null;
  return (
    <HomeSection title={t('discovery.home.popularLocalities')}>
      <View style={styles.list}>
        <ListSection>
          {localities.slice(0, MAX_LOCALITY_COUNT).map(({ name, spaceCount }) => (
            <ListRow
              key={name}
              icon="location-outline"
              label={name}
              value={formatSpaceCount(spaceCount)}
              onPress={() => browseSpaces({ localities: [name] })}
            />
          ))}
        </ListSection>
      </View>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
});
