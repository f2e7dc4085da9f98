import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {escape} from 'es-toolkit';
import {Linking, Platform} from 'react-native';
import {createTapDispatcher} from '@/shared/services/createTapDispatcher';
import type {NotificationTarget, PushGateway} from '@/shared/services/PushGateway';
import {enqueuePermissionRequest} from '../enqueuePermissionRequest';
import {prepareAndroidChannel} from './androidChannels';
import {createConnectionService} from './createConnectionService';
import {subscribeToPresses} from './subscribeToPresses';

function isPermitted({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function getNotificationId(target: NotificationTarget | null): string {
  return target ? `${target.type}-${target.id}` : 'app';
}

/** On Android, Notifee renders the title and body as HTML. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Call it once, at start-up: Notifee needs its handlers before the first component mounts. */
export function createPushGateway(): PushGateway {
  const isAndroid = Platform.OS === 'android';
  const connectionService = isAndroid ? createConnectionService() : null;
  const {dispatchTap, onTap, onBookingTap} = createTapDispatcher();
  subscribeToPresses(dispatchTap);

  return {
    platform: isAndroid ? 'android' : 'ios',
    hasPermission: async () => isPermitted(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isPermitted(await enqueuePermissionRequest(() => notifee.requestPermission())),
    openPermissionSettings: () =>
      isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),
    // Events arrive on the app's own socket, so no push vendor needs the token.
    async register() {
      await connectionService?.start();
    },
    async unregister() {
      await connectionService?.stop();
    },
    async showNotification({title, body, target}) {
      const channelId = target?.type === 'conversation' ? 'messages' : 'updates';
      await notifee.displayNotification({
        id: getNotificationId(target),
        title: toDisplayText(title),
        body: toDisplayText(body),
        data: {...target},
        android: {
          ...(await prepareAndroidChannel(channelId)),
          showTimestamp: true,
          // Without it, Android shows only the start of a long body.
          style: {type: AndroidStyle.BIGTEXT, text: toDisplayText(body)},
        },
        ios: {sound: 'default'},
      });
    },
    dismissNotification: target => notifee.cancelNotification(getNotificationId(target)),
    dismissAllNotifications: () => notifee.cancelAllNotifications(),
    onTap,
    onBookingTap,
  };
}
