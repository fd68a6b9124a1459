import { readFile } from 'node:fs/promises';

import { createAnalyser } from '@chalkline/analysis';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { launchChromium, openPhone } from '../../dev/browser/phone-page';
import { servePreview } from '../../dev/browser/serve-preview';
import { chooseFile, press } from '../../dev/browser/steps';
import { drawLifterVideo } from '../../dev/drawn-lifter';
import { anEmail } from '../support/lifter';
import { startTestServer } from '../support/test-server';
import { scratchPath } from '../support/videos';
import { COLD_BUNDLE_MS } from '../support/wait-for';

const deadlifts = scratchPath();
const squats = scratchPath();
let server, preview, browser;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await servePreview();
  server = await startTestServer({ analyser: await createAnalyser(), cors: true });
  await drawLifterVideo(deadlifts, { reps: 3 });
  await drawLifterVideo(squats, { reps: 3, scene: 'squat' });
}, COLD_BUNDLE_MS);

afterAll(async () => {
  await browser?.close();
  await Promise.all([server?.close(), preview?.close()]);
});

async function openApp(account) {
  const page = await openPhone(browser, { previewUrl: preview.url, apiUrl: server.url, account });
  onTestFinished(() => page.close());
  await page.goto('/');
  return page;
}

async function saveTriple(page, video) {
  await press(page, 'New set');
  await page.getByRole('textbox', { name: 'Weight (kg)' }).fill('140');
  await page.getByRole('textbox', { name: 'Reps' }).fill('3');
  await chooseFile(page, 'Upload', video);
  await page.getByText('Video added').waitFor();
  await press(page, 'Save and analyse');
}

/** All that the app says, once it shows this text. */
async function textOnceShown(page, text) {
  await page.getByText(text).last().waitFor();
  return page.locator('body').innerText();
}

test('a new lifter signs in, sets up, and gets a filmed set verified', async () => {
  const email = anEmail();
  const page = await openApp();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await press(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.mail.codeFor(email));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Sam');
  await press(page, 'Save');
  await saveTriple(page, deadlifts);

  expect(await textOnceShown(page, 'How scoring works')).toContain('Verified');
  expect(await page.getByRole('button', { name: /^Rep \d, score/ }).count()).toBe(3);
});

test('a squat comes back as not a deadlift, with a way to retry', async () => {
  const page = await openApp(await server.signUp());

  await saveTriple(page, squats);

  expect(await textOnceShown(page, 'Retry')).toContain('not a deadlift');
});

test('a set filmed offline is analysed once the signal is back', async () => {
  const page = await openApp(await server.signUp());
  await page.getByText('No lifts yet').waitFor();
  await page.context().setOffline(true);
  await saveTriple(page, deadlifts);
  await page.getByText('Waiting to upload').last().waitFor();

  await page.context().setOffline(false);

  expect(await textOnceShown(page, 'How scoring works')).toContain('Rep 3');
});

test('an analysed set exports as a 1080 × 1350 PNG', async () => {
  const page = await openApp(await server.signUp());
  await saveTriple(page, deadlifts);
  await page.getByText('How scoring works').waitFor();
  await press(page, 'Share Card');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);

  const png = await readFile(await download.path());
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
});
