import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { Notice, type NoticeProps } from '@/components/ui/Notice';

interface ErrorNoticeProps extends Pick<NoticeProps, 'action' | 'variant'> {
  error: Error | null;
}

export function ErrorNotice({ error, ...noticeProps }: ErrorNoticeProps): ReactElement | null {
  if (!error) return null;

  return <Notice tone="danger" message={getErrorMessage(error)} {...noticeProps} />;
}
