import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { dark } from '@/theme';

const FRAME = 'M4 30V4H30 M210 4H236V30 M236 270V296H210 M30 296H4V270 M30 272H210';

const LIMBS = [
  { line: 'M134 150L80 182', width: 30 },
  { line: 'M80 184L124 206', width: 23 },
  { line: 'M126 207L114 262', width: 16 },
  { line: 'M111 265H138', width: 9 },
  { line: 'M138 152L130 236', width: 12 },
  { line: 'M161 131L163 129', width: 27 },
];

/** A lifter at the bar, seen from the side, in a frame that leaves room to stand up. */
export function FramingGuide(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="Framing guide: your whole body and the plate, side-on, with room to stand up"
      style={styles.guide}
    >
      <Svg width="100%" height="100%" viewBox="0 0 240 300">
        {/* A dark edge under each light line shows against a white wall too. */}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G opacity={0.45}>
            <Lifter colour={dark.canvas} edge={3} />
            <Lifter colour={dark.text} edge={0} />
          </G>
          <FrameAndPlate colour={dark.scrim} edge={1.5} />
          <FrameAndPlate colour={dark.text} edge={0} />
        </G>
      </Svg>
    </View>
  );
}

interface LayerProps {
  colour: string;
  /** Added to the width of every line. */
  edge: number;
}

function Lifter({ colour, edge }: LayerProps): ReactNode {
  return LIMBS.map(({ line, width }) => (
    <Path key={line} d={line} stroke={colour} strokeWidth={width + edge} />
  ));
}

function FrameAndPlate({ colour, edge }: LayerProps): ReactNode {
  return (
    <G stroke={colour} strokeWidth={2 + edge}>
      <Path d={FRAME} />
      <Circle cx={130} cy={240} r={31} />
      <Circle cx={130} cy={240} r={5} />
    </G>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignSelf: 'stretch' },
});
