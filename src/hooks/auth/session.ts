import type { Session } from '@/api/generated/api.schemas';
import { signOut as revokeToken } from '@/api/generated/auth';
import { endSession, startSession } from '@/stores/authStore';

import { setCachedMe } from './useMe';

export async function signIn({ token, user }: Session) {
  setCachedMe(user);
  await startSession({ token, userId: user.id });
}

/** Revokes the token if the server is reachable, and ends the session on the device in either case. */
export async function signOut() {
  await Promise.allSettled([revokeToken(), endSession()]);
}
