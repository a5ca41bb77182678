import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { navigationRef } from '@/navigation/navigationRef';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { renderScreen } from '../../support/renderApp';

function renderSheet({ isVisible = true } = {}) {
  const onClose = jest.fn();
  render(
    <BottomSheet isVisible={isVisible} title="Sort by" onClose={onClose}>
      <Text>Content</Text>
    </BottomSheet>,
    { wrapper: NavigationContainer },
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

  it('dismisses the keyboard when it opens', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('closes when another screen opens', async () => {
    await renderScreen('Profile', { user: buildUser() });
    await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    const backdrop = screen.getByTestId('sheet-backdrop');

    await act(async () => navigationRef.navigate('SignIn'));

    expect(backdrop).not.toBeOnTheScreen();
  });

  it('stays open after a drag below both thresholds', async () => {
    const { onClose } = renderSheet();

    await dragSheet({ translationY: 30, velocityY: 100 });

    expect(onClose).not.toHaveBeenCalled();
  });
});
