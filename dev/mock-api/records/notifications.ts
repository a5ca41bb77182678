export type NotificationsRecords = object;

export function createNotificationsRecords(): NotificationsRecords {
  return {};
}
