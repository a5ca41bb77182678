import { createPersistedStore } from './persistedStore';

interface PasskeyOfferState {
  /** The user who last signed in with a code. Not persisted, so an ignored offer ends with the process. */
  offeredUserId: string | null;
  isDeclined: boolean;
}

export const usePasskeyOfferStore = createPersistedStore<PasskeyOfferState>(
  { name: 'passkeyOffer', scope: 'device', partialize: ({ isDeclined }) => ({ isDeclined }) },
  () => ({ offeredUserId: null, isDeclined: false }),
);

export function offerPasskey(userId: string): void {
  usePasskeyOfferStore.setState({ offeredUserId: userId });
}

export function declinePasskeyOffer(): void {
  usePasskeyOfferStore.setState({ isDeclined: true });
}

export function clearPasskeyOffer(): void {
  usePasskeyOfferStore.setState({ offeredUserId: null });
}
