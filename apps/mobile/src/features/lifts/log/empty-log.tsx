import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import { useProfile } from '@/data/profile/use-profile';
import { VideoSources } from '@/features/capture/video-sources';
import { useToday } from '@/hooks/use-today';

import { startingValues } from '../form/set-values';
import { writeToQueue } from '../write-to-queue';

export function EmptyLog(): ReactNode {
  const logbook = useLogbook();
  const { unit } = useProfile();
  const values = startingValues(undefined, useToday(), unit);

  function draftWith(fileName: string | null): Promise<boolean> {
    const draft = fileName === null ? undefined : { values, unit, fileName };
    return writeToQueue(logbook.setDraft(draft), 'The video was not added');
  }

  async function openNewSetWith(fileName: string): Promise<void> {
    if (await draftWith(fileName)) router.navigate('/new-set');
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="barbell"
        title="No lifts yet"
        detail="Film a set from the side for a form score and coaching on every rep."
      >
        <VideoSources
          variant={values.variant}
          isMain
          onTake={(fileName) => void draftWith(fileName)}
          onRetake={() => void draftWith(null)}
          onChosen={(fileName) => void openNewSetWith(fileName)}
        />
        <Button
          label="Import from another app"
          kind="quiet"
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
