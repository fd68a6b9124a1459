import type { Finding, RepFeedback } from '@chalkline/shared';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { RepTag } from './rep-tag';
import { Stage } from './stage';
import { DrawingSwitch } from './stage-switch';
import type { Replay } from './use-replay';

interface ReplayStageProps {
  replay: Replay;
  style: StyleProp<ViewStyle>;
}

/** A replay's video, with the rep's name and the drawing's switch. Its children are more switches. */
export function ReplayStage({
  replay,
  style,
  children,
}: PropsWithChildren<ReplayStageProps>): ReactNode {
  const { lift, video, seconds, reps } = replay;
  const [drawn, setDrawn] = useState(true);
  const finding = replay.selection?.finding;
  const marked = useMemo(() => (finding ? withOnly(finding, reps) : reps), [finding, reps]);

  return (
    <Stage
      lift={lift}
      video={video}
      seconds={seconds}
      reps={marked}
      drawn={drawn}
      onPress={replay.togglePlaying}
      style={style}
    >
      <View style={styles.corners}>
        <RepTag reps={marked} seconds={seconds} />
        <View style={styles.switches}>
          <DrawingSwitch on={drawn} onChange={setDrawn} />
          {children}
        </View>
      </View>
    </Stage>
  );
}

/** The same reps with every other finding left out, so that one can be looked at alone. */
function withOnly(finding: Finding, reps: RepFeedback[]): RepFeedback[] {
  return reps.map((rep) => ({ ...rep, findings: rep.findings.filter((own) => own === finding) }));
}

const styles = StyleSheet.create({
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  switches: { gap: space.sm, marginLeft: 'auto' },
});
