import {createTapDispatcher} from '@/shared/services/createTapDispatcher';
import type {
  LocalNotification,
  NotificationTarget,
  PushGateway,
} from '@/shared/services/PushGateway';

interface FakePushGateway extends PushGateway {
  isPermitted: boolean;
  registeredToken: string | null;
  notifications: LocalNotification[];
  dispatchTap: (target: NotificationTarget) => void;
}

export function createFakePushGateway(): FakePushGateway {
  function updateState(changes: Partial<FakePushGateway>): Promise<void> {
    Object.assign(gateway, changes);
    return Promise.resolve();
  }

  const gateway: FakePushGateway = {
    ...createTapDispatcher(),
    platform: 'ios',
    isPermitted: true,
    registeredToken: null,
    notifications: [],
    hasPermission: () => Promise.resolve(gateway.isPermitted),
    requestPermission: () => Promise.resolve(gateway.isPermitted),
    openPermissionSettings: () => Promise.resolve(),
    register: token => updateState({registeredToken: token}),
    unregister: () => updateState({registeredToken: null}),
    showNotification: notification =>
      updateState({notifications: [...gateway.notifications, notification]}),
    dismissNotification: ({id}) =>
      updateState({notifications: gateway.notifications.filter(({target}) => target?.id !== id)}),
    dismissAllNotifications: () => updateState({notifications: []}),
  };
  return gateway;
}
