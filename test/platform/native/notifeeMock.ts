// The mock that notifee ships is an ES module that the Jest preset does not transform.

export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

export default {
  cancelAllNotifications: jest.fn(),
  cancelNotification: jest.fn(),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};
