import { create } from 'zustand';

import { registerSignOutCleanup } from './authStore';

type LikeState = {
  /** The value that the server last accepted. */
  confirmed?: boolean;
  /** The value of the newest request, while any is in flight. */
  pending?: boolean;
};

/**
 * This session's likes by look id. They override the `isLiked` of every cached copy of a look, so a like rewrites
 * no list and re-renders only the controls of that look.
 */
export const useLikeStore = create<Record<string, LikeState | undefined>>(() => ({}));

export function updateLikeState(lookId: string, changes: LikeState) {
  useLikeStore.setState((likes) => ({ [lookId]: { ...likes[lookId], ...changes } }));
}

export function clearLikeStates() {
  useLikeStore.setState({}, true);
}

registerSignOutCleanup(clearLikeStates);
