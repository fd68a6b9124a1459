import { stat } from 'node:fs/promises';

import { formatValue, MAX_VIDEO_BYTES, type Lift } from '@chalkline/shared';
import { Injectable } from '@nestjs/common';

import { Database } from '../../infrastructure/database/database';
import { invalidFields } from '../../infrastructure/http/refusals';
import {
  UPLOADED_MEGABYTES_PER_LIFTER,
  UPLOADS_PER_LIFTER,
} from '../../infrastructure/rate-limits/limits';
import { RateLimiter, type Use } from '../../infrastructure/rate-limits/rate-limiter';
import { countVideos } from '../../lifts/lifts.repository';

/** Ten years of filming ten sets a week. */
export const MAX_VIDEOS_PER_ACCOUNT = 5000;

/** Bounds the disk that one account can fill: in an hour, in a day and in all. */
@Injectable()
export class UploadQuota {
  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
  ) {}

  /** Counts an upload before its first byte is read, or refuses it. */
  async reserve({ userId, videoKey }: Lift, declaredBytes: number): Promise<Required<Use>> {
    if (!videoKey && (await countVideos(this.database.orm, userId)) >= MAX_VIDEOS_PER_ACCOUNT) {
      throw invalidFields({
        storage: `An account keeps ${formatValue(MAX_VIDEOS_PER_ACCOUNT)} videos at most. Remove some from older sets to make room.`,
      });
    }
    const amount = megabytesOf(Math.min(declaredBytes, MAX_VIDEO_BYTES));
    const reservation = { limit: UPLOADED_MEGABYTES_PER_LIFTER, subject: userId, amount };
    await this.limiter.spendAll([reservation, { limit: UPLOADS_PER_LIFTER, subject: userId }]);
    return reservation;
  }

  /** Gives back what did not arrive at `path`. A cut upload leaves no file, and so costs nothing. */
  async settle(reservation: Required<Use>, path: string): Promise<void> {
    const { size } = await stat(path).catch(() => ({ size: 0 }));
    await this.limiter.refund([{ ...reservation, amount: reservation.amount - megabytesOf(size) }]);
  }
}

function megabytesOf(bytes: number): number {
  return Math.ceil(bytes / 2 ** 20);
}
