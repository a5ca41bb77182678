import { useField } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import type { EnquiryFormApi } from '@/hooks/enquiries/useEnquiryForm';
import { usePlatformServices } from '@/platform';
import { formatCalendarDate } from '@/utils/date';
import { getStartDateRange } from '@/utils/enquiries/enquirySchema';

export function StartDateField({ form }: { form: EnquiryFormApi }): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformServices();
  const field = useField({ form, name: 'startDate' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function showPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <SelectField
        label={t('enquiry.form.startDate')}
        value={formatCalendarDate(field.state.value, 'full')}
        icon="calendar-outline"
        error={field.state.meta.errors[0]?.message}
        onPress={showPicker}
      />
      <DatePicker
        {...getStartDateRange()}
        isVisible={isPickerVisible}
        title={t('enquiry.form.startDate')}
        confirmLabel={t('common.done')}
        value={field.state.value}
        onConfirm={field.handleChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
