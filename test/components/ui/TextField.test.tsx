import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';

describe('TextField', () => {
  it('shows the error as an alert', () => {
    render(<TextField label="Name" value="" error="Enter your name" />);

    expect(screen.getByRole('alert', { name: /Enter your name/ })).toBeOnTheScreen();
  });

  it('counts characters against characterLimit', () => {
    render(<TextField label="Message" value="Hello" characterLimit={1000} />);

    expect(screen.getByText('5 / 1,000')).toBeOnTheScreen();
  });

  it('accepts text beyond characterLimit', async () => {
    const onChangeText = jest.fn();
    render(<TextField label="Message" value="Hello" characterLimit={5} onChangeText={onChangeText} />);

    await userEvent.type(screen.getByLabelText('Message'), '!');

    expect(onChangeText).toHaveBeenCalledWith('Hello!');
  });

  it.each([
    ['focus', 'onFocus'],
    ['blur', 'onBlur'],
  ])('forwards the %s event to %s', (eventName, propName) => {
    const handler = jest.fn();
    render(<TextField label="Name" value="" {...{ [propName]: handler }} />);

    fireEvent(screen.getByLabelText('Name'), eventName);

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
