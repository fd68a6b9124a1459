import type { ImportResult } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';

import { LoadingState, showFailure } from '@/components/ui';
import { usePreview, type ImportRequest } from '@/data/import/use-import';
import { useDevice } from '@/device/device';
import { refusalOf } from '@/lib/api-errors';

import { ImportFailure } from './import-failure';
import { ImportGuide } from './import-guide';
import { ImportPreview } from './import-preview';
import { UnitQuestion } from './unit-question';

/** Pick a file, give its unit if it has none, check the preview, confirm. */
export function ImportScreen(): ReactNode {
  const { csvFiles } = useDevice();
  const preview = usePreview();
  const [last, setLast] = useState<{ request: ImportRequest; result: ImportResult }>();

  function read(request: ImportRequest): void {
    preview.mutate(request, { onSuccess: (result) => setLast({ request, result }) });
  }

  function chooseFile(): void {
    csvFiles.pick().then((file) => {
      if (file) read({ file, choices: new Map(), warmUps: true });
    }, showPickerFailure);
  }

  if (preview.isIdle) return <ImportGuide onChooseFile={chooseFile} />;

  const { variables: asked, error, isPending } = preview;
  if (refusalOf(error)?.fields?.unit) {
    return <UnitQuestion onAnswer={(unit) => read({ ...asked, unit })} />;
  }
  if (last?.request.file === asked.file) {
    // A change that failed is dropped, so that what is confirmed is what is shown.
    const request = isPending ? asked : last.request;
    return (
      <ImportPreview
        request={request}
        result={last.result}
        isUpdating={isPending}
        changeError={error}
        onChange={(change) => read({ ...request, ...change })}
        onChooseFile={chooseFile}
      />
    );
  }
  if (!error) return <LoadingState label="Reading the file" />;
  return <ImportFailure error={error} onRetry={() => read(asked)} onChooseFile={chooseFile} />;
}

function showPickerFailure(): void {
  showFailure({
    title: 'The file could not be opened',
    detail: 'If it is in cloud storage, download it first.',
  });
}
