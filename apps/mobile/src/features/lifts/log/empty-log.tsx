import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { VideoSources } from '@/features/capture/video-sources';
import { FLOATING_BUTTON_ROOM } from '@/theme';

export function EmptyLog(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="barbell"
        title="No lifts yet"
        detail="Film a set from the side for a form score and coaching on every rep."
      >
        <VideoSources
          isMain
          onChosen={(video) => router.push({ pathname: '/new-set', params: { video } })}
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
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_ROOM },
});
