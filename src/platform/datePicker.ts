/** Every date is a calendar date in the form YYYY-MM-DD, with no time zone. */
export interface DatePickerProps {
  isVisible: boolean;
  /** Heads the sheet on iOS. The Android dialog has the system's own text. */
  title: string;
  /** Labels the sheet's button on iOS. */
  confirmLabel: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  /** Called with the confirmed date, before `onClose`. */
  onConfirm: (date: string) => void;
  /** Called whenever the picker closes, confirmed or not. */
  onClose: () => void;
}
