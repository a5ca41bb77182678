import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssistantBar } from '@/components/assistant/AssistantBar';
import { SearchPlanToggle } from '@/components/spaces/SearchPlanToggle';
import { Chip } from '@/components/ui/Chip';
import { Typography } from '@/components/ui/Typography';
import { useSelectedCity } from '@/store/search.store';
import { colors, radii, spacing } from '@/theme';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useSelectedCity();

  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <Chip
          variant="onPrimary"
          size="large"
          icon="location"
          iconColor="accent"
          trailingIcon="chevron-down"
          label={city.name}
          accessibilityLabel={t('discovery.home.cityChip', { city: city.name })}
          onPress={() => navigation.navigate('CityList')}
          style={styles.cityChip}
        />
        <SearchPlanToggle variant="onPrimary" />
      </View>
      <Typography variant="title" color="textOnPrimary" role="heading">
        {t('discovery.home.title')}
      </Typography>
      <AssistantBar />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  cityChip: { flexShrink: 1, gap: spacing.xs, paddingHorizontal: 10 },
});
