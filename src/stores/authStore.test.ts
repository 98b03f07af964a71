import { queryClient } from '@/api/queryClient';
import { signOut } from '@/hooks/auth/session';
import { fakeServices, mockApi, setOnline } from '@/testing';

import { restoreSession, startSession, useAuthStore } from './authStore';

test('a stored session is restored after a restart', async () => {
  await startSession({ token: 'stored-token', userId: 'user-2' });
  useAuthStore.setState(useAuthStore.getInitialState());

  await restoreSession();

  expect(useAuthStore.getState()).toEqual({ status: 'signedIn', token: 'stored-token', userId: 'user-2' });
});

test('a malformed stored session counts as signed out', async () => {
  fakeServices.secureStorage.getItem.mockResolvedValue('{"token":');

  await restoreSession();

  expect(useAuthStore.getState().status).toBe('signedOut');
});

describe('signing out', () => {
  test('revokes the token', async () => {
    await signOut();

    expect(mockApi.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  test('removes the stored session even when offline', async () => {
    setOnline(false);

    await signOut();

    expect(fakeServices.secureStorage.removeItem).toHaveBeenCalledWith('session.v1');
  });

  test('clears the query cache', async () => {
    queryClient.setQueryData(['avatars'], [{ id: 'avatar-1' }]);

    await signOut();

    expect(queryClient.getQueryData(['avatars'])).toBeUndefined();
  });

  test('clears the image and download caches', async () => {
    await signOut();

    expect(fakeServices.files.clearCaches).toHaveBeenCalled();
  });

  test("deletes the user's queued photos", async () => {
    await signOut();

    expect(fakeServices.files.deleteUserFiles).toHaveBeenCalledWith('user-1');
  });
});
