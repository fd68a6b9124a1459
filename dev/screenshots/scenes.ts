import type { Page } from 'playwright-core';

import { chooseFile, press } from '../browser/steps';

export interface Scene {
  name: string;
  /** Who is signed in. The default is the demo lifter. */
  as?: 'nobody' | 'before setup' | 'beginner';
  path: string;
  /** Takes the screen to the state worth a picture. */
  steps?: (page: Page) => Promise<void>;
}

const HISTORY = `Date,Exercise,Category,Weight (kgs),Reps
2023-03-06,Deadlift,Back,100,5
2023-03-06,Romanian Deadlift,Legs,70,8
2023-04-17,Deadlift,Back,110,5
2023-06-12,Sumo Deadlift,Back,125,2`;

const scrollTo = (text: string) => (page: Page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element: { scrollIntoView(): void }) => element.scrollIntoView());

const drawingShown = (page: Page): Promise<void> =>
  page.getByRole('switch', { name: 'Drawing' }).waitFor();

async function record(page: Page): Promise<void> {
  await press(page, 'Record');
  await press(page, 'Start recording');
  await page.waitForTimeout(1500);
  await press(page, 'Stop recording');
}

/** Every screen. `liftId` is an analysed lift of the demo lifter, and `video` a file to upload. */
export function scenes(liftId: string, video: string): Scene[] {
  const lift = `/lifts/${liftId}`;
  return [
    { name: 'sign-in', as: 'nobody', path: '/' },
    {
      name: 'sign-in-code',
      as: 'nobody',
      path: '/',
      async steps(page) {
        await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example.com');
        await press(page, 'Send code');
      },
    },
    { name: 'setup', as: 'before setup', path: '/' },
    { name: 'log-empty', as: 'beginner', path: '/' },
    { name: 'progress-empty', as: 'beginner', path: '/progress' },
    { name: 'log', path: '/' },
    { name: 'new-set', path: '/', steps: (page) => press(page, 'New set') },
    { name: 'record', path: '/new-set', steps: (page) => press(page, 'Record') },
    { name: 'preview', path: '/new-set', steps: record },
    {
      name: 'upload-offline',
      path: '/',
      async steps(page) {
        await press(page, 'New set');
        await chooseFile(page, 'Upload', video);
        await page.getByText('Video added').waitFor();
        await page.context().setOffline(true);
        await press(page, 'Save and analyse');
      },
    },
    { name: 'lift-detail', path: lift },
    { name: 'edit-set', path: `${lift}/edit` },
    { name: 'analysis', path: `${lift}/analysis` },
    {
      name: 'replay',
      path: `${lift}/analysis`,
      async steps(page) {
        await drawingShown(page);
        await press(page, /^Rep 5, score/);
        await press(page, /^Rounded back.*expected/);
      },
    },
    {
      name: 'scoring',
      path: `${lift}/analysis`,
      steps: (page) => press(page, /^How scoring works/),
    },
    { name: 'full-screen', path: `${lift}/study`, steps: drawingShown },
    { name: 'compare-with', path: `${lift}/compare` },
    { name: 'compare', path: `${lift}/compare/${liftId}`, steps: drawingShown },
    {
      name: 'send-video',
      path: `${lift}/clip`,
      steps: (page) => page.getByRole('button', { name: 'Share', disabled: false }).waitFor(),
    },
    { name: 'share-card', path: `${lift}/share` },
    { name: 'progress', path: '/progress' },
    { name: 'records', path: '/records' },
    { name: 'progress-speed', path: '/progress', steps: scrollTo('Form score') },
    { name: 'progress-more', path: '/progress', steps: scrollTo('Training days') },
    { name: 'leaderboard', path: '/leaderboard' },
    {
      name: 'leaderboard-verified',
      path: '/leaderboard',
      steps: (page) => page.getByRole('switch', { name: 'Verified only' }).click(),
    },
    { name: 'leaderboard-report', path: '/leaderboard', steps: (page) => press(page, /^Rank 1,/) },
    {
      name: 'leaderboard-rules',
      path: '/leaderboard',
      steps: (page) => press(page, /^How ranking/),
    },
    { name: 'profile', path: '/profile' },
    { name: 'hidden-lifters', path: '/profile/hidden' },
    { name: 'edit-bodyweight', path: '/profile/bodyweight' },
    { name: 'delete-account', path: '/profile/delete' },
    { name: 'import', path: '/import' },
    {
      name: 'import-preview',
      path: '/import',
      steps: (page) =>
        chooseFile(page, 'Choose a file', {
          name: 'FitNotes.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from(HISTORY),
        }),
    },
  ];
}
