import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';

import { getServices } from '../services/registry';
import { createOfflineError, createTimeoutError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

type Authentication = { getToken: () => string | null; onUnauthorized: () => void };

let authentication: Authentication | undefined;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `id=1&id=2`.
  paramsSerializer: { indexes: null },
});

export function setAuthentication(value: Authentication) {
  authentication = value;
}

export function getToken() {
  return authentication?.getToken() ?? null;
}

export function buildAuthorizationHeaders(token: string | null) {
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

/** Sends every request of the generated client. Resolves to the response body or rejects with `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<Body> {
  if (!onlineManager.isOnline()) throw createOfflineError();
  const token = getToken();
  const request = {
    baseURL: getServices().apiUrl,
    ...config,
    ...options,
    headers: { ...buildAuthorizationHeaders(token), ...config.headers, ...options?.headers },
  };
  try {
    const response = await (request.data instanceof FormData
      ? sendUpload<Body>(request)
      : httpClient.request<Body>(request));
    return response.data;
  } catch (error) {
    const apiError = toApiError(error);
    // A late response to an earlier session's request must not end the current session.
    if (apiError.status === 401 && token && token === getToken()) authentication?.onUnauthorized();
    throw apiError;
  }
}

/** Applies the timeout to inactivity instead of total time, so that a slow upload can finish. */
async function sendUpload<Body>(config: AxiosRequestConfig) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  if (config.signal?.aborted) abortUpload();
  config.signal?.addEventListener?.('abort', abortUpload);
  let inactivityTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  try {
    return await httpClient.request<Body>({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress(event) {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
        config.onUploadProgress?.(event);
      },
    });
  } catch (error) {
    throw controller.signal.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(inactivityTimer);
  }
}
