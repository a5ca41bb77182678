import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

function renderSheet(error?: string) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <ConfirmationSheet
      isVisible
      title="Remove passkey?"
      message="You can add it again."
      confirmLabel="Remove"
      error={error}
      {...handlers}
    />,
    { wrapper: NavigationContainer },
  );
  return handlers;
}

describe('ConfirmationSheet', () => {
  it.each([
    ['onConfirm', 'Remove'],
    ['onClose', 'Cancel'],
  ] as const)('calls %s for "%s"', (handlerName, name) => {
    const handlers = renderSheet();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  });

  it('shows the error as an alert', () => {
    renderSheet('You’re offline');

    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline');
  });
});
