import { navigationRef } from '@/navigation/navigationRef';

/** Returns the id of the enquiry whose thread is the current screen. */
export function getOpenEnquiryId(): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'EnquiryThread' ? route.params.enquiryId : null;
}
