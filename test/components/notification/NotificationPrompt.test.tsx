import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { NotificationPrompt } from '@/components/notification/NotificationPrompt';
import type { PermissionState } from '@/platform';

import { createFakeServices } from '../../support/fakes';
import { renderWithProviders } from '../../support/renderWithProviders';

const PROMPT_TEXT = 'Get a notification when they reply';

async function renderPrompt(permission: PermissionState) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  renderWithProviders(<NotificationPrompt />, services);
  await act(services.notifications.getPermission);
  return services.notifications;
}

function pressTurnOn() {
  return userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
}

it('renders nothing when the permission is granted', async () => {
  await renderPrompt('granted');

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

it('disappears once the system prompt is accepted', async () => {
  await renderPrompt('undetermined');

  await pressTurnOn();

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

it('stays when the system prompt is declined', async () => {
  const notifications = await renderPrompt('undetermined');
  notifications.promptResponse = 'denied';

  await pressTurnOn();

  expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
});

it('opens the system settings when the permission is denied', async () => {
  const notifications = await renderPrompt('denied');

  await pressTurnOn();

  expect(notifications.openSettingsCount).toBe(1);
});

it('disappears on returning from the system settings with the permission', async () => {
  const notifications = await renderPrompt('denied');
  await act(async () => focusManager.setFocused(false));
  notifications.permission = 'granted';

  await act(async () => focusManager.setFocused(true));

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});
