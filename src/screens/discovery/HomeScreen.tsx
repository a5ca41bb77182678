import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { HomeHeader } from '@/components/home/HomeHeader';
import { PopularLocalitiesSection } from '@/components/home/PopularLocalitiesSection';
import { RecentViewsSection } from '@/components/home/RecentViewsSection';
import { SavedSpacesSection } from '@/components/home/SavedSpacesSection';
import { SpaceTypeChips } from '@/components/home/SpaceTypeChips';
import { TopRatedSection } from '@/components/home/TopRatedSection';
import { PasskeyOffer } from '@/components/profile/PasskeyOffer';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { refetchActiveQueries } from '@/query/queryClient';
import { colors, spacing } from '@/theme';

export function HomeScreen(): ReactElement {
  const refreshProps = usePullToRefresh(refetchActiveQueries);

  return (
    <Screen topColor="primary">
      <View style={styles.overscrollFill} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textOnPrimary} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <HomeHeader />
        <SpaceTypeChips />
        <PasskeyOffer style={styles.passkeyOffer} />
        <RecentViewsSection />
        <SavedSpacesSection />
        <TopRatedSection onRetry={refetchActiveQueries} />
        <PopularLocalitiesSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Continues the header's colour into the gap that a pull opens above it on iOS.
  overscrollFill: { position: 'absolute', width: '100%', height: '50%', backgroundColor: colors.primary },
  passkeyOffer: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
  content: { flexGrow: 1, paddingBottom: spacing.xl, backgroundColor: colors.background },
});
