import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Stat, IconButton, Text } from '@/components/ui';
import { space } from '@/theme';

import type { Readout } from './use-readout';

/** A chart under its figure, which follows the finger while the chart is being read. */
export function ChartCard({
  title,
  readout,
  children,
}: PropsWithChildren<{ title: string; readout: Readout }>): ReactNode {
  const isBeingRead = readout.cursor.index !== null;
  const { link, ...reading } = readout.reading;
  return (
    <Card>
      <Stat label={title} ink={isBeingRead ? 'accent' : 'text'} {...reading} />
      {children}
      {isBeingRead && link && (
        <Button label={link.label} kind="secondary" onPress={() => router.navigate(link.href)} />
      )}
      {isBeingRead && (
        <IconButton
          label="Back to the current figure"
          icon="close"
          onPress={readout.reset}
          style={styles.reset}
        />
      )}
    </Card>
  );
}

/** Stands in for a chart that has nothing to draw. Its children are the ways forward. */
export function PromptCard({
  title,
  prompt,
  children,
}: PropsWithChildren<{ title: string; prompt: string }>): ReactNode {
  return (
    <Card>
      <Text variant="label" ink="muted" role="heading">
        {title}
      </Text>
      <Text ink="neutral">{prompt}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  reset: { position: 'absolute', top: space.xs, right: space.xs },
});
