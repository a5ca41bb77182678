import type { Schema } from '@/api/types';

import { createPersistedStore } from './persistedStore';

const MAX_RECENT_VIEW_COUNT = 20;

export type LocalView = Pick<Schema<'RecentView'>, 'spaceId' | 'viewedAt' | 'filterSnapshot'>;

interface RecentState {
  /** The views that the server does not have, newest first. For a guest, that is all of them. */
  localViews: LocalView[];
}

export const useRecentStore = createPersistedStore<RecentState>({ name: 'recent', scope: 'account' }, () => ({
  localViews: [],
}));

export function addLocalView(view: LocalView): void {
  useRecentStore.setState(({ localViews }) => {
    const otherViews = localViews.filter(({ spaceId }) => spaceId !== view.spaceId);
    return { localViews: [view, ...otherViews].slice(0, MAX_RECENT_VIEW_COUNT) };
  });
}

/** Compares by identity, so that a newer view of the same space stays. */
export function removeLocalViews(views: LocalView[]): void {
  useRecentStore.setState(({ localViews }) => ({
    localViews: localViews.filter((view) => !views.includes(view)),
  }));
}
