import { liftSchema, uploadedVideoSchema, type Lift, type Refusal } from '@chalkline/shared';
import { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';

import { refusalOf, statusOf } from '../../lib/api-errors';
import type { Change } from './stored-queue';

export interface LiftList {
  etag: string | null;
  lifts: Lift[];
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

const liftsSchema = z.array(liftSchema);

/** The calls that the log makes. */
export class LiftsApi {
  constructor(private readonly http: AxiosInstance) {}

  /** Gives `known` back where the server's log has not changed since. */
  async list(known: LiftList | undefined, signal: AbortSignal): Promise<LiftList> {
    const reply = await this.http.get<unknown>('/lifts', {
      signal,
      headers: known?.etag ? { 'If-None-Match': known.etag } : {},
      validateStatus: (status) => status === 200 || status === 304,
    });
    if (known && reply.status === 304) return known;
    const etag: unknown = reply.headers.etag;
    return { etag: typeof etag === 'string' ? etag : null, lifts: liftsSchema.parse(reply.data) };
  }

  /** Null where the lift has been deleted. */
  get(liftId: string, signal?: AbortSignal): Promise<Lift | null> {
    return this.http.get(`/lifts/${liftId}`, { signal }).then(readLift, nullIfGone);
  }

  /** The lift as the change leaves it, or null where it has been deleted, by any phone. */
  send(change: Change, signal: AbortSignal): Promise<Lift | null> {
    const path = `/lifts/${change.liftId}`;
    switch (change.kind) {
      case 'create': {
        const lift = { id: change.liftId, createdAt: change.createdAt, ...change.fields };
        return this.http.post('/lifts', lift, { signal }).then(readLift, nullIfDeleted);
      }
      case 'edit':
        return this.http.patch(path, change.fields, { signal }).then(readLift, nullIfGone);
      case 'delete':
        return this.http.delete(path, { signal }).then(() => null, nullIfGone);
      case 'remove-video':
        return this.removeVideo(change.liftId, change.videoKey, signal).catch(nullIfGone);
    }
  }

  /** Resolves to the video's key. */
  async upload(liftId: string, form: FormData, options: UploadOptions): Promise<string> {
    const reply = await this.http.postForm(`/lifts/${liftId}/video`, form, {
      signal: options.signal,
      // A large video on a weak signal takes as long as it takes. The caller watches for a stall.
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => options.onProgress(Math.min(progress, 1)),
    });
    return uploadedVideoSchema.parse(reply.data).videoKey;
  }

  private async removeVideo(
    liftId: string,
    knownKey: string | null,
    signal: AbortSignal,
  ): Promise<Lift | null> {
    const videoKey = knownKey ?? (await this.get(liftId, signal))?.videoKey;
    if (videoKey)
      await this.http.delete(`/lifts/${liftId}/video`, { params: { videoKey }, signal });
    return this.get(liftId, signal);
  }
}

/** The wait that a 429 asks for, or null for any other failure. */
export function requestedWait(error: unknown): { refusal: Refusal; waitMs: number } | null {
  const refusal = refusalOf(error);
  if (!refusal || !isAxiosError(error) || error.response?.status !== 429) return null;
  return { refusal, waitMs: Number(error.response.headers['retry-after'] ?? 0) * 1000 };
}

/** Why the server will never take this as it is, or null where a later try may work. */
export function finalRefusal(error: unknown): Refusal | null {
  return isAnswer(error, [409, 413, 422]) ? refusalOf(error) : null;
}

function isAnswer(error: unknown, statuses: number[]): boolean {
  return statuses.some((status) => status === statusOf(error));
}

function readLift({ data }: { data: unknown }): Lift {
  return liftSchema.parse(data);
}

function nullIfGone(error: unknown): null {
  return isAnswer(error, [404]) ? null : nullIfDeleted(error);
}

function nullIfDeleted(error: unknown): null {
  if (isAnswer(error, [410])) return null;
  throw error;
}
