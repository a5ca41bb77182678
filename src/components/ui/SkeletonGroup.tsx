import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Presents a layout of Skeleton blocks to screen readers as one progress indicator. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();

  return <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} {...viewProps} />;
}
