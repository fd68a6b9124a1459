import { API_HEADER } from '@chalkline/shared';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import { createContext } from 'react';

import { refusalOf, statusOf } from '../../lib/api-errors';
import { useProvided } from '../../lib/use-provided';

export type Api = AxiosInstance;

/** Why the server takes a token no more. */
export type SignOutReason = 'expired' | 'deleted';

/** Long enough for one bar of signal, short enough that a dead connection is noticed. */
const TIMEOUT_MS = 20_000;

/** Refusals that ordinary use brings about, and that the app has an answer to. */
const EXPECTED_STATUSES = [401, 404, 409, 410, 413, 422, 429];

interface ApiOptions {
  baseUrl: string;
  /** A client speaks for one sign-in, so one account's work is never sent as another's. */
  token?: string;
  onUnauthorised?: (reason: SignOutReason) => void;
  /** Told of each failed call that points to a fault in the app or the server. */
  onFault?: (error: Error) => void;
}

export function createApi({ baseUrl, token, onUnauthorised, onFault }: ApiOptions): Api {
  const api = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
  api.interceptors.response.use(requireOwnReply, (error: AxiosError) => {
    if (error.response) requireOwnReply(error.response);
    throw error;
  });
  api.interceptors.response.use(null, (error: AxiosError) => {
    if (statusOf(error) === 401) {
      onUnauthorised?.(refusalOf(error)?.accountDeleted ? 'deleted' : 'expired');
    }
    if (isFault(error)) onFault?.(error);
    throw error;
  });
  return api;
}

/** A Wi-Fi sign-in page or a proxy can answer with any status. That counts as no answer at all. */
function requireOwnReply(reply: AxiosResponse): AxiosResponse {
  if (API_HEADER in reply.headers) return reply;
  const message = `A ${reply.status} came from somewhere other than the server`;
  throw new AxiosError(message, AxiosError.ERR_NETWORK, reply.config);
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
