import type { Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { LoadingState, showFailure } from '@/components/ui';
import { useDevice } from '@/device/device';
import { refusalOf } from '@/lib/api-errors';

import { ImportFailure } from './import-failure';
import { ImportGuide } from './import-guide';
import { ImportPreview } from './import-preview';
import { NothingToImport } from './nothing-to-import';
import { UnitQuestion } from './unit-question';
import { usePreview } from './use-import';

/** Pick a file, give its unit if it has none, check the preview, confirm. */
export function ImportScreen(): ReactNode {
  const { csvFiles } = useDevice();
  const preview = usePreview();

  function chooseFile(): void {
    csvFiles.pick().then((file) => {
      if (file) preview.mutate({ file });
    }, showPickerFailure);
  }

  if (preview.isIdle) return <ImportGuide onChooseFile={chooseFile} />;
  if (preview.isPending) return <LoadingState label="Reading the file" />;

  const request = preview.variables;
  const chooseUnit = (unit: Unit): void => preview.mutate({ ...request, unit });

  if (preview.isError) {
    if (refusalOf(preview.error)?.fields?.unit) return <UnitQuestion onAnswer={chooseUnit} />;
    return (
      <ImportFailure
        error={preview.error}
        onRetry={() => preview.mutate(request)}
        onChooseFile={chooseFile}
      />
    );
  }
  if (preview.data.sets.length === 0) {
    return <NothingToImport result={preview.data} onChooseFile={chooseFile} />;
  }
  return (
    <ImportPreview
      request={request}
      result={preview.data}
      onChooseUnit={chooseUnit}
      onChooseFile={chooseFile}
    />
  );
}

function showPickerFailure(): void {
  showFailure({
    title: 'The file could not be opened',
    detail: 'If it is in cloud storage, download it first.',
  });
}
