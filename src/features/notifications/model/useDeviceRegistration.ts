import {useEffect, useRef, useState} from 'react';
import {
  getInstallationId,
  loadNotificationSettings,
  useAreNotificationsOn,
  useNotificationStore,
} from '@/entities/notification/notificationStore';
import {useIsOnline} from '@/shared/api/connectionStore';
import {registerDevice, unregisterDevice} from '@/shared/api/generated/notifications';
import {useIsForeground} from '@/shared/lib/useIsForeground';
import {useServices} from '@/shared/services/useServices';
import {useErrorReporter} from './useErrorReporter';

/** Keeps the phone registered, with the gateway and the server, while notifications are on. */
export function useDeviceRegistration(): void {
  const services = useServices();
  const {pushGateway} = services;
  const reportError = useErrorReporter();
  const isOn = useAreNotificationsOn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [token, setToken] = useState<string | null>(null);
  const isRegisteredOnServer = useRef(false);

  useEffect(() => {
    getInstallationId(services).then(setToken, reportError);
    return () => useNotificationStore.setState(useNotificationStore.getInitialState());
  }, [reportError, services]);

  // The user can change the permission in the phone's settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      loadNotificationSettings(services).catch(reportError);
    }
  }, [isForeground, reportError, services]);

  useEffect(() => {
    if (!token || !isOn) {
      return;
    }
    pushGateway.register(token).catch(reportError);
    return () => void pushGateway.unregister().catch(reportError);
  }, [isOn, pushGateway, reportError, token]);

  // A failed request is repeated when the app is next online and in the foreground.
  useEffect(() => {
    if (!token || !isOnline || !isForeground || isRegisteredOnServer.current === isOn) {
      return;
    }
    isRegisteredOnServer.current = isOn;
    const request = isOn
      ? registerDevice({token, platform: pushGateway.platform})
      : unregisterDevice(token);
    request.catch(() => (isRegisteredOnServer.current = !isOn));
  }, [isForeground, isOn, isOnline, pushGateway, token]);
}
