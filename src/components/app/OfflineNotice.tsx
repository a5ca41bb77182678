import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function OfflineNotice({ message }: { message: string }): ReactElement {
  return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
}
