import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAttempt } from '@/api/use-attempt';
import { Row, RowGroup } from '@/components/ui';
import { usePalette } from '@/theme';

import { useExport } from './use-export';

/** Profile's ways to bring a history in and take it out. */
export function HistoryRows(): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const { attempt: exportLog, busy } = useAttempt('Your log was not exported', useExport());
  return (
    <RowGroup>
      <Row
        icon="download-outline"
        title="Import history"
        detail="From Strong, Hevy or FitNotes"
        onPress={() => router.push('/import')}
      />
      <Row
        icon="share-outline"
        title="Export log"
        detail="Every set and score, as CSV"
        trailing={busy && <ActivityIndicator aria-label="Exporting" color={palette.accent} />}
        onPress={busy ? undefined : () => exportLog()}
      />
    </RowGroup>
  );
}
