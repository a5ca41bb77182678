import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/platform';

/** Confirms any text as the date, also one outside the range, so that tests can reach form validation. */
export function FakeDatePicker({ isVisible, value, onConfirm, onClose }: DatePickerProps) {
  function confirmDate(date: string) {
    onConfirm(date);
    onClose();
  }

  return isVisible ? <TextInput testID="date-picker" value={value} onChangeText={confirmDate} /> : null;
}
