import {uniqBy} from 'es-toolkit';
import type {ErrorCode} from '@/shared/api/ApiError';
import {subscribeToServerEvent} from '@/shared/realtime/realtimeClient';
import type {Services} from '@/shared/services/Services';
import {attemptDelivery, isRejectionStatus} from './attemptDelivery';
import {dequeueMessage} from './outboxActions';
import {findOutboxEntry, getOutboxEntries, updateOutboxEntry, useOutboxStore} from './outboxStore';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Repeats the delivery of one entry with exponential backoff. Returns the function that cancels it. */
function startDelivery({attachmentFiles}: Services, clientId: string): () => void {
  const controller = new AbortController();
  let timer = setTimeout(() => void runAttempt(MIN_RETRY_DELAY_MS), 0);

  async function runAttempt(retryDelayMs: number): Promise<void> {
    const entry = findOutboxEntry(clientId);
    if (entry) {
      await attemptDelivery(attachmentFiles, entry, controller.signal);
    }
    if (!controller.signal.aborted) {
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      timer = setTimeout(() => void runAttempt(nextDelayMs), retryDelayMs);
    }
  }

  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/**
 * Sends the outbox over the open socket. Returns the function that stops it.
 * Only the oldest pending message of each conversation is in flight, which keeps the order
 * within a conversation and lets no upload delay another conversation.
 */
export function startOutboxSender(services: Services, staffId: string): () => void {
  const cancelByClientId = new Map<string, () => void>();

  function reconcileDeliveries(): void {
    const pendingEntries = getOutboxEntries().filter(entry => entry.rejectionCode === null);
    const dueClientIds = uniqBy(pendingEntries, entry => entry.conversationId).map(
      entry => entry.clientId,
    );
    for (const [clientId, cancelDelivery] of cancelByClientId) {
      if (!dueClientIds.includes(clientId)) {
        cancelByClientId.delete(clientId);
        cancelDelivery();
      }
    }
    for (const clientId of dueClientIds) {
      if (!cancelByClientId.has(clientId)) {
        cancelByClientId.set(clientId, startDelivery(services, clientId));
      }
    }
  }

  const subscriptions = [
    useOutboxStore.subscribe(reconcileDeliveries),
    subscribeToServerEvent('message.new', ({message}) => {
      const entry = findOutboxEntry(message.clientId);
      if (entry && message.senderId === staffId) {
        dequeueMessage(services, entry);
      }
    }),
    subscribeToServerEvent('error', ({clientId, status, code}) => {
      if (clientId && isRejectionStatus(status)) {
        updateOutboxEntry(clientId, {rejectionCode: code as ErrorCode});
      }
    }),
  ];
  reconcileDeliveries();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    cancelByClientId.forEach(cancelDelivery => cancelDelivery());
  };
}
