import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { ValueAxis } from './axes';
import type { Plot } from './plot';

/** How far a finger travels before its direction says whether it reads the chart or scrolls. */
const DECIDING_DISTANCE = 8;

interface PlotFrameProps extends ViewProps {
  plot: Plot;
  onRead: (touch: { x: number; y: number }) => void;
}

/** A chart's grid and touch. A tap, hold or sideways drag reads it; other drags are the page's. */
export function PlotFrame({
  plot,
  onRead,
  children,
  ...props
}: PropsWithChildren<PlotFrameProps>): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .failOffsetY([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .onUpdate(onRead);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DECIDING_DISTANCE).onStart(onRead);
  const hold = Gesture.LongPress().runOnJS(true).onStart(onRead);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, tap, hold)}>
      <View {...props}>
        <Svg width={plot.width} height={plot.height}>
          <ValueAxis plot={plot} />
          {children}
        </Svg>
      </View>
    </GestureDetector>
  );
}
