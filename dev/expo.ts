import { fileURLToPath } from 'node:url';

import { getConfig } from '@expo/config';
import { execa, type Options } from 'execa';

export const PHONE_APP = new URL('../apps/mobile/', import.meta.url);
export const PREVIEW_APP = new URL('preview/', import.meta.url);

interface ExpoRun extends Pick<Options, 'stdio' | 'cancelSignal' | 'reject'> {
  app: URL;
  /** The server that the bundled app will call. */
  apiUrl: string;
}

export async function runExpo(
  command: string[],
  { app, apiUrl, ...options }: ExpoRun,
): Promise<void> {
  await execa('expo', command, {
    cwd: app,
    preferLocal: true,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
}

/** The identifier that `app.config.ts` gives the iOS app. */
export function readBundleId(): string | undefined {
  return getConfig(fileURLToPath(PHONE_APP), { skipPlugins: true }).exp.ios?.bundleIdentifier;
}
