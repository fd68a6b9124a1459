import {
  drawingAt,
  PENS,
  sceneOf,
  type Drawing,
  type Pen,
  type PictureBox,
  type RepFeedback,
  type Track,
} from '@chalkline/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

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
        {PENS.map((pen) => (
          <PenPath key={pen.layers.join()} drawing={drawing} {...pen} />
        ))}
      </Svg>
    </View>
  );
}

const AnimatedPath = createAnimatedComponent(Path);

/** Only `d` moves: react-native-svg hands it to the native view as it is, unlike a colour. */
function PenPath({
  drawing,
  layers,
  ...look
}: Pen & { drawing: DerivedValue<Drawing> }): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    d: layers.map((layer) => drawing.get()[layer]).join(''),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...look}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
