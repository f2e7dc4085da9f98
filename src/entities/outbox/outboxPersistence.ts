import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';
import {getOutboxEntries, useOutboxStore, type OutboxEntry} from './outboxStore';

/** Part of the key, so that an app never misreads or overwrites the outbox of another version. */
const FORMAT_VERSION = 1;

export function getOutboxKey(staffId: string): string {
  return `runboard.outbox.v${FORMAT_VERSION}.${staffId}`;
}

/**
 * Loads the staff member's outbox and stores each later change, in order.
 * Returns a function that unloads it and leaves the stored copy for their next session.
 */
export function loadOutbox(
  storage: KeyValueStorage,
  staffId: string,
  onError: (error: unknown) => void,
): () => void {
  const key = getOutboxKey(staffId);
  let isUnloaded = false;
  let unsubscribe: (() => void) | undefined;
  let lastWrite = Promise.resolve();

  function storeEntries({entries}: {entries: OutboxEntry[]}): void {
    lastWrite = lastWrite
      .then(() =>
        entries.length > 0
          ? storage.setItem(key, JSON.stringify(entries))
          : storage.removeItem(key),
      )
      .catch(onError);
  }

  async function restoreEntries(): Promise<void> {
    const storedEntries = JSON.parse((await storage.getItem(key)) ?? '[]') as OutboxEntry[];
    if (!isUnloaded) {
      unsubscribe = useOutboxStore.subscribe(storeEntries);
      useOutboxStore.setState({entries: [...storedEntries, ...getOutboxEntries()]});
    }
  }

  useOutboxStore.setState({entries: []});
  restoreEntries().catch(onError);

  return () => {
    isUnloaded = true;
    unsubscribe?.();
    useOutboxStore.setState({entries: []});
  };
}
