import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { dark } from '@/theme';

const CORNERS = 'M4 30V4H30 M210 4H236V30 M236 270V296H210 M30 296H4V270';
const FLOOR = 'M30 272H210';
const BODY = `M150 139 Q140 131 128 137 L82 165 Q68 174 73 188 Q76 197 88 201 L124 213
  Q116 230 119 256 L117 269 H156 Q155 263 134 258 L148 209 Q150 199 141 194 L112 183 L136 168`;
const ARM = 'M137 153 L137 236 M150 139 Q157 146 154 158 L147 236';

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
        {/* A dark line under the light one shows against a white wall too. */}
        <Outline colour={dark.scrim} width={3.5} />
        <Outline colour={dark.text} width={2} />
      </Svg>
    </View>
  );
}

function Outline({ colour, width }: { colour: string; width: number }): ReactNode {
  return (
    <G fill="none" stroke={colour} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round">
      <Path d={`${CORNERS} ${FLOOR} ${BODY} ${ARM}`} />
      <Circle cx={168} cy={128} r={14} />
      <Circle cx={142} cy={241} r={31} strokeDasharray="4 6" />
      <Circle cx={142} cy={241} r={6} />
    </G>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, alignSelf: 'stretch' },
});
