import { failedReport } from '@chalkline/shared';
import { screen, waitFor } from '@testing-library/react-native';

import {
  analyseNextAs,
  expectOnServer,
  findRow,
  holdAnalyses,
  openApp,
  leaveUploadProgress,
  openLog,
  press,
  record,
  restartApp,
  sampleVideoPath,
  saveFilmedSet,
  signUpLifter,
} from '../support';

const UPLOAD = /^POST .*\/video$/;
const BUSY = { report: failedReport('service busy'), track: null };

const findAnalysis = () => screen.findByLabelText(/^Range of motion/);

test('acceptance check 7: a video saved offline waits, then is analysed on reconnecting', async () => {
  const { device } = await openLog([{ weightKg: 200 }]);
  device.network.goOffline();
  await saveFilmedSet();
  await screen.findByText(/They will send when you are back online/);
  await leaveUploadProgress();
  await findRow('140 kg × 5, Waiting to upload');

  device.network.goOnline();

  expect(await findRow('140 kg × 5, Verified, Form score 86')).toBeVisible();
});

test('a queued video outlives a killed app', async () => {
  const { lifter, device } = await openLog();
  device.network.goOffline();
  await saveFilmedSet();
  await screen.findByText('Set saved');

  screen.unmount();
  device.network.goOnline();
  await openApp({ device });

  await expectOnServer(lifter, [{ status: 'analysed' }]);
});

test('Upload Progress shows the upload, then "Analysing…", then the analysis', async () => {
  const { lifter, device } = await openLog();
  const finishUpload = device.network.holdNextReply(UPLOAD);
  const finishAnalysis = await holdAnalyses(lifter);

  await saveFilmedSet();
  await screen.findByRole('progressbar', { name: 'Upload', value: { now: 100 } });
  finishUpload();
  await screen.findByText('Analysing…');
  await finishAnalysis();

  expect(await findAnalysis()).toBeVisible();
  expect(screen.queryByText(/^Your form scored/)).toBeNull();
});

test('a toast brings the result to a lifter who has left', async () => {
  const { lifter } = await openLog();
  const finishAnalysis = await holdAnalyses(lifter);
  await saveFilmedSet();
  await leaveUploadProgress();
  await findRow(/Analysing/);

  await finishAnalysis();
  await screen.findByText('Your form scored 86');
  await press('View');

  expect(await findAnalysis()).toBeVisible();
});

test('a lift can take a video later', async () => {
  await openLog([{}]);
  await press(/^140 kg/);

  await press('Upload');

  expect(await findAnalysis()).toBeVisible();
});

test('Retry sends the kept video again after a failed analysis, also after a restart', async () => {
  const { lifter, device } = await openLog();
  await analyseNextAs(lifter, BUSY);
  await saveFilmedSet();
  await screen.findByText(/service busy/);
  await restartApp(device);
  await press(/Analysis failed/);

  await press('Retry');

  expect(await findAnalysis()).toBeVisible();
});

test('a video that the server refuses shows the cause, and another can take its place', async () => {
  const { device } = await openLog();
  device.network.answerNext(UPLOAD, 422, { message: 'No.', fields: { video: 'It is empty.' } });
  await saveFilmedSet();
  await screen.findByText('It is empty.');

  await press('Upload');

  await findAnalysis();
  await waitFor(() => expect(device.videoFolder.count()).toBe(0));
});

test('a lift that failed from another phone asks for a video', async () => {
  const lifter = await signUpLifter();
  const { id } = await lifter.saveLift();
  await analyseNextAs(lifter, BUSY);
  await lifter.upload(id, sampleVideoPath);
  await lifter.waitForResult(id);

  await openApp({ lifter, url: `/lifts/${id}` });

  expect(await screen.findByText(/Choose one to retry/)).toBeVisible();
});

test('a file that is no video is not offered again', async () => {
  const { device } = await openLog();
  device.network.answerNext(UPLOAD, 422, { message: 'No.', fields: { video: 'It is no video.' } });

  await saveFilmedSet();

  expect(await screen.findByText('Choose another video')).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a video past the day’s limit says why it waits, and until when', async () => {
  const { device } = await openLog();
  device.network.answerNext(UPLOAD, 429, { message: 'That is 10 GB.' }, { 'Retry-After': '7200' });

  await saveFilmedSet();

  expect(await screen.findByText('That is 10 GB.')).toBeVisible();
  expect(screen.getByText(/^It will be sent at \d\d:\d\d$/)).toBeVisible();
});

test('a video that finds the account full says so, and Retry sends it once there is room', async () => {
  const { device } = await openLog();
  device.network.answerNext(UPLOAD, 422, { message: 'No.', fields: { storage: 'Make room.' } });
  await saveFilmedSet();
  await screen.findByText('No score: storage full');
  await screen.findByText('Make room.');

  await press('Retry');

  expect(await findAnalysis()).toBeVisible();
});

test('a connection that hangs is explained, and Try now gets past it', async () => {
  const { device } = await openLog();
  device.network.hangNext('POST /lifts');
  await saveFilmedSet();
  await screen.findByText('Waiting for the connection');

  await press('Try now');

  expect(await findAnalysis()).toBeVisible();
});

test('a take for a saved set outlives an app that is closed in Preview', async () => {
  const { device } = await openLog([{}]);
  await press(/^140 kg/);
  await press('Record');
  await record();
  await screen.findByText('Use video');

  await restartApp(device);
  await press('Use it');

  expect(await findAnalysis()).toBeVisible();
});
