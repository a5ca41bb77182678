import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<Schema<'EnquiryStatus'> | 'overdue', Tone> = {
  sent: 'warning',
  replied: 'success',
  closed: 'neutral',
  expired: 'danger',
  overdue: 'danger',
};

export function EnquiryStatusBadge({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const status = enquiry.viewerRole === 'operator' && enquiry.isOverdue ? 'overdue' : enquiry.status;

  return <Badge label={t(`enquiry.status.${status}`)} tone={STATUS_TONES[status]} hasDot />;
}
