import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui';
import { space, usePalette, type Tone } from '@/theme';

import { Dot, type DotStyle } from './dot';

export const SWATCH = 12;

interface LegendProps {
  /** Says what a crowded chart leaves out. */
  note?: string | false;
}

/** Explains a chart's marks to the eye. A screen reader hears each reading in words. */
export function Legend({ note, children }: PropsWithChildren<LegendProps>): ReactNode {
  return (
    <>
      {children && (
        <View aria-hidden style={styles.legend}>
          {children}
        </View>
      )}
      {note && (
        <Text variant="caption" ink="muted">
          {note}
        </Text>
      )}
    </>
  );
}

/** Its children draw the swatch. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.item}>
      <Svg width={SWATCH} height={SWATCH}>
        {children}
      </Svg>
      <Text variant="caption" ink="muted">
        {label}
      </Text>
    </View>
  );
}

export function LegendDot({ label, ...dot }: DotStyle & { label: string }): ReactNode {
  return (
    <LegendItem label={label}>
      <Dot x={SWATCH / 2} y={SWATCH / 2} {...dot} />
    </LegendItem>
  );
}

export function LegendLine({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <LegendItem label={label}>
      <Line
        x2={SWATCH}
        y1={SWATCH / 2}
        y2={SWATCH / 2}
        stroke={palette.fill[tone]}
        strokeWidth={2}
      />
    </LegendItem>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
