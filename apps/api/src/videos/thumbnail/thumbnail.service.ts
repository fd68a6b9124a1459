import { safeInputArguments } from '@chalkline/analysis/video';
import { frameLifter, type PictureBox } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';
import { execa } from 'execa';
import pLimit from 'p-limit';

import { MediaStore, storageUnavailable } from '../../infrastructure/media/media-store';
import { AnalysisService } from '../analysis/analysis.service';
import { PlaybackService } from '../playback/playback.service';

const SIDE = 720;
const TIMEOUT_MS = 10_000;
/** A video that is cut at the lockout has no frame after it. */
const EARLY_SECONDS = 0.1;

/** A still of a set's first lockout, cropped to the lifter. It is not stored: phones keep theirs. */
@Injectable()
export class ThumbnailService {
  /** Each is an ffmpeg process, and a new phone asks for a screenful at once. */
  private readonly inTurn = pLimit(2);

  constructor(
    private readonly analysis: AnalysisService,
    private readonly playback: PlaybackService,
    private readonly media: MediaStore,
  ) {}

  async make(userId: string, liftId: string): Promise<Uint8Array> {
    const path = this.media.playbackPath(await this.playback.playableKey(userId, liftId));
    const { reps } = await this.analysis.get(userId, liftId);
    const track = await this.analysis.getTrack(userId, liftId);
    const picture = frameLifter(track, reps, { width: SIDE, height: SIDE });
    return this.inTurn(readStill, path, reps[0]?.lockoutSeconds ?? 0, picture);
  }
}

async function readStill(path: string, seconds: number, picture: PictureBox): Promise<Uint8Array> {
  const { width, height, left, top } = picture;
  const scale = `scale=${Math.round(width)}:${Math.round(height)}`;
  const crop = `crop='min(iw,${SIDE})':'min(ih,${SIDE})':${Math.round(-left)}:${Math.round(-top)}`;
  const from = Math.max(seconds - EARLY_SECONDS, 0).toFixed(3);
  const { stdout } = await execa(
    'ffmpeg',
    [
      ...['-v', 'error', '-nostdin', '-ss', from, ...safeInputArguments(path)],
      ...['-vf', `${scale},${crop}`, '-frames:v', '1', '-q:v', '5', '-f', 'mjpeg', 'pipe:1'],
    ],
    { encoding: 'buffer', stripFinalNewline: false, timeout: TIMEOUT_MS },
  ).catch((error: unknown) => {
    throw storageUnavailable(error);
  });
  return stdout;
}
