import { API_HEADER } from '@chalkline/shared';
import axios, { AxiosError } from 'axios';

import { createApi } from '../../apps/mobile/src/data/api/client';
import { waitFor } from '../support/wait-for';

/** What becomes of a call. `send` passes it to the real server. */
type Mishap = (send: () => Promise<unknown>, signal?: AbortSignal) => Promise<unknown>;

const noAnswer = () => Promise.reject(new AxiosError('Network Error'));

export const lostCall: Mishap = noAnswer;
export const lostReply: Mishap = (send) => send().then(noAnswer, noAnswer);

/** Neither arrives nor fails, until the app gives it up. */
export const stall: Mishap = (_send, signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => resolve(noAnswer())));

/** A refusal, as if from the server. */
export function answer(
  status: number,
  data = { message: 'Try again later.' },
  headers = {},
): Mishap {
  const response = { status, data, headers: { [API_HEADER]: '1', ...headers } };
  return () => Promise.reject(Object.assign(new AxiosError(), { response }));
}

/** A Wi-Fi network's own page, in the server's place. */
export function signInPage(status: number): Mishap {
  const response = { status, data: '<h1>Sign in to Gym Wi-Fi</h1>', headers: {} };
  return async () => {
    if (status < 300) return response;
    throw Object.assign(new AxiosError(), { response });
  };
}

/** A phone's way to the server. A call is named by its method and path, such as `POST /lifts`. */
export class Connection {
  readonly calls: string[] = [];
  private readonly replies: Promise<unknown>[] = [];
  private mishaps: { pattern: RegExp; mishap: Mishap }[] = [];

  client(baseUrl: string, token: string, life: AbortSignal) {
    const send = (call) => {
      const reply = axios.getAdapter('http')(call);
      this.replies.push(reply);
      return reply;
    };
    const api = createApi({ baseUrl, token });
    api.defaults.adapter = (call) => {
      if (life.aborted) return noAnswer();
      const name = `${call.method.toUpperCase()} ${call.url}`;
      this.calls.push(name);
      const next = this.mishaps.find(({ pattern }) => pattern.test(name));
      this.mishaps = this.mishaps.filter((each) => each !== next);
      return next ? next.mishap(() => send(call), call.signal) : send(call);
    };
    return api;
  }

  next(pattern: RegExp, mishap: Mishap, times = 1) {
    for (let time = 0; time < times; time++) this.mishaps.push({ pattern, mishap });
  }

  /** The server answers the next such call, and its reply waits on the way back. */
  holdNextReply(pattern: RegExp) {
    let release: () => void;
    this.next(pattern, (send) => send().finally(() => new Promise<void>((go) => (release = go))));
    return { answered: () => waitFor('the answer', () => release), release: () => release() };
  }

  /** Resolves once the server has dealt with every call so far. */
  async landed() {
    await Promise.allSettled(this.replies);
  }

  mend() {
    this.mishaps = [];
  }

  count(pattern: RegExp) {
    return this.calls.filter((call) => pattern.test(call)).length;
  }
}
