import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Row, RowGroup, Screen, Section, Text, TintedIcon } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import { space } from '@/theme';

import { PastImports } from './past-imports';

const WHERE_TO_EXPORT = {
  Strong: 'Profile › Settings › Export Data',
  Hevy: 'Profile › Settings › Export & Import Data',
  FitNotes: 'Settings › Spreadsheet Export',
  Fitbod: 'Log › Settings › Export Workout Data',
  Chalkline: 'Profile › Export log',
  'Your own sheet': 'With the headings Date, Exercise, Weight and Reps',
};

export function ImportGuide({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  const isOnline = useOnline();
  return (
    <Screen
      footer={<Button label="Choose a file" icon="document-text-outline" onPress={onChooseFile} />}
    >
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title="You are offline"
          detail="Importing needs a connection."
        />
      )}
      <View style={styles.intro}>
        <TintedIcon name="download-outline" size={56} />
        <Text variant="title" role="heading">
          Bring your deadlifts
        </Text>
        <Text ink="muted">
          Every variant comes in with its RPE, warm-ups and notes, so your charts and records start
          where you are. You see a preview first, and can undo it.
        </Text>
      </View>
      <PastImports />
      <Section title="First, save a CSV from your app">
        <RowGroup>
          {Object.entries(WHERE_TO_EXPORT).map(([app, path]) => (
            <Row key={app} title={app} detail={path} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
});
