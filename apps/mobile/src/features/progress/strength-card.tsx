import { formatValue, formatSet, shownEstimate, type Unit } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';

import type { DotStyle } from '@/components/charts/dot';
import { Legend, LegendDot, LegendLine } from '@/components/charts/legend';
import { LineChart, MAX_LINE_POINTS } from '@/components/charts/line-chart';
import { strengthPoints, withinSpan, type TrainingDay } from '@/lib/progress';
import { formatDay } from '@/lib/wording';

import { ChartCard, PromptCard } from './chart-card';
import { linkToDays } from './links';
import type { RangedProps } from './ranges';
import { useReadout, type Reading } from './use-readout';

const TITLE = 'Estimated 1RM';

const STANDING_RECORD: DotStyle = { tone: 'record', radius: 4.5 };
const BEATEN_RECORD: DotStyle = { tone: 'record', hollow: true };

/** Kilos or pounds of axis beyond the line, so that half a kilo never looks like a leap. */
const HEADROOM = 3;

export function StrengthCard({ history, span, during, unit }: RangedProps): ReactNode {
  const days = useMemo(() => strengthPoints(history.days, span, MAX_LINE_POINTS), [history, span]);
  const latest = describeDay(history.latest, unit);
  const readout = useReadout(days, (day) => describeDay(day, unit), latest);

  if (days.length === 0) {
    const prompt = `No lifts ${during}. Your last was on ${formatDay(history.latest.day)}.`;
    return <PromptCard title={TITLE} prompt={prompt} />;
  }

  const points = days.map((day) => {
    const value = shownEstimate(day.best, unit);
    return { day: day.day, value, lineValue: value, dot: recordDot(day, history.record) };
  });
  const trained = withinSpan(history.days, span).length;
  const low = Math.min(...points.map(({ value }) => value));
  const high = Math.max(...points.map(({ value }) => value));

  return (
    <ChartCard title={TITLE} readout={readout}>
      <LineChart
        label={`${TITLE} ${during}: highest ${formatValue(high)} ${unit}`}
        span={span}
        values={[Math.max(0, low - HEADROOM), high + HEADROOM]}
        points={points}
        cursor={readout.cursor}
        tone="accent"
        filled
      />
      <Legend
        note={
          days.length < trained &&
          `Of ${formatValue(trained)} days, the strongest of each stretch is drawn.`
        }
      >
        <LegendLine label="Best of the day" tone="accent" />
        <LegendDot label="Record" {...STANDING_RECORD} />
        <LegendDot label="Beaten record" {...BEATEN_RECORD} />
      </Legend>
    </ChartCard>
  );
}

function recordDot(day: TrainingDay, standing: TrainingDay): DotStyle | null {
  if (!day.isRecord) return null;
  return day === standing ? STANDING_RECORD : BEATEN_RECORD;
}

function describeDay({ day, best, isRecord }: TrainingDay, unit: Unit): Reading {
  const source = `${formatDay(day)} · ${formatSet(best, unit)}`;
  return {
    value: formatValue(shownEstimate(best, unit)),
    unit,
    detail: isRecord ? `${source} · Record` : source,
    link: linkToDays({ from: day, to: day }),
  };
}
