import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { showToast, type ToastContent } from '@/store/toast.store';

function renderToast(toast: ToastContent) {
  showToast(toast);
  render(<ToastHost />);
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ToastHost', () => {
  it('announces the message to screen readers', () => {
    renderToast({ message: 'Compare holds up to 4' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Compare holds up to 4');
  });

  it('hides a message after 4 seconds', () => {
    renderToast({ message: 'Saved' });

    advanceTime(4000);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  it('keeps a toast with an action beyond 4 seconds', () => {
    renderToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } });

    advanceTime(6000);

    expect(screen.getByText('Removed')).toBeOnTheScreen();
  });

  it('restarts the timeout for a replacement toast', () => {
    renderToast({ message: 'First' });
    advanceTime(3000);

    act(() => showToast({ message: 'Second' }));
    advanceTime(3000);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('calls the action on press', () => {
    const onPress = jest.fn();
    renderToast({ message: 'Removed', action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('hides the toast after its action', () => {
    renderToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
  });
});
