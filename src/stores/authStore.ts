import { z } from 'zod';
import { create } from 'zustand';

import { setAuthentication } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';

import { showToast } from './toastStore';

const SESSION_KEY = 'session.v1';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

type StoredSession = z.infer<typeof sessionSchema>;
type AuthState =
  ({ status: 'signedIn' } & StoredSession) | { status: 'loading' | 'signedOut'; token: null; userId: null };
/** `unauthorized` means that the server rejected the token, so the user did not choose to leave. */
type SignOutReason = 'requested' | 'unauthorized';
type SignOutCleanup = (userId: string, reason: SignOutReason) => unknown;

const SIGNED_OUT_STATE = { status: 'signedOut', token: null, userId: null } as const;

export const useAuthStore = create<AuthState>(() => ({ ...SIGNED_OUT_STATE, status: 'loading' }));

const signOutCleanups = new Set<SignOutCleanup>();

/** Registers a function that deletes a user's data from the device when their session ends. */
export function registerSignOutCleanup(cleanup: SignOutCleanup) {
  signOutCleanups.add(cleanup);
}

export async function restoreSession() {
  try {
    const storedValue = await getServices().secureStorage.getItem(SESSION_KEY);
    useAuthStore.setState({ status: 'signedIn', ...sessionSchema.parse(JSON.parse(storedValue ?? '')) });
  } catch {
    // The session is absent, malformed or undecryptable.
    useAuthStore.setState(SIGNED_OUT_STATE);
  }
}

export async function startSession(session: StoredSession) {
  await getServices().secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  useAuthStore.setState({ status: 'signedIn', ...session });
}

/** Ends the session on this device and deletes the user's local data. It does not revoke the token. */
export async function endSession(reason: SignOutReason = 'requested') {
  const { userId } = useAuthStore.getState();
  if (userId === null) return;
  useAuthStore.setState(SIGNED_OUT_STATE);
  queryClient.clear();
  const { secureStorage, files } = getServices();
  await Promise.allSettled([
    secureStorage.removeItem(SESSION_KEY),
    files.clearCaches(),
    ...[...signOutCleanups].map(async (cleanup) => cleanup(userId, reason)),
  ]);
}

function handleUnauthorized() {
  void endSession('unauthorized');
  showToast("You've been signed out. Please sign in again.", { kind: 'info' });
}

setAuthentication({ getToken: () => useAuthStore.getState().token, onUnauthorized: handleUnauthorized });
