import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { DaySeparator } from '@/components/thread/DaySeparator';

import { renderWithProviders } from '../../support/renderWithProviders';

afterEach(() => jest.useRealTimers());

it('changes Today to Yesterday when the app returns to the foreground on the next day', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z'), advanceTimers: true });
  await renderWithProviders(<DaySeparator date="2027-01-08" />);
  await screen.findByText('Today');
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-01-09T04:00:00Z'));

  act(() => focusManager.setFocused(true));

  expect(screen.getByText('Yesterday')).toBeVisible();
});
