import type { AxiosRequestConfig } from 'axios';

import { useAuthStore } from '@/stores/authStore';
import { mockApi, TEST_PHOTO } from '@/testing';

import { getMe } from './generated/me';
import { buildMediaSource, uploadFile } from './mediaFiles';

describe('requests', () => {
  test('carry the token and a 15 second timeout', async () => {
    mockApi.onGet('/me').reply(200);

    await getMe();

    expect(mockApi.history.get[0]).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer test-token' } });
  });

  test('an unreachable server is reported as offline', async () => {
    mockApi.onGet('/me').networkError();

    await expect(getMe()).rejects.toThrow("You're offline");
  });

  test("a proxy's error page is not shown to the user", async () => {
    mockApi.onGet('/me').reply(502, '<h1>Bad Gateway</h1>');

    await expect(getMe()).rejects.toThrow('Something went wrong. Please try again.');
  });

  test('a 401 ends the session', async () => {
    mockApi.onGet('/me').reply(401);

    await expect(getMe()).rejects.toMatchObject({ status: 401 });

    expect(useAuthStore.getState().status).toBe('signedOut');
  });

  test("a 401 for an earlier session's token keeps the current session", async () => {
    mockApi.onGet('/me').reply(401);
    const request = getMe();

    useAuthStore.setState({ token: 'newer-token' });
    await expect(request).rejects.toMatchObject({ status: 401 });

    expect(useAuthStore.getState().status).toBe('signedIn');
  });
});

describe('uploads', () => {
  /** Reports progress after each delay, then succeeds unless the request was aborted. */
  function mockSlowUpload(delaysMs: number[]) {
    mockApi.onPost('/media').reply(async ({ onUploadProgress }: AxiosRequestConfig) => {
      for (const delayMs of delaysMs) {
        jest.advanceTimersByTime(delayMs);
        onUploadProgress({ progress: 0.5 });
      }
      return [201, { id: 'media-1' }];
    });
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('may take longer than 15 seconds while they make progress', async () => {
    mockSlowUpload([14_000, 14_000, 14_000]);

    await expect(uploadFile(TEST_PHOTO)).resolves.toEqual({ id: 'media-1' });
  });

  test('time out after 15 seconds without progress', async () => {
    mockSlowUpload([1000, 15_000]);

    await expect(uploadFile(TEST_PHOTO)).rejects.toMatchObject({ code: 'timeout' });
  });

  test('a connection closed because of a revoked token is reported as 401, not as offline', async () => {
    mockApi.onPost('/media').networkError();
    mockApi.onGet('/me').reply(401);

    await expect(uploadFile(TEST_PHOTO)).rejects.toMatchObject({ status: 401 });
  });
});

describe('media sources', () => {
  test('a relative URL gets the API origin and the token', () => {
    expect(buildMediaSource('/media/1', 'secret')).toEqual({
      uri: 'https://api.test/media/1',
      headers: { Authorization: 'Bearer secret' },
    });
  });

  test('another origin gets no token', () => {
    expect(buildMediaSource('https://example.com/a.jpg', 'secret')).toEqual({ uri: 'https://example.com/a.jpg' });
  });
});
