import {create} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {ErrorCode} from '@/shared/api/ApiError';

export interface OutboxAttachment {
  /** Relative, for `AttachmentFiles`. */
  path: string;
  name: string;
  mimeType: string;
  byteCount: number;
  isUploaded: boolean;
}

export type RejectionCode = ErrorCode | 'file_missing';

/** Stored on the phone: an incompatible change needs a new FORMAT_VERSION in `outboxPersistence.ts`. */
export interface OutboxEntry {
  /** Also the id of the attachment. */
  clientId: string;
  conversationId: string;
  text: string | null;
  attachment: OutboxAttachment | null;
  /** Null while the message is pending. */
  rejectionCode: RejectionCode | null;
}

/** The messages that the server has not acknowledged, in sending order. */
export const useOutboxStore = create<{entries: OutboxEntry[]}>(() => ({entries: []}));

/** The uploaded fraction, from 0 to 1, of each running upload by `clientId`. */
export const useUploadProgressStore = create<Partial<Record<string, number>>>(() => ({}));

export function useConversationOutbox(conversationId: string): OutboxEntry[] {
  return useOutboxStore(
    useShallow(state => state.entries.filter(entry => entry.conversationId === conversationId)),
  );
}

export function getOutboxEntries(): OutboxEntry[] {
  return useOutboxStore.getState().entries;
}

export function findOutboxEntry(clientId: string): OutboxEntry | undefined {
  return getOutboxEntries().find(entry => entry.clientId === clientId);
}

function getOtherEntries(clientId: string): OutboxEntry[] {
  return getOutboxEntries().filter(entry => entry.clientId !== clientId);
}

/** Puts `entry` last, in place of any entry with the same `clientId`. */
export function appendOutboxEntry(entry: OutboxEntry): void {
  useOutboxStore.setState({entries: [...getOtherEntries(entry.clientId), entry]});
}

export function updateOutboxEntry(clientId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState({
    entries: getOutboxEntries().map(entry =>
      entry.clientId === clientId ? {...entry, ...changes} : entry,
    ),
  });
}

export function removeOutboxEntry(clientId: string): void {
  useOutboxStore.setState({entries: getOtherEntries(clientId)});
}
