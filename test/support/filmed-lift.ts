import { writeFile } from 'node:fs/promises';

import type { NewLift } from '@chalkline/shared';

import { bodyOf } from './http-client';
import type { lifterAt } from './lifter';
import { aVideo, scratchPath } from './videos';

type Phone = ReturnType<typeof lifterAt>;

export const smallVideo = await aVideo();

/** Saves a lift and uploads its video, without waiting for the analysis. */
export async function anUploadedLift(lifter: Phone, fields?: Partial<NewLift>, video = smallVideo) {
  const { id } = await lifter.saveLift(fields);
  const { videoKey } = await bodyOf(lifter.upload(id, video));
  return { id, videoKey };
}

/** A lift whose analysis has ended, with a score or with a failure. */
export async function aFilmedLift(lifter: Phone, fields?: Partial<NewLift>, video = smallVideo) {
  const { id } = await anUploadedLift(lifter, fields, video);
  return lifter.waitForResult(id);
}

/** Uploads a video, and gives the path of what a player would then be sent. */
export async function playbackCopyOf(lifter: Phone, video: string) {
  const { id } = await anUploadedLift(lifter, {}, video);
  return download(await lifter.waitForPlayback(id));
}

export async function download({ url }: { url: string }) {
  const response = await fetch(url);
  const path = scratchPath();
  await writeFile(path, Buffer.from(await response.arrayBuffer()));
  return path;
}
