import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpaceRow } from '@/components/spaces/SpaceRow';
import { useSavedSpaces } from '@/hooks/saved/useSavedSpaces';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { usePlan } from '@/store/search.store';
import { spacing } from '@/theme';

import { HomeSection } from './HomeSection';

const MAX_SPACE_COUNT = 2;

export function SavedSpacesSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();
  const { data: spaces = [] } = useSavedSpaces();
  const openSpace = useOpenSpace();

  if (spaces.length === 0) return null;
  return (
    <HomeSection
      title={t('discovery.home.saved')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('discovery.home.seeAllSaved'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Saved' }),
      }}
    >
      <View style={styles.rows}>
        {spaces.slice(0, MAX_SPACE_COUNT).map((space) => (
          <SpaceRow key={space.id} space={space} plan={plan} onPress={openSpace} />
        ))}
      </View>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
