import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { NotificationTrayListener } from '@/listeners/NotificationTrayListener';
import { navigationRef } from '@/navigation/navigationRef';

import { buildPush } from '../../dev/mock-api/records/notifications';
import { createFakeServices } from '../support/fakes';
import { openThread, renderListener } from '../support/renderListener';

const TABS_ROUTE = { name: 'Tabs' };
const THREAD_ROUTE = { name: 'EnquiryThread', params: { enquiryId: 'enquiry-1' } };

describe('a tap', () => {
  it('opens the thread', async () => {
    const { notifications } = await renderListener(<NotificationTrayListener />);

    act(() => notifications.tapNotification('enquiry-1'));

    expect(navigationRef.getRootState()).toMatchObject({ routes: [TABS_ROUTE, THREAD_ROUTE] });
  });

  it('opens the thread from a cold start', async () => {
    const services = createFakeServices();
    services.notifications.tapNotification('enquiry-1');

    await renderListener(<NotificationTrayListener />, services);

    expect(navigationRef.getRootState()).toMatchObject({ routes: [TABS_ROUTE, THREAD_ROUTE] });
  });

  it('does not open the current thread a second time', async () => {
    const { notifications } = await renderListener(<NotificationTrayListener />);
    openThread('enquiry-1');

    act(() => notifications.tapNotification('enquiry-1'));

    expect(navigationRef.getRootState()).toMatchObject({ routes: [TABS_ROUTE, THREAD_ROUTE] });
  });

  it('keeps another open thread in the stack', async () => {
    const { notifications } = await renderListener(<NotificationTrayListener />);
    openThread('enquiry-2');

    act(() => notifications.tapNotification('enquiry-1'));

    expect(navigationRef.getRootState()).toMatchObject({
      routes: [TABS_ROUTE, { params: { enquiryId: 'enquiry-2' } }, THREAD_ROUTE],
    });
  });
});

it("clears only the opened thread's notifications", async () => {
  const { notifications } = await renderListener(<NotificationTrayListener />);
  notifications.displayed = [buildPush({ enquiryId: 'enquiry-1' }), buildPush({ enquiryId: 'enquiry-2' })];

  openThread('enquiry-1');

  expect(notifications.displayed).toMatchObject([{ enquiryId: 'enquiry-2' }]);
});

it("clears the open thread's notifications on a return to the foreground", async () => {
  const { notifications } = await renderListener(<NotificationTrayListener />);
  openThread('enquiry-1');
  focusManager.setFocused(false);
  notifications.displayed = [buildPush({ enquiryId: 'enquiry-1' })];

  focusManager.setFocused(true);

  expect(notifications.displayed).toEqual([]);
});
