import {createContext, useContext} from 'react';
import type {StaffUser} from '../api/generated/api.schemas';

export const CurrentUserContext = createContext<StaffUser | null>(null);

export function useCurrentUser(): StaffUser {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}
