import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';

import { useSessionStore } from '@/store/session.store';

import { ApiError, convertToApiError } from './errors';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Makes a 401 response reject without opening Sign in. */
    skipSignInPrompt?: boolean;
  }

  interface InternalAxiosRequestConfig {
    /** The user who was signed in when the request was sent. */
    userId?: string;
  }
}

type QueryValue = string | number | boolean | readonly (string | number)[] | null | undefined;

/** The largest `limit` that the API accepts for a list. */
export const MAX_PAGE_SIZE = 50;
const REQUEST_TIMEOUT_MS = 15_000;

/** Joins lists with commas, as the API expects, and omits empty values. */
function serializeParams(params: Record<string, QueryValue>): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    const text = Array.isArray(value) ? value.join(',') : String(value ?? '');
    if (text !== '') searchParams.append(name, text);
  }
  return searchParams.toString();
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!onlineManager.isOnline()) {
    throw new ApiError({ code: 'offline', message: `Cannot request ${config.url}: the device is offline` });
  }

  const { token, user } = useSessionStore.getState();
  if (token) config.headers.setAuthorization(`Bearer ${token}`);
  config.userId = user?.id;
  return config;
}

function throwApiError(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  throw convertToApiError(error);
}

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeParams,
  // Reports a timeout as ETIMEDOUT, which distinguishes it from an aborted connection.
  transitional: { clarifyTimeoutError: true },
});

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(undefined, throwApiError);

/** The server sends its own photos as root-relative paths, so that no host name is stored with them. */
export function resolvePhotoUrl(photo: string): string {
  return apiClient.getUri({ url: photo });
}
