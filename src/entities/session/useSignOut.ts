import {noop} from 'es-toolkit';
import {signOut} from '@/shared/api/generated/auth';
import {getQueryCacheKey} from '@/shared/api/queryPersistence';
import {useServices} from '@/shared/services/useServices';
import {endSession} from '@/shared/session/sessionStore';
import {useCurrentUser} from '@/shared/session/useCurrentUser';

/** Returns a function that ends the session and deletes what the phone stored for the user. */
export function useSignOut(): () => Promise<void> {
  const {keyValueStorage, fileSharing} = useServices();
  const user = useCurrentUser();
  return async () => {
    // Offline, the token is only discarded, and the server expires it.
    signOut().catch(noop);
    endSession();
    await keyValueStorage.removeItem(getQueryCacheKey(user.id));
    await fileSharing.deleteSavedFiles();
  };
}
