import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

describe('Button', () => {
  it('calls onPress without the press event', () => {
    const onPress = jest.fn();
    render(<Button label="Send enquiry" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Send enquiry' }), { nativeEvent: {} });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %j', async (stateProps) => {
    const onPress = jest.fn();
    render(<Button label="Send enquiry" onPress={onPress} {...stateProps} />);

    await userEvent.press(screen.getByRole('button', { name: 'Send enquiry' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the busy state to screen readers', () => {
    render(<Button label="Send enquiry" onPress={jest.fn()} isBusy />);

    expect(screen.getByRole('button', { name: 'Send enquiry' })).toBeBusy();
  });
});
