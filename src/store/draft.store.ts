import { createPersistedStore } from './persistedStore';

interface DraftState {
  /** Composer text by key. A thread uses its enquiry id. */
  drafts: Record<string, string>;
}

const useDraftStore = createPersistedStore<DraftState>({ name: 'drafts', scope: 'account' }, () => ({
  drafts: {},
}));

export function useDraft(draftKey: string): string {
  return useDraftStore((state) => state.drafts[draftKey] ?? '');
}

export function setDraft(draftKey: string, text: string): void {
  const { [draftKey]: _previousText, ...otherDrafts } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: text === '' ? otherDrafts : { ...otherDrafts, [draftKey]: text } });
}

/** Adds `text` as a new paragraph, so that nothing already typed is overwritten. */
export function appendToDraft(draftKey: string, text: string): void {
  const draft = useDraftStore.getState().drafts[draftKey] ?? '';
  if (!draft.endsWith(text)) setDraft(draftKey, `${draft.trim()}\n\n${text}`.trim());
}
