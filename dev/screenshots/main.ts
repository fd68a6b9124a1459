import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium, openPhone } from '../browser/phone-page';
import { servePreview } from '../browser/serve-preview';
import { dropDatabase } from '../database';
import { startDevServer } from '../dev-server';
import { drawLifterVideo } from '../drawn-lifter';
import { requireDatabase } from '../requirements';
import { prepareCast } from './cast';
import { scenes, type Scene } from './scenes';
import { strip } from './strip';

const FOLDER = '.data/screenshots';
const README_PICTURE = 'docs/screens.png';
const README_SCENES = ['log', 'analysis', 'replay', 'progress', 'leaderboard'];
const DATABASE = `chalkline_screenshots_${process.pid}`;
const API_PORT = '3050';
/** Longer than any animation, scroll or seek. */
const SETTLE_MS = 1200;

async function loaded(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|Reading|Opening)/ })
    .first()
    .waitFor({ state: 'hidden' });
}

async function photograph(page: Page, scene: Scene, path: string): Promise<void> {
  await page.goto(scene.path);
  await loaded(page);
  await scene.steps?.(page);
  await loaded(page);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
  await page.close();
  console.log(path);
}

const apiUrl = `http://127.0.0.1:${API_PORT}`;
const scratch = await mkdtemp(join(tmpdir(), 'chalkline-screenshots-'));
const video = join(scratch, 'lift.mp4');
const [browser, preview] = await Promise.all([launchChromium(), servePreview()]);
const server = await startDevServer({
  DATABASE_URL: await requireDatabase(DATABASE),
  MEDIA_DIR: scratch,
  PUBLIC_URL: apiUrl,
  HOST: '127.0.0.1',
  PORT: API_PORT,
});

try {
  await drawLifterVideo(video, { reps: 5 });
  const { accounts, analysedLiftId } = await prepareCast(server.app);
  for (const scene of scenes(analysedLiftId, video)) {
    const phone = { previewUrl: preview.url, apiUrl, account: accounts[scene.as ?? 'demo'] };
    await Promise.all(
      (['dark', 'light'] as const).map(async (colorScheme) => {
        const page = await openPhone(browser, { ...phone, colorScheme });
        await photograph(page, scene, join(FOLDER, `${scene.name}-${colorScheme}.png`));
      }),
    );
  }
  await writeFile(
    README_PICTURE,
    await strip(README_SCENES.map((name) => join(FOLDER, `${name}-dark.png`))),
  );
} finally {
  await browser.close();
  await Promise.all([server.close(), preview.close()]);
  await Promise.all([dropDatabase(DATABASE), rm(scratch, { recursive: true })]);
}
