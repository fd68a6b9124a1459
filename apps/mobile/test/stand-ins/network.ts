import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { pipeline } from 'node:stream';

import { API_HEADER } from '@chalkline/shared';

/** A connection kept for reuse, then cut, would fail a later call at random. */
const ONE_CALL_ONLY = { connection: 'close' };

/**
 * One phone's connection: a proxy on loopback in front of the server, so that a call which is cut
 * off really fails. A call is named by its method and path, such as `POST /lifts`.
 */
export async function createNetwork(serverUrl: string) {
  const watchers = new Set<(online: boolean) => void>();
  const mishaps = [];
  const calls: string[] = [];
  let connected = true;
  let reachable = true;

  const proxy = createServer((call, reply) => {
    if (!reachable) return call.destroy();
    const name = `${call.method} ${call.url.split('?')[0]}`;
    calls.push(name);
    const mishap = mishaps.find(({ pattern }) => pattern === name || pattern.test?.(name));
    if (!mishap) return forward(call, reply);
    mishaps.splice(mishaps.indexOf(mishap), 1);
    mishap.handle(call, reply);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function forward(call, reply, beforeReplying = async () => {}) {
    const hangUp = (error) => error && reply.destroy();
    const { method, headers } = call;
    const onward = request(serverUrl + call.url, { method, headers, agent: false });
    onward.on('response', async (answer) => {
      await beforeReplying();
      pipeline(
        answer,
        reply.writeHead(answer.statusCode, { ...answer.headers, ...ONE_CALL_ONLY }),
        hangUp,
      );
    });
    call.pipe(onward).on('error', hangUp);
    reply.on('close', () => onward.destroy());
  }

  function replyNext(pattern, status: number, headers: object, body: string) {
    const handle = (call, reply) =>
      call
        .resume()
        .on('end', () => reply.writeHead(status, { ...headers, ...ONE_CALL_ONLY }).end(body));
    mishaps.push({ pattern, handle });
  }

  function setSignal(signal: { connected: boolean; reachable: boolean }) {
    ({ connected, reachable } = signal);
    if (!reachable) proxy.closeAllConnections();
    watchers.forEach((report) => report(connected));
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** The calls that left the phone, oldest first. */
    calls,

    watch(report: (online: boolean) => void) {
      watchers.add(report);
      report(connected);
      return () => void watchers.delete(report);
    },

    goOnline: () => setSignal({ connected: true, reachable: true }),
    /** Airplane mode: calls fail, those under way too, and the phone knows why. */
    goOffline: () => setSignal({ connected: false, reachable: false }),
    /** Wi-Fi that leads nowhere: calls fail while the phone believes that it is online. */
    loseServer: () => setSignal({ connected: true, reachable: false }),

    /** Answers the next such call in the server's place. */
    answerNext(pattern: string | RegExp, status: number, body = {}, headers = {}) {
      const own = { 'Content-Type': 'application/json', [API_HEADER]: '1' };
      replyNext(pattern, status, { ...own, ...headers }, JSON.stringify(body));
    },

    /** Answers the next such call with a Wi-Fi network's own page. */
    showSignInPageNext(pattern: string | RegExp, status: number) {
      replyNext(pattern, status, { 'Content-Type': 'text/html' }, '<h1>Sign in to Gym Wi-Fi</h1>');
    },

    /** The server gets the next such call, but its reply waits. Returns how to let it through. */
    holdNextReply(pattern: string | RegExp) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      mishaps.push({ pattern, handle: (call, reply) => forward(call, reply, () => released) });
      return release;
    },

    /** The next such call neither arrives nor fails. Returns how to cut it off. */
    hangNext(pattern: string | RegExp) {
      let hanging;
      mishaps.push({ pattern, handle: (call) => (hanging = call) });
      return () => hanging.destroy();
    },

    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
