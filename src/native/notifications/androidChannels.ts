import notifee, {AndroidImportance, type NotificationAndroid} from '@notifee/react-native';
import {i18n} from '@/shared/i18n/i18n';
import {palettes} from '@/shared/theme/palettes';

const CHANNEL_OPTIONS = {
  messages: {importance: AndroidImportance.HIGH, sound: 'default'},
  updates: {importance: AndroidImportance.HIGH, sound: 'default'},
  connection: {importance: AndroidImportance.LOW, badge: false},
};

/** Creates the channel if it is missing, and returns the options of a notification in it. */
export async function prepareAndroidChannel(
  id: keyof typeof CHANNEL_OPTIONS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({
    id,
    name: i18n.t(`notifications:channels.${id}`),
    ...CHANNEL_OPTIONS[id],
  });
  return {
    channelId: id,
    smallIcon: 'ic_notification',
    color: palettes.light.primary,
    // Without a press action, a tap does not open the app.
    pressAction: {id: 'default'},
  };
}
