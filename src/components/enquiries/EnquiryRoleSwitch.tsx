import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/theme';

const ROLES: Schema<'Role'>[] = ['operator', 'seeker'];

interface EnquiryRoleSwitchProps {
  value: Schema<'Role'>;
  onChange: (role: Schema<'Role'>) => void;
}

export function EnquiryRoleSwitch({ value, onChange }: EnquiryRoleSwitchProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <SegmentedControl
        options={ROLES.map((role) => ({ value: role, label: t(`enquiry.list.roles.${role}`) }))}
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
