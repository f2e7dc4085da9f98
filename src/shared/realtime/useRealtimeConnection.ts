import {focusManager, useQueryClient} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {useConnectionStore} from '../api/connectionStore';
import {getCurrentUser} from '../api/generated/auth';
import {invalidateAllQueries} from '../api/queryClient';
import {useServices} from '../services/useServices';
import {expireSession} from '../session/sessionStore';
import {dispatchServerEvent, useRealtimeStore} from './realtimeClient';
import {openReconnectingSocket} from './reconnectingSocket';

/** Keeps the session's one socket open while the device has a network. */
export function useRealtimeConnection(token: string): void {
  const {apiUrl, createSocket} = useServices();
  const queryClient = useQueryClient();
  const isDeviceConnected = useConnectionStore(state => state.isDeviceConnected);

  useEffect(() => {
    if (!isDeviceConnected) {
      return;
    }
    const connection = openReconnectingSocket({
      createSocket,
      url: `${apiUrl.replace(/^http/, 'ws')}/ws`,
      token,
      onOpen(socket) {
        useConnectionStore.setState({isServerReachable: true});
        useRealtimeStore.setState({socket});
        // Events before this point were missed.
        invalidateAllQueries(queryClient);
      },
      onEvent: dispatchServerEvent,
      onDisconnect() {
        useRealtimeStore.setState({socket: null});
        // A failed handshake gives no cause. A request reveals an unreachable server or an expired session.
        if (focusManager.isFocused()) {
          getCurrentUser().catch(noop);
        }
      },
      onUnauthenticated: () => expireSession(token),
    });
    const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
      if (isFocused && !useRealtimeStore.getState().socket) {
        connection.reconnect();
      }
    });

    return () => {
      unsubscribeFromFocus();
      connection.close();
      useRealtimeStore.setState({socket: null});
    };
  }, [apiUrl, createSocket, isDeviceConnected, queryClient, token]);
}
