import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n';
import { AndroidDatePicker } from '@/platform/native/AndroidDatePicker';
import { IosDatePicker } from '@/platform/native/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const dialog = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;

const props = {
  isVisible: true,
  title: 'Start date',
  confirmLabel: 'Done',
  value: '2027-02-01',
  minimumDate: '2027-01-09',
  maximumDate: '2028-01-09',
  onConfirm: jest.fn(),
  onClose: jest.fn(),
};

function getDialogOptions() {
  return dialog.open.mock.lastCall[0];
}

function selectCalendarDate(date: Date) {
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  it('opens no dialog while hidden', () => {
    render(<AndroidDatePicker {...props} isVisible={false} />);

    expect(dialog.open).not.toHaveBeenCalled();
  });

  it("opens the dialog with dates in the device's time zone", () => {
    render(<AndroidDatePicker {...props} />);

    expect(getDialogOptions()).toMatchObject({
      value: new Date(2027, 1, 1),
      minimumDate: new Date(2027, 0, 9),
      maximumDate: new Date(2028, 0, 9, 23, 59, 59, 999),
    });
  });

  it.each([0, 23])('confirms the local date of a selection at hour %s', (hour) => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange({}, new Date(2027, 2, 15, hour));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-15');
  });

  it.each(['onValueChange', 'onDismiss'])('closes after %s', (callbackName) => {
    render(<AndroidDatePicker {...props} />);

    getDialogOptions()[callbackName]({}, new Date(2027, 2, 15));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  it('confirms the selected date', () => {
    render(<IosDatePicker {...props} />, { wrapper: NavigationContainer });
    selectCalendarDate(new Date(2027, 2, 15));

    pressButton('Done');

    expect(props.onConfirm.mock.calls).toEqual([['2027-03-15']]);
  });

  it('confirms the minimum date when the value precedes it', () => {
    render(<IosDatePicker {...props} value="2027-01-01" />, { wrapper: NavigationContainer });

    pressButton('Done');

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-09');
  });

  it('discards the selection when the sheet is closed', () => {
    render(<IosDatePicker {...props} />, { wrapper: NavigationContainer });
    selectCalendarDate(new Date(2027, 2, 15));

    pressButton('Dismiss');

    expect(screen.getByTestId('date-picker')).toHaveProp('value', new Date(2027, 1, 1));
  });
});
