import {useEffect} from 'react';
import {i18n} from '@/shared/i18n/i18n';
import {useRealtimeStore} from '@/shared/realtime/realtimeClient';
import {useServices} from '@/shared/services/useServices';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {showToast} from '@/shared/ui/feedback/toastStore';
import {loadOutbox} from './outboxPersistence';
import {startOutboxSender} from './startOutboxSender';

/** Loads the user's outbox, and sends it on every new connection. */
export function useOutboxDelivery(): void {
  const services = useServices();
  const staffId = useCurrentUser().id;
  const socket = useRealtimeStore(state => state.socket);

  useEffect(
    () =>
      loadOutbox(services.keyValueStorage, staffId, error => {
        services.crashReporter.recordError(error);
        showToast(i18n.t('chat:outbox.storageFailed'), {isError: true});
      }),
    [services, staffId],
  );

  useEffect(
    () => (socket ? startOutboxSender(services, staffId) : undefined),
    [services, socket, staffId],
  );
}
