import { createPersistedStore } from './persistedStore';

interface DraftState {
  /** Composer text by enquiry id. */
  drafts: Record<string, string>;
}

const useDraftStore = createPersistedStore<DraftState>({ name: 'drafts', scope: 'account' }, () => ({
  drafts: {},
}));

export function useDraft(enquiryId: string): string {
  return useDraftStore((state) => state.drafts[enquiryId] ?? '');
}

export function setDraft(enquiryId: string, text: string): void {
  const { [enquiryId]: _previousText, ...otherDrafts } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: text === '' ? otherDrafts : { ...otherDrafts, [enquiryId]: text } });
}

/** Adds `text` as a new paragraph, so that nothing already typed is overwritten. */
export function appendToDraft(enquiryId: string, text: string): void {
  const draft = useDraftStore.getState().drafts[enquiryId] ?? '';
  if (!draft.endsWith(text)) setDraft(enquiryId, `${draft.trim()}\n\n${text}`.trim());
}
