import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from './generated/api.schemas';

export const OFFLINE_MESSAGE = "You're offline";
const TIMEOUT_MESSAGE = 'This is taking too long. Check your connection and try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

/** Every failed request rejects with this error. `message` is written for the user. */
export class ApiError extends Error {
  readonly code: string;
  /** One message per request field. */
  readonly fields: Record<string, string>;
  /** The HTTP status, or undefined when no response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, fields = {} }: ErrorBody, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: OFFLINE_MESSAGE });
}

export function createTimeoutError() {
  return new ApiError({ code: 'timeout', message: TIMEOUT_MESSAGE });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error))
    return new ApiError({ code: 'unknown', message: FALLBACK_MESSAGE });
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return isTimeout ? createTimeoutError() : createOfflineError();
  }
  // A proxy's error page has no error body.
  const { code = 'server_error', message = FALLBACK_MESSAGE, fields } = error.response.data ?? {};
  return new ApiError({ code, message, fields }, error.response.status);
}

/** Returns a message for the user, never the text of an unexpected exception. */
export function getErrorMessage(error: unknown) {
  return toApiError(error).message;
}

export function hasErrorCode(error: unknown, code: string) {
  return error instanceof ApiError && error.code === code;
}

export function isOfflineError(error: unknown) {
  return hasErrorCode(error, 'offline');
}

export function isNotFoundError(error: unknown) {
  return error instanceof ApiError && error.status === 404;
}

/** A rejection handler that resolves to null for a 404 and rethrows any other error. */
export function ignoreNotFound(error: unknown) {
  if (isNotFoundError(error)) return null;
  throw error;
}

/** Whether the same request may succeed later: no response, a rate limit or a server failure. */
export function isTransientError(error: unknown) {
  return error instanceof ApiError && (error.status === undefined || error.status === 429 || error.status >= 500);
}
