import { navigationRef } from './navigationRef';

/** Returns the id of the enquiry whose thread is the current screen. */
export function getCurrentThreadEnquiryId(): string | null {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'EnquiryThread' ? route.params.enquiryId : null;
}
