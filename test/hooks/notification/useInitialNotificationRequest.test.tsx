import { act } from '@testing-library/react-native';

import { useInitialNotificationRequest } from '@/hooks/notification/useInitialNotificationRequest';

import { createFakeServices, type FakeServices } from '../../support/fakes';
import { renderWithProviders } from '../../support/renderWithProviders';

function Inbox() {
  useInitialNotificationRequest();
  return null;
}

async function renderInbox(services: FakeServices) {
  renderWithProviders(<Inbox />, services);
  await act(services.notifications.getPermission);
}

it('shows the system prompt on the first mount', async () => {
  const services = createFakeServices();

  await renderInbox(services);

  expect(services.notifications.promptCount).toBe(1);
});

it('does not repeat a prompt that was dismissed without an answer', async () => {
  const services = createFakeServices();
  services.notifications.promptResponse = 'undetermined';
  await renderInbox(services);

  await renderInbox(services);

  expect(services.notifications.promptCount).toBe(1);
});
