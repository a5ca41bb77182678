import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schema } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useStartEnquiry } from '@/hooks/enquiries/useStartEnquiry';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { colors, spacing } from '@/theme';
import { calculateCompareWidths } from '@/utils/compare/compareWidths';

import { CompareColumnHeader } from './CompareColumnHeader';
import { CompareRow, type CompareLayout } from './CompareRow';
import { buildCompareRows } from './compareRows';

export function CompareTable({ spaces }: { spaces: Schema<'SpaceSummary'>[] }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isOffline = useIsOffline();
  const startEnquiry = useStartEnquiry();
  const [scrollX] = useState(() => new Animated.Value(0));

  const { labelWidth, columnWidth } = calculateCompareWidths(spaces.length, width, fontScale);
  const layout: CompareLayout = { spaces, labelWidth, columnWidth, scrollX };

  return (
    <Animated.ScrollView
      horizontal
      testID="compare-table"
      bounces={false}
      snapToInterval={columnWidth}
      decelerationRate="fast"
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
    >
      <View style={{ width: labelWidth + columnWidth * spaces.length }}>
        <CompareRow
          layout={layout}
          background="background"
          renderCell={(space) => <CompareColumnHeader space={space} />}
        />
        <ScrollView tabIndex={0} showsVerticalScrollIndicator={false} style={styles.rows}>
          {buildCompareRows(spaces).map((row, index) => (
            <CompareRow
              key={row.label}
              layout={layout}
              background={index % 2 === 0 ? 'surface' : 'background'}
              {...row}
            />
          ))}
        </ScrollView>
        <BottomBar style={styles.footer}>
          <CompareRow
            layout={layout}
            background="surface"
            renderCell={(space) => (
              <Button
                label={t('space.enquire')}
                accessibilityLabel={t('compare.enquire', { spaceName: space.name })}
                size="small"
                isDisabled={isOffline || space.status === 'paused'}
                onPress={() => startEnquiry(space, space.matchedOption?.planOptionId)}
              />
            )}
          />
        </BottomBar>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: 0, paddingTop: spacing.xs },
});
