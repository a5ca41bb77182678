import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Comparison } from '@/components/compare/Comparison';
import { SearchPlanToggle } from '@/components/spaces/SearchPlanToggle';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { MAX_COMPARE_COUNT, MIN_COMPARE_COUNT, useCompareEntries } from '@/store/compare.store';
import { useTeamSize } from '@/store/search.store';
import { formatSpaceCountForTeam } from '@/utils/spaces/spaceLabels';

export function CompareScreen({ navigation }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const teamSize = useTeamSize();
  const spaceCount = useCompareEntries().length;

  if (spaceCount < MIN_COMPARE_COUNT) {
    return (
      <Screen>
        <ScreenHeader title={t('compare.title')} onBack={navigation.goBack} />
        <EmptyState
          icon="git-compare"
          badgeIcon="add"
          title={t('compare.tooFew.title')}
          message={t('compare.tooFew.message', { maxCount: MAX_COMPARE_COUNT })}
          primaryAction={{ label: t('compare.tooFew.action'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('compare.title')}
        subtitle={formatSpaceCountForTeam(spaceCount, teamSize)}
        onBack={navigation.goBack}
        trailing={<SearchPlanToggle />}
      />
      <Comparison />
    </Screen>
  );
}
