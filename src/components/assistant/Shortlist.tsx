import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useOpenResults } from '@/hooks/search/useOpenResults';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { MAX_COMPARE_COUNT, MIN_COMPARE_COUNT, replaceCompareSet } from '@/store/compare.store';
import { selectPlan, updateFilters } from '@/store/search.store';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme';
import { convertToSearchSnapshot } from '@/utils/search/assistantCriteria';

import { ShortlistCard } from './ShortlistCard';

export function Shortlist({ turn }: { turn: Schema<'AssistantTurn'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSpace = useOpenSpace();
  const openResults = useOpenResults();
  const { results, parsedCriteria } = turn;
  const { plan, teamSize, budgetMinInr, budgetMaxInr } = parsedCriteria;

  /** Detail and Compare take their prices from the search store, and must agree with the cards. */
  function applyPriceContext(): boolean {
    return selectPlan(plan) && updateFilters({ teamSize, budgetMinInr, budgetMaxInr });
  }

  function openDetail(space: Schema<'SpaceSummary'>): void {
    if (applyPriceContext()) openSpace(space, { plan, teamSize, budgetMinInr });
  }

  function compareResults(): void {
    if (!applyPriceContext()) return;

    replaceCompareSet(results.map(({ space }) => space));
    navigation.navigate('Compare');
    if (results.length > MAX_COMPARE_COUNT) {
      showToast({ message: t('assistant.compareTruncated', { spaceCount: MAX_COMPARE_COUNT }) });
    }
  }

  return (
    <>
      {results.map((result) => (
        <ShortlistCard key={result.spaceId} result={result} plan={plan} onPress={openDetail} />
      ))}
      <View style={styles.actions}>
        {results.length >= MIN_COMPARE_COUNT && (
          <Button
            variant="outline"
            size="small"
            label={t('assistant.compareAll')}
            onPress={compareResults}
            style={styles.action}
          />
        )}
        <Button
          variant="outline"
          size="small"
          label={t('assistant.seeInResults')}
          onPress={() => openResults(convertToSearchSnapshot(turn))}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
