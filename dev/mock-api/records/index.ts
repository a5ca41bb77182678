import { createAssistantRecords, type AssistantRecords } from './assistant';
import { createAuthRecords, type AuthRecords } from './auth';
import { createDiscoveryRecords, type DiscoveryRecords } from './discovery';
import { createEnquiriesRecords, type EnquiriesRecords } from './enquiries';
import { createNotificationsRecords, type NotificationsRecords } from './notifications';
import { createSpacesRecords, type SpacesRecords } from './spaces';

export type MockRecords = AssistantRecords &
  AuthRecords &
  DiscoveryRecords &
  EnquiriesRecords &
  NotificationsRecords &
  SpacesRecords;

export function createRecords(): MockRecords {
  return {
    ...createAssistantRecords(),
    ...createAuthRecords(),
    ...createDiscoveryRecords(),
    ...createEnquiriesRecords(),
    ...createNotificationsRecords(),
    ...createSpacesRecords(),
  };
}
