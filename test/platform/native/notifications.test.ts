import { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { createNotificationService } from '@/platform/native/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('./notifeeMock'));

const notifee = jest.requireMock('@notifee/react-native').default;
const notifications = createNotificationService();
const NOTIFICATION = { id: 'push-1', enquiryId: 'enquiry-1', title: 'Banyan Works', body: 'Available' };

function setPlatform(os: 'ios' | 'android', version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setAuthorizationStatus(statusName: keyof typeof AuthorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[statusName] });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('notification permission', () => {
  it.each([
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'DENIED', 'denied'],
    ['ios', 18, 'PROVISIONAL', 'granted'],
    ['android', 33, 'AUTHORIZED', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
  ] as const)(
    'on %s %s before any request, maps %s to %s',
    async (os, version, statusName, expectedState) => {
      setPlatform(os, version);
      setAuthorizationStatus(statusName);

      await expect(notifications.getPermission()).resolves.toBe(expectedState);
    },
  );

  it('is denied on Android 13 after a refused request', async () => {
    setPlatform('android', 33);
    setAuthorizationStatus('DENIED');

    await notifications.requestPermission();

    await expect(notifications.getPermission()).resolves.toBe('denied');
  });

  it("opens the app's notification settings on Android", async () => {
    setPlatform('android');

    await notifications.openSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings on iOS", async () => {
    setPlatform('ios');

    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notification display', () => {
  it('names the Android channel', async () => {
    await notifications.display(NOTIFICATION);

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'enquiries',
      name: 'Enquiries and replies',
    });
  });

  it('posts a notification that opens its enquiry', async () => {
    await notifications.display(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'push-1',
      title: 'Banyan Works',
      data: { enquiryId: 'enquiry-1' },
      android: { channelId: 'enquiries', smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    });
  });

  it.each([
    ['android', 'Desks &lt;b&gt; &amp; cabins'],
    ['ios', 'Desks <b> & cabins'],
  ] as const)('keeps markup as text on %s', async (os, expectedBody) => {
    setPlatform(os);

    await notifications.display({ ...NOTIFICATION, body: 'Desks <b> & cabins' });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });
});

describe('notification cancellation', () => {
  it('cancels only the notifications of the given enquiry', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
      { id: 'push-1', notification: { data: { enquiryId: 'enquiry-1' } } },
      { id: 'push-2', notification: { data: { enquiryId: 'enquiry-2' } } },
      { id: 'push-3', notification: { data: { enquiryId: 'enquiry-1' } } },
    ]);

    await notifications.cancelForEnquiry('enquiry-1');

    expect(notifee.cancelNotification.mock.calls).toEqual([['push-1'], ['push-3']]);
  });

  it('cancels every notification', async () => {
    await notifications.cancelAll();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});
