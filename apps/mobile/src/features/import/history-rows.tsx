import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, RowGroup, Spinner, useAttempt } from '@/components/ui';
import { useExport } from '@/data/import/use-export';

/** Profile's ways to bring a history in and take it out. */
export function HistoryRows(): ReactNode {
  const { attempt: exportLog, busy } = useAttempt('Your log was not exported', useExport());
  return (
    <RowGroup>
      <Row
        icon="download-outline"
        title="Import history"
        detail="From Strong, Hevy, a spreadsheet and more"
        onPress={() => router.navigate('/import')}
      />
      <Row
        icon="share-outline"
        title="Export log"
        detail="Every set and score, as CSV"
        trailing={busy && <Spinner label="Exporting" />}
        onPress={busy ? undefined : () => exportLog()}
      />
    </RowGroup>
  );
}
