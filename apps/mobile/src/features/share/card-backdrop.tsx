import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { CARD_PIXELS, CARD_POINTS } from './card-size';

const { width, height } = CARD_PIXELS;
const CENTRE = { cx: 1000, cy: 130 };
const RING_RADII = [60, 150, 390, 460];

/** A plate's rings, glowing in the card's top corner. */
export function CardBackdrop({ colour }: { colour: string }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...CARD_POINTS} viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={colour} stopOpacity={0.3} />
            <Stop offset={0.5} stopColor={colour} stopOpacity={0.09} />
            <Stop offset={1} stopColor={colour} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...CENTRE} r={900} fill="url(#glow)" />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            {...CENTRE}
            r={radius}
            fill="none"
            stroke={colour}
            strokeOpacity={0.16}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </View>
  );
}
