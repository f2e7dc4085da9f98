import {useAreNotificationsOn} from '@/entities/notification/notificationStore';
import type {LocalNotification} from '@/shared/services/PushGateway';
import {useServices} from '@/shared/services/useServices';
import {useErrorReporter} from './useErrorReporter';

/** Returns a function that shows a notification, unless notifications are off. */
export function useShowNotification(): (notification: LocalNotification) => void {
  const {pushGateway} = useServices();
  const reportError = useErrorReporter();
  const isOn = useAreNotificationsOn();
  return notification => {
    if (isOn) {
      pushGateway.showNotification(notification).catch(reportError);
    }
  };
}
