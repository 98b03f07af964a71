import { io, type Socket } from 'socket.io-client';

import { getServices } from '@/services/registry';

import type { SocketEvents } from './generated/api.schemas';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export type SocketEventName = keyof SocketEvents;
export type SocketEventHandler<Name extends SocketEventName> = (payload: SocketEvents[Name]) => void;

let socket: Socket | undefined;

/** Returns the app's only socket. Its listeners outlive connections and sessions. */
export function getSocket(): Socket {
  socket ??= io(getServices().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  return socket;
}

/** Returns a function that unsubscribes. */
export function subscribeToSocketEvent<Name extends SocketEventName>(name: Name, handler: SocketEventHandler<Name>) {
  getSocket().on<string>(name, handler);
  return () => void getSocket().off<string>(name, handler);
}

/** Calls `listener` when the socket connects or disconnects. Returns a function that unsubscribes. */
export function subscribeToSocketStatus(listener: () => void) {
  getSocket().on('connect', listener).on('disconnect', listener);
  return () => void getSocket().off('connect', listener).off('disconnect', listener);
}
