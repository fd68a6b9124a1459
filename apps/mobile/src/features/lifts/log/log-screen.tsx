import { useState, type ReactNode } from 'react';

import { Chip, TabScreen } from '@/components/ui';
import { useLog } from '@/data/log/use-log';

import { useResumingDraft } from '../form/use-draft';
import { useResumingTake } from '../use-resuming-take';
import { LogNotLoaded } from '../log-not-loaded';
import { EmptyLog } from './empty-log';
import { isFilmed } from './log-items';
import { NewSetBar } from './new-set-bar';
import { SessionList } from './session-list';

export function LogScreen(): ReactNode {
  const log = useLog();
  const [wantsFilmed, setWantsFilmed] = useState(false);
  useResumingTake();
  useResumingDraft();

  const hasFilmed = log.lifts.some(isFilmed);
  const filmedOnly = wantsFilmed && hasFilmed;
  const filter = hasFilmed && (
    <Chip
      role="checkbox"
      aria-checked={filmedOnly}
      aria-label="Filmed sets only"
      label="Filmed"
      icon={filmedOnly ? 'close' : 'videocam-outline'}
      highlighted={filmedOnly}
      onPress={() => setWantsFilmed(!filmedOnly)}
    />
  );
  const withNoLifts = log.isComplete ? <EmptyLog /> : <LogNotLoaded />;

  return (
    <TabScreen title="Log" action={filter}>
      {log.lifts.length > 0 ? <SessionList log={log} filmedOnly={filmedOnly} /> : withNoLifts}
      <NewSetBar lastSet={log.lifts[0]} />
    </TabScreen>
  );
}
