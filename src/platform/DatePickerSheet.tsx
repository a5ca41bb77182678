import { useState, type ComponentType, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

import type { DatePickerProps } from './datePicker';

export interface CalendarProps extends Pick<
  DatePickerProps,
  'title' | 'value' | 'minimumDate' | 'maximumDate'
> {
  onChange: (date: string) => void;
}

interface DatePickerSheetProps extends DatePickerProps {
  Calendar: ComponentType<CalendarProps>;
}

/** Holds the calendar's selection until it is confirmed, because changing the month also reports a date. */
export function DatePickerSheet({
  Calendar,
  isVisible,
  confirmLabel,
  value,
  onConfirm,
  onClose,
  ...calendarProps
}: DatePickerSheetProps): ReactElement {
  const [pendingDate, setPendingDate] = useState<string | null>(null);
  const selectedDate = pendingDate ?? value;

  function closeSheet(): void {
    setPendingDate(null);
    onClose();
  }

  function confirmDate(): void {
    onConfirm(selectedDate);
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={calendarProps.title}
      footer={<Button label={confirmLabel} onPress={confirmDate} />}
      onClose={closeSheet}
    >
      <Calendar {...calendarProps} value={selectedDate} onChange={setPendingDate} />
    </BottomSheet>
  );
}
