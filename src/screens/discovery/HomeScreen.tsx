import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <LargeTitle title={t('common.appName')} />
    </Screen>
  );
}
