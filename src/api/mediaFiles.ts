import { onlineManager } from '@tanstack/react-query';

import { getServices } from '@/services/registry';
import type { LocalFile } from '@/services/types';

import { buildAuthorizationHeaders, getToken } from './client';
import { createOfflineError, isOfflineError } from './errors';
import { getMe } from './generated/me';
import { uploadMedia } from './generated/media';

/** Resolves a URL that is relative to the API. The token is sent to no other origin. */
export function buildMediaSource(url: string, token: string | null) {
  if (!url.startsWith('/')) return { uri: url };
  return { uri: getServices().apiUrl + url, headers: buildAuthorizationHeaders(token) };
}

/** Downloads an API file with the session token. Resolves to its local URI. */
export async function downloadFile(url: string, fileName: string) {
  if (!onlineManager.isOnline()) throw createOfflineError();
  const { uri, headers } = buildMediaSource(url, getToken());
  return getServices().files.downloadFile(uri, fileName, headers);
}

/** Uploads a photo or a video to `POST /media`. `onProgress` receives a fraction from 0 to 1. */
export async function uploadFile(localFile: LocalFile, onProgress?: (progress: number) => void, signal?: AbortSignal) {
  const file = await getServices().files.createMultipartFile(localFile);
  const type = localFile.mimeType.startsWith('video/') ? 'video' : undefined;
  try {
    return await uploadMedia(
      { file, type },
      { signal, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) },
    );
  } catch (error) {
    // A server that rejects the token may close the connection mid-body, which looks like a network failure.
    // A request without a body rejects with the actual cause.
    if (isOfflineError(error)) await getMe();
    throw error;
  }
}
