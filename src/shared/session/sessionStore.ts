import {create} from 'zustand';
import type {Session, StaffUser} from '../api/generated/api.schemas';

interface SessionState {
  session: Session | null;
  /** True if the server ended the last session, false if the user did. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({session: null, hasExpired: false}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({session, hasExpired: false});
}

export function updateSessionUser(user: StaffUser): void {
  const session = getSession();
  if (session?.user.id === user.id) {
    useSessionStore.setState({session: {...session, user}});
  }
}

export function endSession(): void {
  useSessionStore.setState({session: null, hasExpired: false});
}

/** Ends the session that `token` belongs to. A late rejection of an older token changes nothing. */
export function expireSession(token: string): void {
  if (getSession()?.token === token) {
    useSessionStore.setState({session: null, hasExpired: true});
  }
}
