import { useField, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Stepper } from '@/components/ui/Stepper';
import type { EnquiryFormApi } from '@/hooks/enquiries/useEnquiryForm';
import { MAX_DURATIONS } from '@/utils/enquiries/enquirySchema';
import { MAX_TEAM_SIZE, MIN_TEAM_SIZE } from '@/utils/search/searchFilters';

export function QuantityFields({ form }: { form: EnquiryFormApi }): ReactElement {
  const { t } = useTranslation();
  const plan = useStore(form.store, (state) => state.values.plan);
  const teamSizeField = useField({ form, name: 'teamSize' });
  const durationField = useField({ form, name: 'duration' });

  return (
    <Card variant="outlined" style={styles.card}>
      <Stepper
        label={t('enquiry.form.teamSize')}
        value={teamSizeField.state.value}
        onChange={teamSizeField.handleChange}
        min={MIN_TEAM_SIZE}
        max={MAX_TEAM_SIZE}
        error={teamSizeField.state.meta.errors[0]?.message}
      />
      <Divider />
      <Stepper
        label={t(`enquiry.form.duration.${plan}`)}
        value={durationField.state.value}
        onChange={durationField.handleChange}
        min={1}
        max={MAX_DURATIONS[plan]}
        error={durationField.state.meta.errors[0]?.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14 },
});
