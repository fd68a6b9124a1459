import { createHash } from 'node:crypto';

import type { Fingerprint } from '@chalkline/analysis/fingerprint';

let made = 0;

/** Of a three-second video that is like no other. */
export function aFingerprint(): Fingerprint {
  made += 1;
  const frames = Array.from({ length: 45 }, (_, index) => ({
    seconds: index / 15,
    cells: createHash('shake128', { outputLength: 256 })
      .update(`${made}:${index}`)
      .digest('base64'),
  }));
  return { frames, pulls: [{ startSeconds: 1, topSeconds: 2 }] };
}
