import { curveBasis, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Card, Section, Text } from '@/components/ui';
import { barPathOf, type PathPoint } from '@/lib/compare/alignment';
import { formatDay } from '@/lib/wording';
import { corner, space, usePalette } from '@/theme';

import type { Side } from './pane';

/** The pull's height in points. Across and up share one scale, so a path keeps its true shape. */
const HEIGHT = 136;
const WIDTH = 128;
const MARGIN = 8;

/** The earlier path lies beneath and is wider, so that it shows where the two coincide. */
const LINE_WIDTHS = { outline: 5, accent: 2.5 };

const toPath = line<PathPoint>(
  ([forward]) => forward * HEIGHT,
  ([, up]) => (1 - up) * HEIGHT,
).curve(curveBasis);

/** Both reps' bar paths from one starting point, each drawn to the same height. */
export function BarPaths({ sides }: { sides: [Side, Side] }): ReactNode {
  const palette = usePalette();
  const drawn = sides.flatMap((side) =>
    side.track ? { ...side, path: barPathOf(side.track, side.rep) } : [],
  );
  if (drawn.length < sides.length) return null;

  const isOneAngle = sides[0].report.view === sides[1].report.view;
  return (
    <Section title="Bar paths">
      <Card style={styles.card}>
        <View accessible role="img" aria-label="The two bar paths, laid over each other">
          <Svg
            width={WIDTH}
            height={HEIGHT + 2 * MARGIN}
            viewBox={`${-WIDTH / 2} ${-MARGIN} ${WIDTH} ${HEIGHT + 2 * MARGIN}`}
          >
            <Line x1={-WIDTH / 2} x2={WIDTH / 2} y1={HEIGHT} y2={HEIGHT} stroke={palette.divider} />
            <Line y2={HEIGHT} stroke={palette.outline} strokeDasharray="2 4" />
            {drawn.map(({ colour, path }) => (
              <Path
                key={colour}
                d={toPath(path) ?? ''}
                fill="none"
                stroke={palette[colour]}
                strokeWidth={LINE_WIDTHS[colour]}
                strokeLinecap="round"
              />
            ))}
            <Circle cy={HEIGHT} r={4} fill={palette.text} />
          </Svg>
        </View>
        <View style={styles.key}>
          {drawn.map(({ colour, lift, rep, path }) => (
            <View key={colour} accessible style={styles.entry}>
              <View
                style={[
                  styles.swatch,
                  { height: LINE_WIDTHS[colour], backgroundColor: palette[colour] },
                ]}
              />
              <Text variant="smallStrong">
                {formatDay(lift.performedAt)}, rep {rep.repIndex}
                {path.length === 0 && ': bar not seen'}
              </Text>
            </View>
          ))}
          <Text variant="small" ink="muted">
            Right of the dotted line is away from you.
            {!isOneAngle && ' The camera stood at different angles, which changes the shapes too.'}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  key: { flex: 1, gap: space.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: space.lg, borderRadius: corner.pill },
});
