import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { createContext } from 'react';

import { useProvided } from '@/use-provided';

export type Api = AxiosInstance;

/** Long enough for one bar of signal, short enough that a dead connection is noticed. */
const TIMEOUT_MS = 20_000;

interface ApiOptions {
  baseUrl: string;
  /** A client speaks for one sign-in, so one account's work is never sent as another's. */
  token?: string;
  onUnauthorised?: () => void;
}

export function createApi({ baseUrl, token, onUnauthorised }: ApiOptions): Api {
  const api = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorised?.();
    throw error;
  });
  return api;
}

export const ApiContext = createContext<Api | null>(null);

/** The signed-in lifter's client. */
export function useApi(): Api {
  return useProvided(ApiContext, 'API client');
}
