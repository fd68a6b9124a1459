import type { SignedIn } from '@chalkline/shared';
import type { INestApplication } from '@nestjs/common';

import { Sessions } from '../../apps/api/src/auth/sessions';
import { randomCode, SignInCodes } from '../../apps/api/src/auth/sign-in-codes';
import { LifterChanges } from '../../apps/api/src/lifts/lifter-changes';
import { addLifts } from '../../apps/api/src/lifts/lifts.repository';
import { LiftsService } from '../../apps/api/src/lifts/lifts.service';
import { ProfileService } from '../../apps/api/src/profile/profile.service';
import { UploadService } from '../../apps/api/src/videos/upload/upload.service';
import { drawLifterVideo, type DrawingOptions } from '../drawn-lifter';
import { DEMO_LIFTER, RIVALS, type DemoLifter } from './lifters';
import { trainingOf } from './training';

interface SetToFilm {
  userId: string;
  liftId: string;
  video: DrawingOptions;
}

/** Fills each demo lifter's empty log, and gives the new sets that are to have a video. */
export async function seedLogs(app: INestApplication): Promise<SetToFilm[]> {
  const toFilm: SetToFilm[] = [];
  for (const lifter of [DEMO_LIFTER, ...RIVALS]) {
    const { userId } = await signInAs(app, lifter.email);
    const log = await app.get(LiftsService).list(userId);
    if (log.length === 0) toFilm.push(...(await seedLog(app, userId, lifter)));
  }
  return toFilm;
}

/** Draws each video and uploads it, so that the real analyser scores it like any other. */
export async function filmSets(
  app: INestApplication,
  sets: SetToFilm[],
  signal?: AbortSignal,
): Promise<void> {
  for (const { userId, liftId, video } of sets) {
    if (signal?.aborted) return;
    await app.get(UploadService).upload(userId, liftId, async (path) => {
      await drawLifterVideo(path, video);
    });
  }
}

export async function signInAs(app: INestApplication, email: string): Promise<SignedIn> {
  const code = randomCode();
  await app.get(SignInCodes).store(email, code);
  return app.get(Sessions).startWithCode({ email, code });
}

async function seedLog(
  app: INestApplication,
  userId: string,
  lifter: DemoLifter,
): Promise<SetToFilm[]> {
  const { displayName, bodyweightKg, videos } = lifter;
  const now = new Date();
  const sessions = trainingOf(lifter, now);

  await app.get(ProfileService).edit(userId, { displayName, bodyweightKg });
  await app
    .get(LifterChanges)
    .apply({ userId, kind: 'lifts' }, (tx) => addLifts(tx, userId, sessions.flat(), now));

  return videos.flatMap(({ sessionsAgo = 0, ...video }) => {
    const topSet = sessions[sessionsAgo]?.find((set) => !set.warmUp);
    return topSet ? { userId, liftId: topSet.id, video: { ...video, reps: topSet.reps } } : [];
  });
}
