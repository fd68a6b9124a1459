import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Mark, Text } from '@/components/ui';
import { space, usePalette } from '@/theme';

const MARK_SIZE = 120;
/** The plate fills four fifths of the mark. */
const PLATE_RADIUS = MARK_SIZE * 0.4;
/** Where the plate was on its way up, in points below the mark. The last rests on the floor. */
const TRAIL = [
  { below: 22, opacity: 0.55 },
  { below: 46, opacity: 0.32 },
  { below: 72, opacity: 0.18 },
];
const FLOOR = MARK_SIZE / 2 + PLATE_RADIUS + Math.max(...TRAIL.map(({ below }) => below));
const WIDTH = 200;

/** The mark, lifted off the floor, over the app's name and promise. */
export function Welcome(): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.welcome}>
      <View aria-hidden style={styles.picture}>
        <Svg width={WIDTH} height={FLOOR + space.xs} fill="none" strokeWidth={2}>
          <Line x1={0} x2={WIDTH} y1={FLOOR + 2} y2={FLOOR + 2} stroke={palette.divider} />
          {[...TRAIL].reverse().map(({ below, opacity }) => (
            <Circle
              key={below}
              cx={WIDTH / 2}
              cy={MARK_SIZE / 2 + below}
              r={PLATE_RADIUS - 1}
              fill={palette.canvas}
              stroke={palette.accent}
              strokeOpacity={opacity}
            />
          ))}
          <Circle
            cx={WIDTH / 2}
            cy={MARK_SIZE / 2}
            r={PLATE_RADIUS + space.xs}
            fill={palette.canvas}
          />
        </Svg>
        <View style={styles.mark}>
          <Mark size={MARK_SIZE} />
        </View>
      </View>
      <Text variant="hero" role="heading">
        Chalkline
      </Text>
      <Text ink="neutral" centred>
        Film a deadlift. Get coached in seconds.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  picture: { alignItems: 'center', marginBottom: space.lg },
  mark: { position: 'absolute', top: 0 },
});
