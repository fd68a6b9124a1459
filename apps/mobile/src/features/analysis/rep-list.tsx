import { faultsOf, type RepFeedback, type ScoredReport } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, RowGroup, Section, Text, Touchable } from '@/components/ui';
import type { Replay } from '@/features/replay/use-replay';
import { space } from '@/theme';

import { RepDetail } from './rep-detail';
import { DASH, repTone } from './scores';

interface RepListProps {
  report: ScoredReport;
  replay: Replay;
  /** Brings the video into view. */
  onWatch: () => void;
}

export function RepList(props: RepListProps): ReactNode {
  return (
    <Section title="Rep by rep">
      <RowGroup>
        {props.report.reps.map((rep) => (
          <RepRow key={rep.repIndex} rep={rep} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}

function RepRow({ rep, report, replay, onWatch }: RepListProps & { rep: RepFeedback }): ReactNode {
  const [expanded, setExpanded] = useState(report.reps.length === 1);
  const speed = rep.meanSpeedMps === null ? '' : ` · ${rep.meanSpeedMps.toFixed(2)} m/s`;

  function toggle(): void {
    setExpanded(!expanded);
    if (expanded) return;
    replay.loopRep(rep);
    onWatch();
  }

  return (
    <View>
      <Touchable
        aria-label={`Rep ${rep.repIndex}, ${rep.score === null ? 'no score' : `score ${rep.score}`}. ${headlineOf(rep)}${speed}`}
        aria-expanded={expanded}
        onPress={toggle}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="strong">
            Rep {rep.repIndex}
            <Text variant="small" ink="muted">
              {speed}
            </Text>
          </Text>
          <Text variant="small" ink="muted">
            {headlineOf(rep)}
          </Text>
        </View>
        <Text variant="heading" ink={repTone(report, rep)}>
          {rep.score ?? DASH}
        </Text>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} ink="muted" size={18} />
      </Touchable>
      {expanded && <RepDetail rep={rep} replay={replay} onWatch={onWatch} />}
    </View>
  );
}

function headlineOf(rep: RepFeedback): string {
  const faults = faultsOf(rep).map(({ title }) => title);
  const points = rep.completed ? faults : ['Missed attempt', ...faults];
  if (points.length > 0) return points.join(' · ');
  return rep.score === null ? 'Too little seen to judge' : 'No fault seen';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
