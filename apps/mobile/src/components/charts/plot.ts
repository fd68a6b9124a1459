import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useWindowDimensions } from 'react-native';

import { dayNumber, type DaySpan } from '@/lib/progress';
import { space } from '@/theme';

const HEIGHT = 176;

/** Room for the axes' labels, and for a dot that sits on an edge. */
const MARGIN = { top: 10, right: 8, bottom: 24, left: 32 };

const VALUE_TICKS = 3;

/** Where days and values fall in a chart, in points. */
export interface Plot {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  span: DaySpan;
  /** Takes a day number. A fraction moves on through that day. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  valueTicks: number[];
}

/** A chart fills a card that fills the screen. Knowing that saves a blank frame spent measuring. */
function useChartWidth(): number {
  const marginsAndPadding = 4 * space.lg;
  return useWindowDimensions().width - marginsAndPadding;
}

/** `values` are the lowest and highest to show. The axis widens them to round figures. */
export function usePlot(span: DaySpan, values: [number, number]): Plot {
  const width = useChartWidth();
  const { left, top } = MARGIN;
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const x = scaleLinear([dayNumber(span.from), dayNumber(span.to) + 1], [left, right]);
  const y = scaleLinear(values, [bottom, top]).nice(VALUE_TICKS);
  const valueTicks = y.ticks(VALUE_TICKS);
  return { width, height: HEIGHT, left, right, top, bottom, span, x, y, valueTicks };
}
