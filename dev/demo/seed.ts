import { rename } from 'node:fs/promises';

import type { SignedIn } from '@chalkline/shared';
import type { INestApplication } from '@nestjs/common';

import { Sessions } from '../../apps/api/src/auth/sessions';
import { LifterChanges } from '../../apps/api/src/lifters/lifter-changes';
import { addLifts } from '../../apps/api/src/lifts/add-lifts';
import { LiftsService } from '../../apps/api/src/lifts/lifts.service';
import { ProfileService } from '../../apps/api/src/profile/profile.service';
import { UploadService } from '../../apps/api/src/upload/upload.service';
import { drawLifterVideo } from '../drawn-lifter';
import { DEMO_LIFTER, RIVALS, type DemoLifter } from './lifters';
import { trainingOf } from './training';

const SESSIONS_PER_VIDEO = 5;

/** Fills each demo lifter's empty log. Their videos are queued for the analyser like any other. */
export async function seedDemo(app: INestApplication): Promise<void> {
  for (const lifter of [DEMO_LIFTER, ...RIVALS]) {
    const { userId } = await signInAs(app, lifter.email);
    const log = await app.get(LiftsService).list(userId);
    if (log.length === 0) await seedLifter(app, userId, lifter);
  }
}

export async function signInAs(app: INestApplication, email: string): Promise<SignedIn> {
  const sessions = app.get(Sessions);
  return sessions.startWithCode({ email, code: await sessions.createCode(email) });
}

async function seedLifter(
  app: INestApplication,
  userId: string,
  lifter: DemoLifter,
): Promise<void> {
  const { displayName, bodyweightKg, videos } = lifter;
  console.log(`Writing the demo log of ${displayName}…`);
  const now = new Date();
  const sessions = trainingOf(lifter, now);

  await app.get(ProfileService).edit(userId, { displayName, bodyweightKg });
  await app
    .get(LifterChanges)
    .apply({ userId, kind: 'lifts' }, (tx) => addLifts(tx, userId, sessions.flat(), now));

  for (const [index, video] of videos.entries()) {
    const topSet = sessions[index * SESSIONS_PER_VIDEO]?.[0];
    if (!topSet) break;
    await app.get(UploadService).upload(userId, topSet.id, async (path) => {
      await drawLifterVideo(`${path}.mp4`, { ...video, reps: topSet.reps });
      await rename(`${path}.mp4`, path);
    });
  }
}
