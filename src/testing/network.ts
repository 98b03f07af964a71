import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/api/client';
import type { SocketEventName } from '@/api/socket';

import { fakeSocket } from './fakeSocket';

/** A request without a handler answers 404. */
export const mockApi = new AxiosMockAdapter(httpClient);

export function buildPage<Item>(results: Item[], nextCursor: string | null = null) {
  return { results, nextCursor };
}

/** Returns the parsed JSON bodies of the requests sent to `url`. */
export function listRequestBodies(method: 'post' | 'put' | 'patch' | 'delete', url: string) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map(({ data }) => (typeof data === 'string' ? JSON.parse(data) : data));
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

export function setSocketConnected(isConnected: boolean) {
  act(() => void (isConnected ? fakeSocket.connect() : fakeSocket.disconnect()));
}

export function emitSocketEvent(name: SocketEventName, payload: unknown) {
  act(() => void fakeSocket.emit(name, payload));
}
