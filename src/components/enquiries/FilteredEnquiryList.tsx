import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { useToday } from '@/hooks/app/useAppFocus';
import type { EnquiryFilter } from '@/hooks/enquiries/useEnquiries';

import { EnquiryList } from './EnquiryList';
import { InboxSpaceFilter } from './InboxSpaceFilter';
import { StatusFilterChips } from './StatusFilterChips';

const DEFAULT_FILTERS: Record<Schema<'Role'>, EnquiryFilter> = {
  seeker: { role: 'seeker', status: 'all' },
  operator: { role: 'operator', status: 'all' },
};

interface FilteredEnquiryListProps {
  role: Schema<'Role'>;
  /** Content between the title and the status filter. */
  children?: ReactNode;
}

/** The title, filters and list of the Enquiries tab. Each role keeps its own filter. */
export function FilteredEnquiryList({ role, children }: FilteredEnquiryListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const filter = filters[role];

  function updateFilter(changes: Partial<EnquiryFilter>): void {
    setFilters({ ...filters, [role]: { ...filter, ...changes } });
  }

  const spaceFilter = role === 'operator' && (
    <InboxSpaceFilter spaceId={filter.spaceId} onChange={(spaceId) => updateFilter({ spaceId })} />
  );

  return (
    <>
      <LargeTitle title={t('enquiry.list.title')} trailing={spaceFilter} />
      {children}
      <StatusFilterChips key={role} filter={filter} onChange={(status) => updateFilter({ status })} />
      {/* A new filter returns the list to its top, and a new date renews its relative timestamps. */}
      <View key={JSON.stringify([filter, today])} style={styles.list}>
        <EnquiryList
          filter={filter}
          onClearFilter={() => updateFilter({ status: 'all', spaceId: undefined })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 2, overflow: 'hidden' },
});
