import {
  IMPORT_TOO_BIG_MESSAGE,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportQuery,
  type ImportResult,
  type Unit,
} from '@chalkline/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi, type Api } from '@/data/api/client';
import { useLog } from '@/data/log/use-log';
import type { PickedFile } from '@/device/csv-files';
import { explainError, statusOf } from '@/lib/api-errors';

/** Time for the largest file over a gym's 1 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 3 * 60 * 1000;

export interface ImportRequest {
  file: PickedFile;
  /** The lifter's answer, where the file gives no unit. */
  unit?: Unit;
}

type ImportCall = UseMutationResult<ImportResult, Error, ImportRequest>;

class TooBigError extends Error {}

/** Asks what a file would add, and writes nothing. */
export function usePreview(): ImportCall {
  const api = useApi();
  return useMutation({ mutationFn: ({ file, unit }) => send(api, file, { unit, dryRun: true }) });
}

export function useImport(): ImportCall {
  const api = useApi();
  const { refresh } = useLog();
  return useMutation({
    mutationFn: ({ file, unit }) => send(api, file, { unit }),
    // The sets are safe on the server by now. If this fails, the log's next refresh brings them.
    onSuccess: () => refresh().catch(() => undefined),
  });
}

export function explainImportError(error: Error): string {
  return error instanceof TooBigError ? IMPORT_TOO_BIG_MESSAGE : explainError(error);
}

/** Whether the file itself is at fault, so that sending it again would not help. */
export function isFileRefused(error: Error): boolean {
  return error instanceof TooBigError || statusOf(error) === 422;
}

async function send(api: Api, file: PickedFile, params: ImportQuery): Promise<ImportResult> {
  if (file.size > MAX_IMPORT_BYTES) throw new TooBigError();
  const response = await api.post('/lifts/import', await file.arrayBuffer(), {
    params,
    headers: { 'Content-Type': 'text/csv' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return importResultSchema.parse(response.data);
}
