import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useEnquiryCounts } from '@/hooks/enquiries/useEnquiries';
import { spacing } from '@/theme';
import { appendCount } from '@/utils/enquiries/enquiryLabels';

const ROLES: Schema<'Role'>[] = ['operator', 'seeker'];

interface EnquiryRoleSwitchProps {
  value: Schema<'Role'>;
  onChange: (role: Schema<'Role'>) => void;
}

export function EnquiryRoleSwitch({ value, onChange }: EnquiryRoleSwitchProps): ReactElement {
  const { t } = useTranslation();
  const counts = useEnquiryCounts();

  /** The tab badge counts both lists, so the hidden one states its unread count. */
  function getLabel(role: Schema<'Role'>): string {
    const label = t(`enquiry.list.roles.${role}`);
    return role === value ? label : appendCount(label, counts?.[`${role}UnreadCount`]);
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={ROLES.map((role) => ({ value: role, label: getLabel(role) }))}
        value={value}
        onChange={onChange}
        accessibilityLabel={t('enquiry.list.role')}
        isFullWidth
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
