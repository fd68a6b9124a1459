import { readFile, writeFile } from 'node:fs/promises';
import { createAnalyser } from '@chalkline/analysis';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { aVideo, ffmpeg } from '../support/videos';
import { waitFor } from '../support/wait-for';

const analyser = await createAnalyser();

/** Quick to make, but its 3,500 frames of 10-bit 4K take far longer to decode than any test here waits. */
const tenth = await ffmpeg(
  '-f lavfi -i color=gray:size=3840x2160:rate=60:duration=0.1 -pix_fmt yuv444p10le -preset ultrafast',
);
const heavy = await ffmpeg(`-stream_loop 590 -i ${tenth} -c copy`);

async function isDecoding(path) {
  const { stdout } = await execa({ lines: true })`ps -A -ww -o args`;
  return stdout.some((command) => command.startsWith('ffmpeg') && command.includes(path));
}

test('an aborted analysis rejects with the reason, and its ffmpeg has gone by then', async () => {
  const controller = new AbortController();
  const analysing = analyser.analyse(heavy, { signal: controller.signal });
  await waitFor('decoding to start', () => isDecoding(heavy));

  controller.abort(new Error('The lift was deleted.'));

  await expect(analysing).rejects.toThrow('The lift was deleted.');
  expect(await isDecoding(heavy)).toBe(false);
});

test('when the analysing process is killed, its ffmpeg ends by itself', async () => {
  const cli = execa({ reject: false })`${process.execPath}
    --import @swc-node/register/esm-register packages/analysis/cli/analyse.ts ${heavy}`;
  await waitFor('decoding to start', () => isDecoding(heavy));

  cli.kill('SIGKILL');

  await expect.poll(() => isDecoding(heavy), { timeout: 10_000 }).toBe(false);
});

test('a video over the limit is refused', async () => {
  const path = await aVideo({ seconds: 62, fps: 2 });

  await expect(analyser.analyse(path)).rejects.toThrow('longer than 60 seconds');
});

test('a video whose index is sound but whose frames are rubbish is refused as damaged', async () => {
  const path = await aVideo({ options: '-movflags +faststart' });
  const bytes = await readFile(path);
  await writeFile(path, bytes.fill(0x55, bytes.indexOf('mdat') + 4));

  await expect(analyser.analyse(path)).rejects.toThrow('cut short or damaged');
});

test('missing models are named, with the command that makes them', async () => {
  await expect(createAnalyser({ modelsDir: '/nowhere' })).rejects.toThrow('npm run models');
});
