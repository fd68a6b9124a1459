import type { RepFeedback, Track } from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { dark } from '@/theme';

import { drawingAt, type Drawing } from './drawing';
import type { PictureBox } from './framing';
import { sceneOf } from './scene';

interface OverlayProps {
  track: Track;
  picture: PictureBox;
  reps: RepFeedback[];
  seconds: SharedValue<number>;
}

/** The drawing over the video. It follows the clock on the UI thread, without React. */
export function Overlay({ track, picture, reps, seconds }: OverlayProps): ReactNode {
  const scene = useMemo(() => sceneOf(track, picture), [track, picture]);
  const drawing = useDerivedValue(() => drawingAt(scene, reps, seconds.get()));

  return (
    <View
      accessible
      role="img"
      aria-label="Your joints, back and bar path, drawn over the video"
      style={styles.overlay}
    >
      <Svg width="100%" height="100%">
        <Pen drawing={drawing} layers={EDGED} stroke={dark.scrim} strokeWidth={5.5} />
        <Pen drawing={drawing} layers={['plumbLine']} strokeWidth={1.5} strokeDasharray="2 5" />
        <Pen drawing={drawing} layers={['skeleton']} strokeWidth={2.5} />
        <Pen drawing={drawing} layers={['traces']} stroke={dark.accent} strokeWidth={3} />
        <Pen drawing={drawing} layers={['faults']} stroke={dark.poor} strokeWidth={4} />
        <Pen drawing={drawing} layers={['joints']} stroke={dark.scrim} fill={dark.text} />
      </Svg>
    </View>
  );
}

/** These lie on a dark edge, which keeps them clear against a white wall. */
const EDGED: PenProps['layers'] = ['skeleton', 'traces', 'faults'];

const AnimatedPath = createAnimatedComponent(Path);

interface PenProps extends PathProps {
  drawing: DerivedValue<Drawing>;
  layers: (keyof Drawing)[];
}

/** Only `d` moves: react-native-svg hands it to the native view as it is, unlike a colour. */
function Pen({ drawing, layers, ...look }: PenProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    d: layers.map((layer) => drawing.get()[layer]).join(''),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={dark.text}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...look}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
