import '@/shared/i18n/i18n';
import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {SignInScreen} from '@/features/auth/ui/SignInScreen';
import type {Services} from '@/shared/services/Services';
import {ServicesContext} from '@/shared/services/useServices';
import {useSessionStore} from '@/shared/session/sessionStore';
import {palettes} from '@/shared/theme/palettes';
import {ColorSchemeContext, usePreferredColorScheme} from '@/shared/theme/useTheme';
import {ErrorBoundary} from './ErrorBoundary';
import {SignedInApp} from './SignedInApp';
import {useStartUp} from './useStartUp';

export function App({services}: {services: Services}): ReactElement {
  const isReady = useStartUp(services);
  const session = useSessionStore(state => state.session);
  const colorScheme = usePreferredColorScheme();
  const content = session ? (
    <SignedInApp key={session.token} session={session} />
  ) : (
    <SignInScreen />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <ColorSchemeContext value={colorScheme}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                {isReady && content}
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ColorSchemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: palettes.light.headerBackground},
});
