import { formatSet, fromKg, type Unit } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { Legend, LegendDot, LegendItem, SWATCH } from '@/components/charts/legend';
import { ScatterChart } from '@/components/charts/scatter-chart';
import { Text } from '@/components/ui';
import {
  DAYS_IN_WEEK,
  shiftDay,
  speedChange,
  withinSpan,
  type SpeedChange,
  type SpeedPoint,
} from '@/lib/progress';
import { countOf, formatDay } from '@/lib/wording';
import { usePalette } from '@/theme';

import { ChartCard, PromptCard } from './chart-card';
import { linkToSet } from './links';
import type { RangedProps } from './ranges';
import { useReadout, type Reading } from './use-readout';

const TITLE = 'Speed against load';
const RECENT_WEEKS = 4;

/** Any more dots would only hide one another. */
const MAX_POINTS = 100;

/** How far each axis reaches beyond the points, so that a small gap looks small. */
const LOAD_MARGIN = 10;
const SPEED_MARGIN_MPS = 0.05;

export function SpeedCard(props: RangedProps): ReactNode {
  const { history, span, during } = props;
  const points = useMemo(
    () => withinSpan(history.speeds, span).slice(-MAX_POINTS),
    [history, span],
  );
  const latest = points.at(-1);
  if (latest) return <SpeedChart {...props} points={points} latest={latest} />;
  // The form card is already asking for a first video.
  if (history.form.length === 0) return null;

  const prompt = `No bar was timed ${during}. Film from the side, with a whole plate in view.`;
  return <PromptCard title={TITLE} prompt={prompt} />;
}

interface SpeedChartProps extends RangedProps {
  points: SpeedPoint[];
  latest: SpeedPoint;
}

function SpeedChart({ history, span, during, unit, points, latest }: SpeedChartProps): ReactNode {
  const palette = usePalette();
  const readout = useReadout(points, (point) => describe(point, unit), describe(latest, unit));
  const current = points.at(readout.cursor.index ?? -1) ?? latest;
  const recentAfter = shiftDay(span.to, -RECENT_WEEKS * DAYS_IN_WEEK);
  const dots = points.map(({ day, lift, speedMps }) => ({
    x: fromKg(lift.weightKg, unit),
    y: speedMps,
    highlighted: day > recentAfter,
  }));

  return (
    <ChartCard title={TITLE} readout={readout}>
      <ScatterChart
        label={`${TITLE} ${during}: ${countOf(points.length, 'timed set')}`}
        xValues={around(
          dots.map(({ x }) => x),
          LOAD_MARGIN,
        )}
        yValues={around(
          dots.map(({ y }) => y),
          SPEED_MARGIN_MPS,
        )}
        xUnit={unit}
        points={dots}
        cursor={readout.cursor}
      />
      <Legend note={points.length === MAX_POINTS && `Your latest ${MAX_POINTS} timed sets.`}>
        <LegendDot label={`Last ${RECENT_WEEKS} weeks`} tone="accent" />
        <LegendItem label="Earlier">
          <Circle cx={SWATCH / 2} cy={SWATCH / 2} r={4} fill={palette.outline} />
        </LegendItem>
      </Legend>
      <Text variant="small" ink="neutral">
        {describeChange(speedChange(history.speeds, current))}
      </Text>
    </ChartCard>
  );
}

function around(values: number[], margin: number): [number, number] {
  return [Math.max(0, Math.min(...values) - margin), Math.max(...values) + margin];
}

function describe({ day, lift, speedMps }: SpeedPoint, unit: Unit): Reading {
  return {
    value: speedMps.toFixed(2),
    unit: 'm/s, fastest rep',
    detail: `${formatDay(day)} · ${formatSet(lift, unit)}`,
    link: linkToSet(lift.id),
  };
}

function describeChange(change: SpeedChange | null): string {
  if (!change) return 'The first time this weight was timed.';
  const day = formatDay(change.since);
  if (change.gainMps === 0) return `About as fast as this weight moved on ${day}.`;
  const direction = change.gainMps > 0 ? 'faster' : 'slower';
  return `${Math.abs(change.gainMps).toFixed(2)} m/s ${direction} than this weight moved on ${day}.`;
}
