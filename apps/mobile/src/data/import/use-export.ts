import { useApi } from '@/data/api/client';
import { useLog } from '@/data/log/use-log';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';
import { countOf } from '@/lib/wording';

import { TRANSFER_TIMEOUT_MS } from './use-import';

/** Fetches the log as CSV and opens the share sheet on it. */
export function useExport(): () => Promise<void> {
  const api = useApi();
  const { confirm, csvFiles, shareFile } = useDevice();
  const { lifts } = useLog();

  return async () => {
    const unsent = lifts.filter((lift) => lift.unsent).length;
    // Fetched before asking, so that a lifter who is offline is not asked in vain.
    const { data } = await api.get<ArrayBuffer>('/lifts/export', {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    if (unsent > 0 && !(await confirm(aboutUnsentSets(unsent)))) return;
    await shareFile(csvFiles.write('chalkline.csv', data), 'csv');
  };
}

function aboutUnsentSets(count: number): Question {
  return {
    title: `${countOf(count, 'set')} not sent yet`,
    message:
      'The file leaves out new sets and edits that are still only on this phone. They are marked in your log.',
    confirmLabel: 'Export anyway',
  };
}
