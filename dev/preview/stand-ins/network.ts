import type { WatchNetwork } from '@/device/network';

/** Starts online whatever the browser says, since the preview's server is on this computer. */
export const watchNetwork: WatchNetwork = (report) => {
  const listening = new AbortController();
  window.addEventListener('online', () => report(true), { signal: listening.signal });
  window.addEventListener('offline', () => report(false), { signal: listening.signal });
  report(true);
  return () => listening.abort();
};
