import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';

import { MAX_VIDEO_BYTES, VIDEO_TOO_BIG_MESSAGE } from '@chalkline/shared';
import { PayloadTooLargeException, type HttpException } from '@nestjs/common';
import type { Request, Response } from 'express';
import multer from 'multer';

import { invalidFields } from '../../infrastructure/http/refusals';
import { storageUnavailable } from '../../infrastructure/media/media-store';

/** Far more than a form's boundaries and headers add to its file. */
const FORM_OVERHEAD_BYTES = 16 * 1024;

const LIMITS = { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 8, fieldSize: 1024, parts: 16 };

/** Streams the multipart field `video` to `path`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  path: string,
): Promise<void> {
  // A request that was cut while it waited sends no more events, so multer would never finish.
  if (request.destroyed) throw notReceived();
  if (Number(request.headers['content-length']) > MAX_VIDEO_BYTES + FORM_OVERHEAD_BYTES)
    throw tooBig();

  const storage = multer.diskStorage({
    destination: (_request, _file, choose) => choose(null, dirname(path)),
    filename: (_request, _file, choose) => choose(null, basename(path)),
  });
  const readForm = promisify(multer({ storage, limits: LIMITS }).single('video'));
  await readForm(request, response).catch((error: unknown) => {
    throw explain(error);
  });
  if (!request.file) throw notReceived();
  // Any silence from here on is ours: the video may wait behind a hundred others to be checked.
  request.setTimeout(0);
}

function explain(error: unknown): HttpException {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') return tooBig();
  const isFromDisk = error instanceof Error && 'syscall' in error;
  return isFromDisk ? storageUnavailable(error) : notReceived();
}

function tooBig(): HttpException {
  return new PayloadTooLargeException(VIDEO_TOO_BIG_MESSAGE);
}

function notReceived(): HttpException {
  return invalidFields({ video: 'Send one whole video, as the multipart field "video".' });
}
