import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { getMe } from '@/api/generated/me';
import {
  getSocket,
  type SocketEventHandler,
  type SocketEventName,
  subscribeToSocketEvent,
  subscribeToSocketStatus,
} from '@/api/socket';
import { useAuthStore } from '@/stores/authStore';

export function useSocketEvent<Name extends SocketEventName>(name: Name, handler: SocketEventHandler<Name>) {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToSocketEvent(name, (payload) => handleEvent(payload)), [name]);
}

/** Calls `refetch` whenever the socket connects, because events sent while it was down are lost. */
export function useSocketReconnect(refetch: () => unknown) {
  const handleConnect = useEffectEvent(refetch);
  useEffect(() => subscribeToSocketStatus(() => getSocket().connected && handleConnect()), []);
}

export function useIsSocketConnected() {
  return useSyncExternalStore(subscribeToSocketStatus, () => getSocket().connected);
}

/** Keeps the socket connected for the length of the session. */
export function useSocketConnection() {
  const token = useAuthStore((state) => state.token);
  useEffect(() => {
    const socket = getSocket();

    // Skips the remaining backoff delay.
    function reconnectIfAvailable(isAvailable: boolean) {
      if (isAvailable && !socket.connected) socket.disconnect().connect();
    }

    // The socket stops reconnecting when the server rejects its token. A request then answers 401 and ends the session.
    function verifyToken() {
      if (!socket.active) getMe().catch(() => undefined);
    }

    socket.auth = { token };
    socket.on('disconnect', verifyToken).on('connect_error', verifyToken).connect();
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIfAvailable);
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfAvailable);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      socket.off('disconnect', verifyToken).off('connect_error', verifyToken).disconnect();
    };
  }, [token]);
}
