import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useCompareToggle } from '@/hooks/compare/useCompareToggle';
import { MIN_COMPARE_COUNT, useCompareEntries } from '@/store/compare.store';

export function CompareActions({ space }: { space: Schema<'SpaceSummary'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompared, toggleCompared } = useCompareToggle(space);
  const spaceCount = useCompareEntries().length;

  return (
    <View>
      <Button
        label={t(isCompared ? 'compare.remove' : 'compare.add')}
        icon={isCompared ? 'remove-circle-outline' : 'git-compare-outline'}
        variant="outline"
        size="small"
        onPress={toggleCompared}
      />
      {spaceCount >= MIN_COMPARE_COUNT && (
        <Button
          label={t('compare.open', { spaceCount })}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Compare', undefined, { pop: true })}
        />
      )}
    </View>
  );
}
