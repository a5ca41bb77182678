import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { Composer } from '@/components/ui/Composer';

function renderComposer(props: Partial<ComponentProps<typeof Composer>>) {
  render(
    <Composer
      value=""
      placeholder="Write a message"
      characterLimit={10}
      onChangeText={jest.fn()}
      onSend={jest.fn()}
      {...props}
    />,
  );
}

describe('Composer', () => {
  it('sends the trimmed text', () => {
    const onSend = jest.fn();
    renderComposer({ value: ' Hello\n', onSend });

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onSend).toHaveBeenCalledWith('Hello');
  });

  it.each([{ value: '  ' }, { value: 'Hello there' }, { value: 'Hello', isSendDisabled: true }])(
    'disables Send with %j',
    (props) => {
      renderComposer(props);

      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    },
  );

  it('names characterLimit when the text exceeds it', () => {
    renderComposer({ value: 'Hello there' });

    expect(screen.getByText('Keep it to 10 characters. You have 11.')).toBeOnTheScreen();
  });

  it('shows emptyAction while the input is blank', () => {
    renderComposer({ emptyAction: <Text>Record</Text> });

    expect(screen.getByText('Record')).toBeOnTheScreen();
  });

  it('replaces emptyAction with Send once there is text', () => {
    renderComposer({ value: 'Hello', emptyAction: <Text>Record</Text> });

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});
