import { readFile } from 'node:fs/promises';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { anUploadedLift, playbackCopyOf } from '../support/filmed-lift';
import { aLift } from '../support/lifter';
import { startTestServer } from '../support/test-server';
import { aVideo, inspect } from '../support/videos';
import { waitFor } from '../support/wait-for';

const server = await startTestServer();
const sam = await server.signUp();
afterAll(() => server.close());

const NOTE = 'Back felt sore';
const [storedToken] = sam.token.split('.');

/** The whole log, once it mentions `text`. */
async function logWith(text) {
  await waitFor(`"${text}" to be logged`, () => server.logLines.join('').includes(text));
  return server.logLines.join('');
}

describe('the log', () => {
  test('of a whole visit holds no token, code, address, note or signed URL', async () => {
    const { id } = await anUploadedLift(sam, { note: NOTE });
    const url = new URL((await sam.waitForPlayback(id)).url);
    await fetch(url, { method: 'HEAD' });

    const log = await logWith(url.pathname);

    expect(log).not.toMatch(new RegExp(`\\b(?<!"pid":)${server.mail.codeFor(sam.email)}\\b`));
    for (const secret of [storedToken, sam.email, NOTE, url.searchParams.get('signature')]) {
      expect(log).not.toContain(secret);
    }
  });

  test('of a failed write names the failure and not the note', async () => {
    await server.query('alter table lifts add constraint refuse_all check (false) not valid');
    onTestFinished(() => server.query('alter table lifts drop constraint refuse_all'));

    await sam.post('/lifts', aLift({ note: NOTE }));

    expect(await logWith('refuse_all')).not.toContain(NOTE);
  });

  test('of a failed session check names the failure and not the token', async () => {
    await server.query('alter table sessions rename to hidden');
    onTestFinished(() => server.query('alter table hidden rename to sessions'));

    await sam.get('/me');

    expect(await logWith('does not exist')).not.toContain(storedToken);
  });
});

test('a phone’s HTTP cache is told to keep no answer, not even a video', async () => {
  const { id } = await anUploadedLift(sam);
  const { pathname, search } = new URL((await sam.waitForPlayback(id)).url);

  for (const path of ['/me', '/lifts', '/lifts/export', pathname + search]) {
    expect((await sam.get(path)).headers.get('cache-control')).toBe('no-store');
  }
});

test.each([
  [
    'an Android phone',
    'mp4',
    '-metadata location=+51.5007-000.1246/ -metadata:s:v handler_name=Pixel',
  ],
  [
    'an iPhone',
    'mov',
    `-movflags use_metadata_tags -metadata com.apple.quicktime.model=iPhone
     -metadata com.apple.quicktime.location.ISO6709=+51.5007-000.1246/`,
  ],
])('stored video from %s holds no location or device', async (_phone, extension, options) => {
  const original = await aVideo({ options, extension });
  expect(JSON.stringify(await inspect(original))).toContain('+51.5');

  const copy = await playbackCopyOf(sam, original);

  expect(JSON.stringify(await inspect(copy))).not.toContain('+51.5');
  expect(await readFile(copy, 'latin1')).not.toMatch(/51\.5007|iPhone|Pixel/);
});
