import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { serializeCalendarDate } from '@/utils/date';

import type { DatePickerProps } from '../datePicker';
import { parsePickerDates } from './pickerDates';

/** Uses the imperative API, because the library's component resets its dialog when a callback changes. */
export function AndroidDatePicker({ isVisible, onConfirm, onClose, ...dates }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...parsePickerDates(dates),
      mode: 'date',
      onValueChange: (_event, date) => {
        onConfirm(serializeCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    if (!isVisible) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [isVisible]);

  return null;
}
