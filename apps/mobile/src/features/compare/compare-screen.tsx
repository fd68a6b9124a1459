import { oldestFirst, type Lift } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui';
import { useTrack } from '@/data/analyses/use-track';
import { WithReport } from '@/features/analysis/with-report';
import { DrawingUnavailable, VideoUnavailable } from '@/features/replay/load-notices';
import { PlayerControls } from '@/features/replay/player-controls';
import { DrawingSwitch } from '@/features/replay/stage-switch';
import { facingOf } from '@/lib/compare/alignment';
import type { FilmedSet } from '@/lib/filmed-set';
import { space } from '@/theme';

import { BarPaths } from './bar-paths';
import { ChangeList } from './change-list';
import { Pane, type Side } from './pane';
import { usePairedPlayback } from './use-paired-playback';

/** The earlier set stands on the left. `other` may be the same set. */
export function CompareScreen({ lift, other }: { lift: Lift; other: Lift }): ReactNode {
  const [earlier, later] = oldestFirst(lift, other) < 0 ? [lift, other] : [other, lift];
  return (
    <WithReport lift={earlier}>
      {(before) => (
        <WithReport lift={later}>
          {(after) => (
            <TwoSets
              earlier={{ lift: earlier, report: before }}
              later={{ lift: later, report: after }}
            />
          )}
        </WithReport>
      )}
    </WithReport>
  );
}

/** Two sets open on their first reps, and one set on its first and last. */
function TwoSets({ earlier, later }: { earlier: FilmedSet; later: FilmedSet }): ReactNode {
  const left = useSide(earlier, 0, 'outline');
  const right = useSide(later, earlier.lift.id === later.lift.id ? -1 : 0, 'accent');
  return left && right && <TwoReps left={left} right={right} />;
}

function useSide(set: FilmedSet, firstIndex: number, colour: Side['colour']): Side | undefined {
  const [index, setIndex] = useState(firstIndex);
  const { reps } = set.report;
  const rep = reps.at(index % reps.length);
  const track = useTrack(set.lift).data;
  return rep && { ...set, rep, track, colour, stepRep: (by) => setIndex(index + by) };
}

function TwoReps({ left, right }: { left: Side; right: Side }): ReactNode {
  const pair = usePairedPlayback(left, right);
  const [drawn, setDrawn] = useState(true);
  const failed = [pair.left.video, pair.right.video].filter(({ status }) => status === 'failed');
  const facesAway =
    left.track &&
    right.track &&
    facingOf(left.track, left.rep) !== facingOf(right.track, right.rep);
  const pullSeconds = Math.max(left.rep.pullSeconds, right.rep.pullSeconds);
  const controls = (
    <PlayerControls
      transport={pair}
      marks={[{ fromSeconds: 0, toSeconds: pullSeconds, tone: 'accent' }]}
    />
  );

  return (
    <Screen footer={failed.length === 0 && controls}>
      {failed.length > 0 ? (
        <VideoUnavailable onRetry={() => failed.forEach(({ reload }) => reload())} />
      ) : (
        <>
          <View style={styles.panes}>
            <Pane side={left} playback={pair.left} drawn={drawn} onPress={pair.togglePlaying} />
            <Pane
              side={right}
              playback={pair.right}
              drawn={drawn}
              mirrored={facesAway}
              onPress={pair.togglePlaying}
            >
              <DrawingSwitch on={drawn} onChange={setDrawn} />
            </Pane>
          </View>
          <DrawingUnavailable lift={left.track ? right.lift : left.lift} />
        </>
      )}
      <BarPaths sides={[left, right]} />
      <ChangeList earlier={left} later={right} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
});
