import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {getCurrentUser} from '@/shared/api/generated/auth';
import {useChangeInvalidation} from '@/shared/realtime/useChangeInvalidation';
import {useRealtimeConnection} from '@/shared/realtime/useRealtimeConnection';
import {updateSessionUser} from '@/shared/session/sessionStore';

/** Keeps the socket open, and the cached data and the user's role current. */
export function SessionEffects({token}: {token: string}): null {
  useRealtimeConnection(token);
  useChangeInvalidation();

  const {data: user} = useQuery({
    queryKey: ['currentUser'],
    queryFn: () => getCurrentUser(),
    meta: {dependsOn: ['staff']},
  });
  useEffect(() => {
    if (user) {
      updateSessionUser(user);
    }
  }, [user]);

  return null;
}
