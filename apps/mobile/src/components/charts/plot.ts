import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useWindowDimensions } from 'react-native';

import { dayNumber, type DaySpan } from '@/lib/progress';
import { space } from '@/theme';

const HEIGHT = 176;

/** Room for the axes' labels, and for a dot that sits on an edge. */
const MARGIN = { top: 10, right: 10, bottom: 24, left: 32 };

const VALUE_TICKS = 3;

/** Where values fall in a chart, in points. */
export interface Plot {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  valueTicks: number[];
}

/** A chart fills a card that fills the screen. Knowing that saves a blank frame spent measuring. */
function useChartWidth(): number {
  const marginsAndPadding = 4 * space.lg;
  return useWindowDimensions().width - marginsAndPadding;
}

/** A span as x values. They are day numbers, and a fraction moves on through that day. */
export function dayValues(span: DaySpan): [number, number] {
  return [dayNumber(span.from), dayNumber(span.to) + 1];
}

/** Takes the lowest and highest to show on each axis. The y axis widens to round numbers. */
export function usePlot(xValues: [number, number], yValues: [number, number]): Plot {
  const width = useChartWidth();
  const { left, top } = MARGIN;
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const x = scaleLinear(xValues, [left, right]);
  const y = scaleLinear(yValues, [bottom, top]).nice(VALUE_TICKS);
  const valueTicks = y.ticks(VALUE_TICKS);
  return { width, height: HEIGHT, left, right, top, bottom, x, y, valueTicks };
}
