import {useEffect} from 'react';
import {getMessageSummary, isIncomingMessage} from '@/entities/message/messageRules';
import {
  getNotifiedUntilKey,
  useAreNotificationsOn,
  useNotificationStore,
} from '@/entities/notification/notificationStore';
import type {Message} from '@/shared/api/generated/api.schemas';
import {sendClientEvent, useRealtimeStore} from '@/shared/realtime/realtimeClient';
import {useServerEvent} from '@/shared/realtime/useServerEvent';
import {useServices} from '@/shared/services/useServices';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import {useErrorReporter} from './useErrorReporter';
import {useShowNotification} from './useShowNotification';

/** Notifies each incoming message, including those that were sent while the socket was closed. */
export function useMessageNotifications(): void {
  const {keyValueStorage, pushGateway} = useServices();
  const staffId = useCurrentUser().id;
  const socket = useRealtimeStore(state => state.socket);
  const isOn = useAreNotificationsOn();
  const showNotification = useShowNotification();
  const reportError = useErrorReporter();
  const notifiedUntilKey = getNotifiedUntilKey(staffId);

  function notifyMessage(message: Message): void {
    if (message.conversationId !== useNotificationStore.getState().visibleConversationId) {
      showNotification({
        title: message.senderName,
        body: getMessageSummary(message),
        target: {type: 'conversation', id: message.conversationId},
      });
    }
  }

  useEffect(() => {
    if (socket && isOn) {
      keyValueStorage
        .getItem(notifiedUntilKey)
        .then(since => sendClientEvent({type: 'message.sync', since}), reportError);
    }
  }, [isOn, keyValueStorage, notifiedUntilKey, reportError, socket]);

  useServerEvent('message.missed', ({messages, syncedAt}) => {
    messages.forEach(notifyMessage);
    keyValueStorage.setItem(notifiedUntilKey, syncedAt).catch(reportError);
  });

  useServerEvent('message.new', ({message, participantType}) => {
    if (isIncomingMessage(message, participantType, {type: 'staff', id: staffId})) {
      notifyMessage(message);
      keyValueStorage.setItem(notifiedUntilKey, message.sentAt).catch(reportError);
    }
  });

  useServerEvent('message.read', ({conversationId, readerId}) => {
    if (readerId === staffId) {
      pushGateway
        .dismissNotification({type: 'conversation', id: conversationId})
        .catch(reportError);
    }
  });
}
