import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useEnquiryCounts, type EnquiryFilter, type StatusFilter } from '@/hooks/useEnquiries';

const STATUS_FILTERS: Record<Schema<'Role'>, StatusFilter[]> = {
  seeker: ['all', 'sent', 'replied', 'closed', 'expired'],
  operator: ['all', 'needsReply', 'sent', 'replied', 'closed', 'expired'],
};

interface StatusFilterChipsProps {
  filter: EnquiryFilter;
  onChange: (status: StatusFilter) => void;
}

export function StatusFilterChips({ filter, onChange }: StatusFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const needsReplyCount = useEnquiryCounts(filter.spaceId)?.needsReplyCount ?? 0;

  function getLabel(status: StatusFilter): string {
    if (status === 'all') return t('enquiry.list.all');
    if (status !== 'needsReply') return t(`enquiry.status.${status}`);
    if (needsReplyCount === 0) return t('enquiry.list.needsReply');
    return t('enquiry.list.needsReplyWithCount', { count: needsReplyCount });
  }

  return (
    <ChipRow>
      {STATUS_FILTERS[filter.role].map((status) => (
        <Chip
          key={status}
          label={getLabel(status)}
          selectionRole="radio"
          isSelected={status === filter.status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
