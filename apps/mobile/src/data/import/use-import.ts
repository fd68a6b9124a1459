import {
  formatChoices,
  IMPORT_TOO_BIG_MESSAGE,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ExerciseChoices,
  type ImportResult,
  type Unit,
} from '@chalkline/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/data/api/client';
import { useLogbook } from '@/data/log/logbook-provider';
import type { PickedFile } from '@/device/csv-files';
import { NotSentError, statusOf } from '@/lib/api-errors';

/** Time for the largest file over a gym's 1 Mbit/s. */
export const TRANSFER_TIMEOUT_MS = 3 * 60 * 1000;

export interface ImportRequest {
  file: PickedFile;
  /** The lifter's answer, where the file gives no unit. */
  unit?: Unit;
  choices: ExerciseChoices;
  warmUps: boolean;
}

type ImportCall = UseMutationResult<ImportResult, Error, ImportRequest>;

class TooBigError extends NotSentError {}

const UNSENT_SETS_MESSAGE =
  'Some sets on this phone are not sent yet, and an import could double them. Check your connection.';

/** Asks what a file would add, and writes nothing. */
export function usePreview(): ImportCall {
  return useMutation({ mutationFn: useSendFile({ dryRun: true }) });
}

export function useImport(): ImportCall {
  const { copy } = useLogbook();
  return useMutation({
    mutationFn: useSendFile({ dryRun: false }),
    // The sets are safe on the server by now. If this fails, the log's next poll brings them.
    onSuccess: () => Promise.allSettled([copy.refresh()]),
  });
}

/** Whether the file itself is at fault, so that sending it again would not help. */
export function isFileRefused(error: Error): boolean {
  return error instanceof TooBigError || statusOf(error) === 422;
}

function useSendFile({
  dryRun,
}: {
  dryRun: boolean;
}): (request: ImportRequest) => Promise<ImportResult> {
  const api = useApi();
  const { sender } = useLogbook();
  return async ({ file, choices, ...options }) => {
    if (file.size > MAX_IMPORT_BYTES) throw new TooBigError(IMPORT_TOO_BIG_MESSAGE);
    // The server can only pair the file's rows with the sets that it has.
    if (!(await sender.sendAll())) throw new NotSentError(UNSENT_SETS_MESSAGE);
    const response = await api.post('/lifts/import', await file.arrayBuffer(), {
      params: { ...options, choices: formatChoices(choices), variants: true, fillIn: true, dryRun },
      headers: { 'Content-Type': 'text/csv' },
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return importResultSchema.parse(response.data);
  };
}
