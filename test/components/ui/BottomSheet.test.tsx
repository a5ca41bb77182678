import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from '@/components/ui/BottomSheet';

function renderSheet({ isVisible = true } = {}) {
  const onClose = jest.fn();
  render(
    <BottomSheet isVisible={isVisible} title="Sort by" onClose={onClose}>
      <Text>Content</Text>
    </BottomSheet>,
  );
  return { onClose };
}

async function dragSheet(dragEvent: { translationY: number; velocityY: number }) {
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [dragEvent]));
}

describe('BottomSheet', () => {
  it('renders no content while isVisible is false', () => {
    renderSheet({ isVisible: false });

    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });

  it.each([
    ['the dismiss button', () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }))],
    ['the backdrop', () => fireEvent.press(screen.getByTestId('sheet-backdrop'))],
    ['the Android back button', () => fireEvent(screen.getByText('Content'), 'requestClose')],
  ])('calls onClose for %s', (_controlName, pressControl) => {
    const { onClose } = renderSheet();

    pressControl();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    { translationY: 150, velocityY: 0 },
    { translationY: 30, velocityY: 1500 },
  ])('calls onClose after a drag of %j', async (dragEvent) => {
    const { onClose } = renderSheet();

    await dragSheet(dragEvent);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open after a drag below both thresholds', async () => {
    const { onClose } = renderSheet();

    await dragSheet({ translationY: 30, velocityY: 100 });

    expect(onClose).not.toHaveBeenCalled();
  });
});
