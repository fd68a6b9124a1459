import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorState, Screen } from '@/components/ui';
import { isFileRefused } from '@/data/import/use-import';
import { explainError } from '@/lib/api-errors';

interface ImportFailureProps {
  error: Error;
  onRetry: () => void;
  onChooseFile: () => void;
}

export function ImportFailure({ error, onRetry, onChooseFile }: ImportFailureProps): ReactNode {
  const detail = explainError(error);
  if (!isFileRefused(error)) {
    return (
      <Screen footer={<Button label="Choose another file" kind="quiet" onPress={onChooseFile} />}>
        <ErrorState title="The file was not sent" detail={detail} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Choose another file" onPress={onChooseFile} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This file cannot be imported"
        detail={detail}
      />
    </Screen>
  );
}
