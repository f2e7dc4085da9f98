import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {noop} from 'es-toolkit';
import {i18n} from '@/shared/i18n/i18n';
import {createSerialQueue} from '../createSerialQueue';
import {prepareAndroidChannel} from './androidChannels';

interface ConnectionService {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** An Android foreground service that keeps the process, its timers and so the socket running. */
export function createConnectionService(): ConnectionService {
  let finishTask = noop;
  // Keeps a stop from overtaking the start before it.
  const enqueueOperation = createSerialQueue();
  notifee.registerForegroundService(() => new Promise(resolve => (finishTask = resolve)));

  async function startService(): Promise<void> {
    await notifee.displayNotification({
      id: 'connection',
      title: i18n.t('notifications:connection.title'),
      body: i18n.t('notifications:connection.body'),
      android: {
        ...(await prepareAndroidChannel('connection')),
        asForegroundService: true,
        // Unlike shortService and dataSync, this type has no timeout.
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
  }

  async function stopService(): Promise<void> {
    await notifee.stopForegroundService();
    finishTask();
  }

  return {start: () => enqueueOperation(startService), stop: () => enqueueOperation(stopService)};
}
