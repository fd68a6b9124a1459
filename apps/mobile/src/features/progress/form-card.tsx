import { formatSet, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Legend, LegendDot, LegendLine } from '@/components/charts/legend';
import { LineChart, MAX_LINE_POINTS } from '@/components/charts/line-chart';
import type { LinePoint } from '@/components/charts/line-layout';
import { Button } from '@/components/ui';
import { formPoints, ROLLING_SCORES, withinSpan, type FormPoint } from '@/lib/progress';
import { countOf, formatDay } from '@/lib/wording';
import { scoreTone } from '@/theme';

import { ChartCard, PromptCard } from './chart-card';
import { linkToSet } from './links';
import type { RangedProps } from './ranges';
import { useReadout, type Reading } from './use-readout';

const TITLE = 'Form score';

/** The axis always reaches this far down, so that a wobble of two points looks like one. */
const HIGHEST_FLOOR = 60;

export function FormCard(props: RangedProps): ReactNode {
  const { history, span, during } = props;
  const points = useMemo(() => formPoints(history.form, span, MAX_LINE_POINTS), [history, span]);
  const latest = points.at(-1);
  if (latest) return <FormChart {...props} points={points} latest={latest} />;

  const prompt =
    history.form.length === 0
      ? 'Film a set from the side to start following your form.'
      : `No sets scored ${during}.`;
  return (
    <PromptCard title={TITLE} prompt={prompt}>
      <Button
        label="Film a set"
        kind="secondary"
        icon="videocam"
        onPress={() => router.navigate('/new-set')}
      />
    </PromptCard>
  );
}

interface FormChartProps extends RangedProps {
  points: FormPoint[];
  latest: FormPoint;
}

function FormChart({ history, span, during, unit, points, latest }: FormChartProps): ReactNode {
  const readout = useReadout(
    points,
    (point) => describeScore(point, unit),
    describeScore(latest, unit),
  );
  const lowest = Math.min(...points.flatMap(({ score, average }) => [score, average ?? score]));
  const analysed = withinSpan(history.form, span).length;

  return (
    <ChartCard title={TITLE} readout={readout}>
      <LineChart
        label={`${TITLE} ${during}: ${countOf(analysed, 'analysed set')}`}
        span={span}
        values={[Math.min(HIGHEST_FLOOR, lowest), 100]}
        points={points.map(toLinePoint)}
        cursor={readout.cursor}
        tone="neutral"
      />
      <Legend
        note={
          points.length < analysed &&
          `Of ${countOf(analysed, 'score')}, the last of each stretch is drawn.`
        }
      >
        {latest.average !== null && (
          <LegendLine label={`Average of last ${ROLLING_SCORES}`} tone="neutral" />
        )}
        <LegendDot label="Good" tone="good" />
        <LegendDot label="Fair" tone="fair" />
        <LegendDot label="Poor" tone="poor" />
        {points.some(({ lift }) => lift.partlySeen) && (
          <LegendDot label="Partly seen" tone="neutral" hollow />
        )}
      </Legend>
    </ChartCard>
  );
}

function toLinePoint({ day, lift, score, average }: FormPoint): LinePoint {
  const dot = { tone: scoreTone(score, lift.partlySeen), hollow: lift.partlySeen };
  return { day, value: score, lineValue: average, dot };
}

function describeScore({ day, lift, score, average }: FormPoint, unit: Unit): Reading {
  const source = `${formatDay(day)} · ${formatSet(lift, unit)}`;
  return {
    value: String(score),
    unit: lift.partlySeen ? 'out of 100, partly seen' : 'out of 100',
    detail: average === null ? source : `${source} · Average ${Math.round(average)}`,
    link: linkToSet(lift.id),
  };
}
