import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { PREVIEW_APP, runExpo } from '../expo';

export interface ServedPreview {
  url: string;
  close(): Promise<void>;
}

/** Bundles the preview and serves it on loopback. `openPhone` tells each page which API to call. */
export async function servePreview(): Promise<ServedPreview> {
  const folder = await mkdtemp(join(tmpdir(), 'chalkline-preview-'));
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', folder], {
    app: PREVIEW_APP,
    apiUrl: 'http://api.invalid',
  });

  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      await rm(folder, { recursive: true });
    },
  };
}
