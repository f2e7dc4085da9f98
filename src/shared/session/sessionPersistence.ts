import type {Session} from '../api/generated/api.schemas';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {useSessionStore} from './sessionStore';

export const SESSION_STORAGE_KEY = 'runboard.session';

export async function restoreSession(secureStorage: KeyValueStorage): Promise<void> {
  const storedValue = await secureStorage.getItem(SESSION_STORAGE_KEY);
  const session = storedValue ? (JSON.parse(storedValue) as Session) : null;
  useSessionStore.setState({session, hasExpired: false});
}

/** Writes each change of the session to `secureStorage`, in order. Returns the unsubscribe function. */
export function persistSession(
  secureStorage: KeyValueStorage,
  onError: (error: unknown) => void,
): () => void {
  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({session}) => {
    lastWrite = lastWrite
      .then(() =>
        session
          ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
          : secureStorage.removeItem(SESSION_STORAGE_KEY),
      )
      .catch(onError);
  });
}
