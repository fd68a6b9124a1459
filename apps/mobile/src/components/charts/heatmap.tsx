import { dayToDate, type Day } from '@chalkline/shared';
import { format } from 'date-fns';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { space, usePalette, type Palette } from '@/theme';

import { ChartLabel } from './chart-label';
import { steppingProps, type Cursor } from './cursor';
import { CELL, cellAt, cellOrigin, cellPath, GRID_HEIGHT, gridWidth } from './heatmap-grid';
import { Legend, LegendItem, SWATCH } from './legend';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const WEEKDAY_COLUMN = 18;
const MONTH_LABEL_WIDTH = 24;

interface HeatmapProps {
  label: string;
  /** One a day, starting on a Monday. A shade is 0 to 3. */
  cells: { day: Day; shade: number }[];
  /** What each shade stands for. */
  shadeLabels: [string, string, string, string];
  cursor: Cursor;
}

/** A calendar of weeks that scrolls sideways, opened at its latest day. */
export function Heatmap({ label, cells, shadeLabels, cursor }: HeatmapProps): ReactNode {
  const shades = shadeFills(usePalette());
  const scroller = useRef<ScrollView>(null);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.sm)
    .onStart((touch) => cursor.moveTo(cellAt(touch, cells.length)));

  return (
    <>
      <View style={styles.calendar} {...steppingProps(label, cursor, cells.length)}>
        <View>
          <Weekdays />
        </View>
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          <GestureDetector gesture={tap}>
            <View>
              <Grid cells={cells} outlined={cursor.index ?? cells.length - 1} />
            </View>
          </GestureDetector>
        </ScrollView>
      </View>
      <Legend>
        {shadeLabels.map((shadeLabel, shade) => (
          <LegendItem key={shadeLabel} label={shadeLabel}>
            <Rect width={SWATCH} height={SWATCH} rx={3} {...shades[shade]} />
          </LegendItem>
        ))}
      </Legend>
    </>
  );
}

function Weekdays(): ReactNode {
  return (
    <Svg width={WEEKDAY_COLUMN} height={GRID_HEIGHT}>
      {WEEKDAYS.map((initial, row) => (
        <ChartLabel key={row} x={WEEKDAY_COLUMN / 3} y={cellOrigin(row).y + CELL / 2}>
          {initial}
        </ChartLabel>
      ))}
    </Svg>
  );
}

function Grid({ cells, outlined }: Pick<HeatmapProps, 'cells'> & { outlined: number }): ReactNode {
  const palette = usePalette();
  const width = gridWidth(cells.length);
  const pathOf = (shade: number): string =>
    cells.map((cell, index) => (cell.shade === shade ? cellPath(index) : '')).join('');
  const months = cells.flatMap(({ day }, index) =>
    day.endsWith('-01') ? { day, x: Math.min(cellOrigin(index).x, width - MONTH_LABEL_WIDTH) } : [],
  );

  return (
    <Svg width={width} height={GRID_HEIGHT}>
      {months.map(({ day, x }) => (
        <ChartLabel key={day} x={x} y={space.sm} anchor="start">
          {format(dayToDate(day), 'MMM')}
        </ChartLabel>
      ))}
      {shadeFills(palette).map((fill, shade) => (
        <Path key={shade} d={pathOf(shade)} {...fill} />
      ))}
      <Path d={cellPath(outlined)} fill="none" stroke={palette.text} strokeWidth={2} />
    </Svg>
  );
}

function shadeFills(palette: Palette): { fill: string; fillOpacity?: number }[] {
  return [
    { fill: palette.well },
    { fill: palette.accent, fillOpacity: 0.38 },
    { fill: palette.accent, fillOpacity: 0.68 },
    { fill: palette.accent },
  ];
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row' },
});
