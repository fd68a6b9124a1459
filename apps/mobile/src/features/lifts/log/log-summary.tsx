import type { Day, Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { useOnline } from '@/data/api/connectivity';
import type { Log } from '@/data/log/logbook';
import { isWaitingToSend, withoutRefused } from '@/data/log/logged-lift';
import { countOf } from '@/lib/wording';
import { space } from '@/theme';

import { Headline } from './headline';

interface LogSummaryProps {
  log: Log;
  unit: Unit;
  today: Day;
}

export function LogSummary({ log, unit, today }: LogSummaryProps): ReactNode {
  const { lifts, isComplete } = log;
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
      {!isOnline && <OfflineNotice waitingCount={lifts.filter(isWaitingToSend).length} />}
    </View>
  );
}

function OfflineNotice({ waitingCount }: { waitingCount: number }): ReactNode {
  return (
    <Notice
      icon="cloud-offline-outline"
      title="You are offline"
      detail={
        waitingCount > 0
          ? `${countOf(waitingCount, 'set')} will send when you are back online.`
          : 'Keep logging. New sets are kept on this phone.'
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
