import { readFile, writeFile } from 'node:fs/promises';
import { createAnalyser } from '@chalkline/analysis';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { aVideo, ffmpeg } from '../support/videos';
import { waitFor } from '../support/wait-for';

const analyser = await createAnalyser();

/** Quick to make, and slow enough to decode that it can be caught in the act. */
const oneSecond = await aVideo({
  size: '3840x2160',
  fps: 30,
  options: '-preset ultrafast -crf 40',
});
const heavy = await ffmpeg(`-stream_loop 58 -i ${oneSecond} -c copy`);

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
