import type { ScoredAnalysis } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Card, Divider, Section, Text } from '@/components/ui';
import { usePalette } from '@/theme';

import { RepBars } from './rep-bars';
import { repTone } from './scores';

/** Score and bar speed by rep, so that fatigue shows. */
export function SetAtAGlance({ analysis }: { analysis: ScoredAnalysis }): ReactNode {
  const { reps, speedLossPercent } = analysis;
  const palette = usePalette();
  if (reps.length < 2) return null;

  const fastestMps = Math.max(...reps.map(({ meanSpeedMps }) => meanSpeedMps ?? 0));
  return (
    <Section title="The set at a glance">
      <Card>
        <RepBars
          title="Score by rep"
          fullValue={100}
          decimals={0}
          bars={reps.map((rep) => ({ value: rep.score, colour: palette[repTone(analysis, rep)] }))}
        />
        <Divider />
        {fastestMps > 0 ? (
          <RepBars
            title="Bar speed, m/s"
            aside={speedLossPercent ? `Slowed by ${speedLossPercent}%` : undefined}
            fullValue={fastestMps}
            decimals={2}
            bars={reps.map(({ meanSpeedMps }) => ({
              value: meanSpeedMps,
              colour: meanSpeedMps === fastestMps ? palette.accent : palette.outline,
            }))}
          />
        ) : (
          <Text variant="small" ink="muted">
            Bar speed could not be measured. It needs a full-size plate, seen from the side.
          </Text>
        )}
      </Card>
    </Section>
  );
}
