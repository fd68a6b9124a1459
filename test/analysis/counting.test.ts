import { createAnalyser } from '@chalkline/analysis';
import { expect, test } from 'vitest';
import { aDrawnSet } from '../support/drawn-sets';
import { ffmpeg } from '../support/videos';

const analyser = await createAnalyser();
const reportOf = async (path) => (await analyser.analyse(path)).report;
const filtered = (path, filters) => ffmpeg(`-i ${path} -vf ${filters} -preset ultrafast`);
const dimmedTo = (share) => `colorchannelmixer=rr=${share}:gg=${share}:bb=${share}`;

const triple = await aDrawnSet({ reps: 3 });

test('a set of three is three reps: setting up and standing up afterwards are not', async () => {
  expect((await reportOf(triple.path)).reps.map((rep) => rep.completed)).toEqual([
    true,
    true,
    true,
  ]);
});

test('each lockout is timed to within half a second', async () => {
  const { reps } = await reportOf(triple.path);

  expect(reps.map((rep) => rep.lockoutSeconds)).toEqual(
    triple.reps.map((rep) => expect.closeTo(rep.lockoutSeconds, 0)),
  );
});

test('a five-second grinder is one rep', async () => {
  const { path } = await aDrawnSet({ reps: 1, speedMps: 0.11 });

  expect((await reportOf(path)).detectedReps).toBe(1);
});

test('a pull that stalls at the knee gets feedback, but is not counted', async () => {
  const report = await reportOf((await aDrawnSet({ reps: 1, missedAttempt: true })).path);

  expect(report).toMatchObject({
    detectedReps: 1,
    reps: [{ completed: true }, { completed: false }],
  });
});

test('a miss with no rep before it is analysed, not refused', async () => {
  const report = await reportOf((await aDrawnSet({ reps: 0, missedAttempt: true })).path);

  expect(report).toMatchObject({
    errorReason: null,
    detectedReps: 0,
    reps: [{ completed: false }],
  });
});

test('a clip that ends at lockout keeps its last rep', async () => {
  const cut = await filtered(triple.path, `trim=end=${triple.reps[2].lockoutSeconds + 0.1}`);

  expect((await reportOf(cut)).detectedReps).toBe(3);
});

test('standing up from a bar that stays on the floor is not a deadlift', async () => {
  const letGoSeconds = (await reportOf(triple.path)).reps[2].endSeconds + 0.2;
  const ending = await filtered(triple.path, `trim=start=${letGoSeconds},setpts=PTS-STARTPTS`);

  expect((await reportOf(ending)).errorReason).toBe('not a deadlift');
});

test('a small lifter at the edge of a wide picture is found', async () => {
  const wide = await filtered(triple.path, 'scale=324:576,pad=1280:720:40:100:gray');

  expect((await reportOf(wide)).detectedReps).toBe(3);
});

test('someone squatting in the middle of the picture does not hide the deadlift beside them', async () => {
  const squat = await aDrawnSet({ reps: 5, scene: 'squat' });
  const both = await ffmpeg(
    `-i ${triple.path} -i ${squat.path} -lavfi hstack=shortest=1,pad=iw*1.3:ih:0:0:gray -preset ultrafast`,
  );

  expect((await reportOf(both)).detectedReps).toBe(3);
});

test('a dim gym between black side bars is not too dark', async () => {
  const dim = await filtered(triple.path, `${dimmedTo(0.35)},pad=ih*16/9:ih:-1`);

  expect((await reportOf(dim)).detectedReps).toBe(3);
});

test('a set with the lights off is "video too dark"', async () => {
  const dark = await filtered(triple.path, dimmedTo(0.06));

  expect((await reportOf(dark)).errorReason).toBe('video too dark');
});

test('a squat is "not a deadlift"', async () => {
  const { path } = await aDrawnSet({ reps: 2, scene: 'squat' });

  expect((await reportOf(path)).errorReason).toBe('not a deadlift');
});

test('a bar with no one near it is "no lifter detected"', async () => {
  const { path } = await aDrawnSet({ reps: 0, scene: 'empty' });

  expect(await analyser.analyse(path)).toMatchObject({
    report: { errorReason: 'no lifter detected' },
    track: null,
  });
});
