import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type NoticeProps } from '@/components/ui/Notice';

interface RetryNoticeProps extends Pick<NoticeProps, 'message' | 'style'> {
  onRetry: () => unknown;
}

/** For a failed section or page. ErrorState is for a whole screen. */
export function RetryNotice({ onRetry, ...noticeProps }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice tone="neutral" action={{ label: t('common.tryAgain'), onPress: onRetry }} {...noticeProps} />
  );
}
