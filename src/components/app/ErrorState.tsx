import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { isConnectionError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-offline' : 'construct'}
      badgeIcon="alert"
      title={title}
      message={getErrorMessage(error)}
      primaryAction={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
