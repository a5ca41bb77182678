import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewList } from '@/components/reviews/ReviewList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSpace } from '@/hooks/spaces/useSpace';
import type { RootScreenProps } from '@/navigation/routes';

export function ReviewsScreen({ route, navigation }: RootScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const { data: space } = useSpace(route.params.spaceId);

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} subtitle={space?.name} onBack={navigation.goBack} />
      <ReviewList spaceId={route.params.spaceId} />
    </Screen>
  );
}
