import notifee, {EventType, type Event, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationTarget} from '@/shared/services/PushGateway';

/** Reports a press in the foreground, in the background, or as the cause of a cold start. */
export function subscribeToPresses(listener: (target: NotificationTarget) => void): void {
  function reportPress(notification: Notification | undefined): void {
    const {type, id} = notification?.data ?? {};
    if ((type === 'conversation' || type === 'booking') && typeof id === 'string') {
      listener({type, id});
    }
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));
  // iOS reports a cold start as an event as well.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  }
}
