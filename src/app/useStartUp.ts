import {focusManager} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useConnectionStore} from '@/shared/api/connectionStore';
import {httpClient} from '@/shared/api/httpClient';
import type {Services} from '@/shared/services/Services';
import {persistSession, restoreSession} from '@/shared/session/sessionPersistence';
import {useSessionStore} from '@/shared/session/sessionStore';
import {restoreThemePreference} from '@/shared/theme/themeStore';
import {fontFiles} from '@/shared/theme/typography';

/** Connects the stores to the device. Returns true once the fonts, session and preferences have loaded. */
export function useStartUp({
  apiUrl,
  connectivity,
  crashReporter,
  keyValueStorage,
  secureStorage,
}: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const [isRestored, setIsRestored] = useState(false);
  const staffId = useSessionStore(state => state.session?.user.id ?? null);

  useEffect(() => {
    const reportError = (error: unknown): void => crashReporter.recordError(error);
    httpClient.defaults.baseURL = apiUrl;
    void Promise.all([restoreSession(secureStorage), restoreThemePreference(keyValueStorage)])
      .catch(reportError)
      .then(() => setIsRestored(true));
    return persistSession(secureStorage, reportError);
  }, [apiUrl, crashReporter, keyValueStorage, secureStorage]);

  useEffect(() => crashReporter.setStaffId(staffId), [crashReporter, staffId]);

  useEffect(
    () =>
      connectivity.subscribe(isDeviceConnected => useConnectionStore.setState({isDeviceConnected})),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isRestored && (areFontsLoaded || fontError !== null);
}
