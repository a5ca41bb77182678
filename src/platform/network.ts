import type { Unsubscribe } from './subscription';

export interface NetworkService {
  getIsOnline: () => Promise<boolean>;
  /** `listener` can receive the same value twice, for example on a switch from Wi-Fi to mobile data. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
