import type { ScoredReport } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Card, Divider, Section } from '@/components/ui';
import { usePalette } from '@/theme';

import { RepBars } from './rep-bars';
import { repTone } from './scores';

/** Score and bar speed by rep, so that fatigue shows. */
export function SetAtAGlance({ report }: { report: ScoredReport }): ReactNode {
  const { reps, speedLossPercent } = report;
  const palette = usePalette();
  if (reps.length < 2 || report.overall === null) return null;

  const fastestMps = Math.max(...reps.map(({ meanSpeedMps }) => meanSpeedMps ?? 0));
  return (
    <Section title="The set at a glance">
      <Card>
        <RepBars
          title="Score by rep"
          fullValue={100}
          decimals={0}
          bars={reps.map((rep) => ({
            value: rep.score,
            colour: palette.fill[repTone(report, rep)],
          }))}
        />
        {fastestMps > 0 && (
          <>
            <Divider />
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
          </>
        )}
      </Card>
    </Section>
  );
}
