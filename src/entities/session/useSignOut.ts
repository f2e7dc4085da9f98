import {noop} from 'es-toolkit';
import {getNotifiedUntilKey} from '@/entities/notification/notificationStore';
import {dequeueMessage} from '@/entities/outbox/outboxActions';
import {getOutboxEntries} from '@/entities/outbox/outboxStore';
import {signOut} from '@/shared/api/generated/auth';
import {getQueryCacheKey} from '@/shared/api/queryPersistence';
import {i18n} from '@/shared/i18n/i18n';
import {useServices} from '@/shared/services/useServices';
import {endSession} from '@/shared/session/sessionStore';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {requestConfirmation} from '@/shared/ui/sheets/confirmationStore';

function confirmUnsentMessages(count: number): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('chat:signOut.title', {count}),
    message: i18n.t('chat:signOut.message'),
    confirmLabel: i18n.t('chat:signOut.confirm'),
    cancelLabel: i18n.t('chat:signOut.cancel'),
    isDestructive: true,
  });
}

/**
 * Returns a function that ends the session and deletes what the phone stored for the user.
 * It asks first if the outbox is not empty.
 */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const user = useCurrentUser();
  return async () => {
    const unsentCount = getOutboxEntries().length;
    if (unsentCount > 0 && !(await confirmUnsentMessages(unsentCount))) {
      return;
    }
    getOutboxEntries().forEach(entry => dequeueMessage(services, entry));
    // This also unregisters the device. Offline, the token is only discarded, and the server expires it.
    signOut().catch(noop);
    endSession();
    await Promise.all([
      services.keyValueStorage.removeItem(getQueryCacheKey(user.id)),
      services.keyValueStorage.removeItem(getNotifiedUntilKey(user.id)),
      services.fileSharing.deleteSavedFiles(),
      services.attachmentFiles.clearCache(),
      services.pushGateway.dismissAllNotifications(),
    ]);
  };
}
