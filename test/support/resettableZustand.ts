import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores: StoreApi<unknown>[] = [];

function createTrackedStore(createState: StateCreator<unknown>) {
  const store = zustand.create(createState);
  stores.push(store);
  return store;
}

/** Replaces zustand's `create`, in both its plain and its curried form. */
export function create(createState?: StateCreator<unknown>) {
  return createState ? createTrackedStore(createState) : createTrackedStore;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
