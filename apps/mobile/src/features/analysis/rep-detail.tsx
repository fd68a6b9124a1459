import type { RepFeedback } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { Evidence } from '@/features/replay/evidence';
import type { Replay } from '@/features/replay/use-replay';
import { corner, MOTION_MS, space, usePalette, type Tone } from '@/theme';

interface RepDetailProps {
  rep: RepFeedback;
  replay: Replay;
  onWatch: () => void;
}

/** What an expanded rep shows: its evidence, then its coaching. */
export function RepDetail({ rep, replay, onWatch }: RepDetailProps): ReactNode {
  const palette = usePalette();
  return (
    <Animated.View entering={FadeIn.duration(MOTION_MS)} style={styles.detail}>
      {rep.findings.map((finding) => (
        <Touchable
          key={finding.check}
          accessibilityHint="Pauses the video on this moment"
          style={[styles.finding, { backgroundColor: palette.well }]}
          onPress={() => {
            replay.showFinding(finding, rep);
            onWatch();
          }}
        >
          <Icon name="eye-outline" ink="accent" />
          <Evidence finding={finding} rep={rep} />
        </Touchable>
      ))}
      <Remarks title="Strengths" icon="checkmark-circle" tone="good" lines={rep.strengths} />
      <Remarks title="Improvements" icon="arrow-up-circle" tone="fair" lines={rep.improvements} />
      <Remarks title="Safety notes" icon="alert-circle" tone="poor" lines={rep.safetyNotes} />
      <Button
        label={`Watch rep ${rep.repIndex}`}
        kind="secondary"
        icon="repeat"
        onPress={() => {
          replay.loopRep(rep);
          onWatch();
        }}
      />
    </Animated.View>
  );
}

interface RemarksProps {
  title: string;
  icon: IconName;
  tone: Tone;
  lines: string[];
}

function Remarks({ title, icon, tone, lines }: RemarksProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <View style={styles.remarks}>
      <Icon name={icon} ink={tone} />
      <View style={styles.lines}>
        <Text variant="smallStrong" ink={tone} role="heading">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  finding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.small,
  },
  remarks: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  lines: { flex: 1, gap: space.sm },
});
