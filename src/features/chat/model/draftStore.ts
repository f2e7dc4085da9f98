import {create} from 'zustand';
import type {PickedFile} from '@/shared/services/MediaPicker';

export interface Draft {
  text: string;
  file: PickedFile | null;
}

export const EMPTY_DRAFT: Draft = {text: '', file: null};

/** By conversation id. A draft outlives its screen, but not the session. */
const useDraftStore = create<Partial<Record<string, Draft>>>(() => ({}));

export function getDraft(conversationId: string): Draft {
  return useDraftStore.getState()[conversationId] ?? EMPTY_DRAFT;
}

export function useDraft(conversationId: string): Draft {
  return useDraftStore(drafts => drafts[conversationId] ?? EMPTY_DRAFT);
}

export function hasContent({text, file}: Draft): boolean {
  return text.trim() !== '' || file !== null;
}

export function updateDraft(conversationId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({[conversationId]: {...getDraft(conversationId), ...changes}});
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
