import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme';

import { ChartLabel } from './chart-label';

const RADIUS = 112;
const TRACK_WIDTH = 12;
const REACHED_RADIUS = 11;
const LABEL_RADIUS = RADIUS + 28;
const WIDTH = 280;
const HEIGHT = 156;
const CENTRE = { x: WIDTH / 2, y: HEIGHT - TRACK_WIDTH / 2 };

interface GaugeMarker {
  value: number;
  label: string;
  reached: boolean;
}

interface GaugeProps {
  label: string;
  value: number;
  max: number;
  markers: GaugeMarker[];
}

/** A half circle that fills from nought to `max`. Its children stand inside it. */
export function Gauge({
  label,
  value,
  max,
  markers,
  children,
}: PropsWithChildren<GaugeProps>): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G fill="none" strokeWidth={TRACK_WIDTH} strokeLinecap="round">
          <Path d={arcTo(1)} stroke={palette.well} />
          <Path d={arcTo(Math.min(1, value / max))} stroke={palette.accent} />
        </G>
        {markers.map((marker) => (
          <Marker key={marker.value} share={marker.value / max} {...marker} />
        ))}
      </Svg>
      <View style={styles.inside}>{children}</View>
    </View>
  );
}

function Marker({ share, label, reached }: GaugeMarker & { share: number }): ReactNode {
  const palette = usePalette();
  const { x, y } = pointAt(share, RADIUS);
  return (
    <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
      <Circle
        cx={x}
        cy={y}
        r={reached ? REACHED_RADIUS : TRACK_WIDTH / 2}
        fill={reached ? palette.accent : palette.card}
        stroke={reached ? palette.card : palette.outline}
      />
      {reached && <Path d={`M${x - 4.5},${y}l3,3.5l6,-7`} fill="none" stroke={palette.card} />}
      <ChartLabel
        {...pointAt(share, LABEL_RADIUS)}
        variant="smallStrong"
        ink={reached ? 'text' : 'muted'}
      >
        {label}
      </ChartLabel>
    </G>
  );
}

function arcTo(share: number): string {
  const start = pointAt(0, RADIUS);
  const end = pointAt(share, RADIUS);
  return `M${start.x},${start.y}A${RADIUS},${RADIUS} 0 0 1 ${end.x},${end.y}`;
}

function pointAt(share: number, radius: number): { x: number; y: number } {
  const angle = share * Math.PI;
  return { x: CENTRE.x - radius * Math.cos(angle), y: CENTRE.y - radius * Math.sin(angle) };
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  inside: { position: 'absolute', bottom: 0, width: RADIUS * 1.6 },
});
