import {create} from 'zustand';
import type {Services} from '@/shared/services/Services';

const PREFERENCE_KEY = 'runboard.notifications';
const INSTALLATION_ID_KEY = 'runboard.installationId';

interface NotificationState {
  /** The switch in Settings. */
  isEnabled: boolean;
  /** The system permission. Null until it has been checked. */
  isPermitted: boolean | null;
  /** The thread that the user is looking at, which gets no notification. */
  visibleConversationId: string | null;
}

export const useNotificationStore = create<NotificationState>(() => ({
  isEnabled: false,
  isPermitted: null,
  visibleConversationId: null,
}));

export function useAreNotificationsOn(): boolean {
  return useNotificationStore(state => state.isEnabled && state.isPermitted === true);
}

/** The storage key of the server time up to which the staff member's messages have been notified. */
export function getNotifiedUntilKey(staffId: string): string {
  return `runboard.notifiedUntil.${staffId}`;
}

/** Turning notifications on also requests the system permission. */
export async function setNotificationsEnabled(
  {keyValueStorage, pushGateway}: Services,
  isEnabled: boolean,
): Promise<void> {
  useNotificationStore.setState({isEnabled});
  await keyValueStorage.setItem(PREFERENCE_KEY, isEnabled ? 'on' : 'off');
  if (isEnabled) {
    useNotificationStore.setState({isPermitted: await pushGateway.requestPermission()});
  }
}

/** Reads the preference and the permission. The first call on a phone turns notifications on. */
export async function loadNotificationSettings(services: Services): Promise<void> {
  const preference = await services.keyValueStorage.getItem(PREFERENCE_KEY);
  if (preference === null) {
    await setNotificationsEnabled(services, true);
    return;
  }
  useNotificationStore.setState({
    isEnabled: preference === 'on',
    isPermitted: await services.pushGateway.hasPermission(),
  });
}

export async function getInstallationId({keyValueStorage, createId}: Services): Promise<string> {
  const installationId = (await keyValueStorage.getItem(INSTALLATION_ID_KEY)) ?? createId();
  await keyValueStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
