import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SpaceRow } from '@/components/spaces/SpaceRow';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { spacing } from '@/theme';

interface PinCardsProps {
  spaces: Schema<'SpaceSummary'>[];
  plan: Schema<'Plan'>;
}

export function PinCards({ spaces, plan }: PinCardsProps): ReactElement {
  const cardWidth = useWindowDimensions().width - 2 * spacing.screen;
  const openSpace = useOpenSpace();

  return (
    <FlatList
      horizontal
      data={spaces}
      renderItem={({ item }) => (
        <View style={{ width: cardWidth }}>
          <SpaceRow space={item} plan={plan} showsDistance onPress={openSpace} />
        </View>
      )}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
