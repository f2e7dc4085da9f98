import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useNotificationStore} from '@/entities/notification/notificationStore';
import {useIsForeground} from '@/shared/lib/useIsForeground';
import {sendClientEvent, useRealtimeStore} from '@/shared/realtime/realtimeClient';

/** While the user can see the thread, marks it as read up to `sequence` and suppresses its notifications. */
export function useReadReceipts(conversationId: string, sequence: number | undefined): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const socket = useRealtimeStore(state => state.socket);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    useNotificationStore.setState({visibleConversationId: conversationId});
    return () => useNotificationStore.setState({visibleConversationId: null});
  }, [conversationId, isVisible]);

  useEffect(() => {
    if (isVisible && socket && sequence !== undefined) {
      sendClientEvent({type: 'message.read', conversationId, sequence});
    }
  }, [conversationId, isVisible, sequence, socket]);
}
