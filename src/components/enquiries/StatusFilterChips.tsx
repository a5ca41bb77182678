import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useEnquiryCounts, type EnquiryFilter, type StatusFilter } from '@/hooks/enquiries/useEnquiries';
import { appendCount } from '@/utils/enquiries/enquiryLabels';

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
  const counts = useEnquiryCounts(filter.spaceId);

  function getLabel(status: StatusFilter): string {
    if (status === 'all') return t('enquiry.list.all');
    if (status === 'needsReply') return appendCount(t('enquiry.list.needsReply'), counts?.needsReplyCount);
    return t(`enquiry.status.${status}`);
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
