import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, TabScreen } from '@/components/ui';
import { useLog } from '@/data/log/use-log';
import { corner, space } from '@/theme';

import { useResumingDraft } from '../form/use-draft';
import { LogNotLoaded } from '../log-not-loaded';
import { EmptyLog } from './empty-log';
import { SessionList } from './session-list';

export function LogScreen(): ReactNode {
  const log = useLog();
  useResumingDraft();
  const withNoLifts = log.isComplete ? <EmptyLog /> : <LogNotLoaded />;
  return (
    <TabScreen title="Log">
      {log.lifts.length > 0 ? <SessionList log={log} /> : withNoLifts}
      <Button
        label="New set"
        icon="add"
        style={styles.newSet}
        onPress={() => router.navigate('/new-set')}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  newSet: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    paddingRight: space.xl,
    borderRadius: corner.pill,
  },
});
