import {useDeviceRegistration} from '../model/useDeviceRegistration';
import {useMessageNotifications} from '../model/useMessageNotifications';
import {useNotificationTaps} from '../model/useNotificationTaps';
import {useUpdateNotifications} from '../model/useUpdateNotifications';

export function NotificationEffects(): null {
  useDeviceRegistration();
  useMessageNotifications();
  useUpdateNotifications();
  useNotificationTaps();
  return null;
}
