import type { Day, Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { Log } from '@/data/log/logbook';
import { withoutRefused } from '@/data/log/logged-lift';
import { countOf } from '@/lib/wording';
import { space } from '@/theme';

import { Headline } from './headline';

interface LogSummaryProps {
  log: Log;
  unit: Unit;
  today: Day;
}

export function LogSummary({ log, unit, today }: LogSummaryProps): ReactNode {
  const { lifts, isComplete, unsentCount } = log;
  const isOnline = useOnline();
  return (
    <View style={styles.summary}>
      {isComplete ? (
        <Headline lifts={withoutRefused(lifts)} unit={unit} today={today} />
      ) : (
        <Notice
          icon="time-outline"
          title="Your earlier sets have not loaded"
          detail="These are the ones saved on this phone. Pull down to try again."
        />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline-outline"
          title="You are offline"
          detail={
            unsentCount > 0
              ? `${countOf(unsentCount, 'set')} will send when you are back online.`
              : 'Keep logging. New sets are kept on this phone.'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
