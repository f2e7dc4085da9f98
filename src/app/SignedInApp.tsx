import {PortalProvider} from '@gorhom/portal';
import {NavigationContainer} from '@react-navigation/native';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type ReactElement} from 'react';
import {ChatEffects} from '@/features/chat/ui/ChatEffects';
import {NotificationEffects} from '@/features/notifications/ui/NotificationEffects';
import {FleetEffects} from '@/features/vehicles/ui/FleetEffects';
import type {Session} from '@/shared/api/generated/api.schemas';
import {createQueryClient} from '@/shared/api/queryClient';
import {createPersistOptions} from '@/shared/api/queryPersistence';
import {useServices} from '@/shared/services/useServices';
import {CurrentUserContext} from '@/shared/session/useCurrentUser';
import {ToastHost} from '@/shared/ui/feedback/ToastHost';
import {hideToast} from '@/shared/ui/feedback/toastStore';
import {ConfirmationHost} from '@/shared/ui/sheets/ConfirmationHost';
import {answerConfirmation} from '@/shared/ui/sheets/confirmationStore';
import {AppStack} from './navigation/AppStack';
import {useNavigationTheme} from './navigation/useNavigationTheme';
import {SessionEffects} from './SessionEffects';

/** Everything that lives as long as one session: its cache, socket and navigation state. */
export function SignedInApp({session}: {session: Session}): ReactElement {
  const {keyValueStorage} = useServices();
  const navigationTheme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(keyValueStorage, session.user.id));

  useEffect(() => {
    return () => {
      queryClient.clear();
      hideToast();
      answerConfirmation(false);
    };
  }, [queryClient]);

  return (
    <CurrentUserContext value={session.user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
          <PortalProvider>
            <AppStack />
            <ConfirmationHost />
            <SessionEffects token={session.token} />
            <FleetEffects />
            <ChatEffects />
            <NotificationEffects />
          </PortalProvider>
          <ToastHost />
        </NavigationContainer>
      </PersistQueryClientProvider>
    </CurrentUserContext>
  );
}
