import type { NetworkService } from '@/platform';

type Listener = (isOnline: boolean) => void;

export class FakeNetwork implements NetworkService {
  private isOnline = true;
  private readonly listeners = new Set<Listener>();

  getIsOnline = async () => this.isOnline;

  subscribe = (listener: Listener) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
