import { onlineManager } from '@tanstack/react-query';
import axios, { isCancel, type AxiosError, type AxiosInstance } from 'axios';
import { createContext } from 'react';

import { statusOf } from '@/lib/api-errors';
import { useProvided } from '@/lib/use-provided';

export type Api = AxiosInstance;

/** Long enough for one bar of signal, short enough that a dead connection is noticed. */
const TIMEOUT_MS = 20_000;

/** Refusals that ordinary use brings about, and that the app has an answer to. */
const EXPECTED_STATUSES = [401, 404, 409, 410, 413, 422, 429];

interface ApiOptions {
  baseUrl: string;
  /** A client speaks for one sign-in, so one account's work is never sent as another's. */
  token?: string;
  onAuthorised?: () => void;
  onUnauthorised?: () => void;
  /** Told of each failed call that points to a fault in the app or the server. */
  onFault?: (error: Error) => void;
}

export function createApi(options: ApiOptions): Api {
  const { baseUrl, token, onAuthorised, onUnauthorised, onFault } = options;
  const api = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
  api.interceptors.response.use(
    (reply) => {
      onAuthorised?.();
      return reply;
    },
    (error: AxiosError) => {
      if (statusOf(error) === 401) onUnauthorised?.();
      if (isFault(error)) onFault?.(error);
      throw error;
    },
  );
  return api;
}

function isFault(error: unknown): boolean {
  const status = statusOf(error);
  if (status === null) return onlineManager.isOnline() && !isCancel(error);
  return !EXPECTED_STATUSES.includes(status);
}

export const ApiContext = createContext<Api | null>(null);

/** The signed-in lifter's client. */
export function useApi(): Api {
  return useProvided(ApiContext, 'API client');
}
