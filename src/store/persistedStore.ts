import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key. */
  name: string;
  /** An `account` store is reset on sign-out and when a different account signs in. */
  scope: 'account' | 'device';
  /** Selects the fields to persist; the default is all of them. */
  partialize?: (state: State) => Partial<State>;
}

const hydrateCallbacks: (() => Promise<void> | void)[] = [];
const accountResetCallbacks: (() => void)[] = [];

export function createPersistedStore<State>(
  { name, scope, partialize = (state): State => state }: PersistedStoreOptions<State>,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(createState, {
      name,
      partialize,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );

  hydrateCallbacks.push(store.persist.rehydrate);
  if (scope === 'account') accountResetCallbacks.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrateCallbacks.map(async (hydrateStore) => hydrateStore()));
}

export function resetAccountStores(): void {
  for (const resetStore of accountResetCallbacks) resetStore();
}
