import { EventType } from '@notifee/react-native';

import type { NotificationService } from '@/platform';
import { createNotificationService } from '@/platform/native/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('./notifeeMock'));

const notifee = jest.requireMock('@notifee/react-native').default;

function buildNotification(displayedAt = '2027-01-09T10:00:00.000Z') {
  return { id: 'push-1', data: { enquiryId: 'enquiry-1', displayedAt } };
}

function emitEvent(source: string, type: EventType, notification = buildNotification()) {
  return notifee[source].mock.lastCall[0]({ type, detail: { notification } });
}

async function recordTaps(notifications: NotificationService) {
  const enquiryIds: string[] = [];
  const unsubscribe = notifications.subscribeToTaps((enquiryId) => enquiryIds.push(enquiryId));
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return { enquiryIds, unsubscribe };
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

describe('notification taps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', async (source) => {
    const { enquiryIds } = await recordTaps(createNotificationService());

    await emitEvent(source, EventType.PRESS);

    expect(enquiryIds).toEqual(['enquiry-1']);
  });

  it('ignores a dismissal', async () => {
    const { enquiryIds } = await recordTaps(createNotificationService());

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(enquiryIds).toEqual([]);
  });

  it('delivers a tap that precedes the subscription', async () => {
    const notifications = createNotificationService();
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    const { enquiryIds } = await recordTaps(notifications);

    expect(enquiryIds).toEqual(['enquiry-1']);
  });

  it('delivers a second tap when the same id was displayed again', async () => {
    const { enquiryIds } = await recordTaps(createNotificationService());
    await emitEvent('onForegroundEvent', EventType.PRESS);

    await emitEvent('onForegroundEvent', EventType.PRESS, buildNotification('2027-01-09T11:00:00.000Z'));

    expect(enquiryIds).toEqual(['enquiry-1', 'enquiry-1']);
  });
});

describe('the tap that launched the app', () => {
  beforeEach(() => notifee.getInitialNotification.mockResolvedValue({ notification: buildNotification() }));

  it('is delivered on subscribing', async () => {
    const { enquiryIds } = await recordTaps(createNotificationService());

    expect(enquiryIds).toEqual(['enquiry-1']);
  });

  it('is delivered once when it also arrives as an event', async () => {
    const { enquiryIds } = await recordTaps(createNotificationService());

    await emitEvent('onForegroundEvent', EventType.PRESS);

    expect(enquiryIds).toEqual(['enquiry-1']);
  });

  it('is not delivered again to a later subscriber', async () => {
    const notifications = createNotificationService();
    const firstSubscription = await recordTaps(notifications);
    firstSubscription.unsubscribe();

    const { enquiryIds } = await recordTaps(notifications);

    expect(enquiryIds).toEqual([]);
  });
});
