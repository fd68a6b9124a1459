import type { Span } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { corner, TOUCH_TARGET, usePalette, type Tone } from '@/theme';

import type { Transport } from './transport';

export interface TimelineMark extends Span {
  tone: Tone;
}

interface TimelineProps {
  transport: Transport;
  marks: TimelineMark[];
}

/** How far a screen reader's swipe moves the video. */
const STEP_SECONDS = 0.5;
/** A finger that has moved this far sideways is scrubbing, not scrolling. */
const DRAG_POINTS = 4;
/** Keeps touch-and-go reps apart. */
const MARK_GAP = 2;

/** The scrubber. It spans the lifting, not the whole video. Touch it to pause anywhere. */
export function Timeline({ transport, marks }: TimelineProps): ReactNode {
  const { seconds, pauseAt, setScrubbing } = transport;
  const { fromSeconds, toSeconds } = transport.span;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const pointsPerSecond = width / (toSeconds - fromSeconds);

  const follow = ({ x }: { x: number }): void => pauseAt(fromSeconds + x / pointsPerSecond);
  const step = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
    pauseAt(seconds.get() + (actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS));

  const tap = Gesture.Tap().runOnJS(true).onStart(follow);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_POINTS, DRAG_POINTS])
    .onStart(() => setScrubbing(true))
    .onUpdate(follow)
    .onEnd(() => setScrubbing(false));

  const playhead = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp((seconds.get() - fromSeconds) * pointsPerSecond, 0, width) }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // VoiceOver offers its swipes for this role, and not for `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Position in the video"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={step}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.timeline}
      >
        <View style={[styles.track, { backgroundColor: palette.well }]}>
          {marks.map((mark) => (
            <View
              key={mark.toSeconds}
              style={[
                styles.mark,
                {
                  left: (mark.fromSeconds - fromSeconds) * pointsPerSecond,
                  right: (toSeconds - mark.toSeconds) * pointsPerSecond + MARK_GAP,
                  backgroundColor: palette.fill[mark.tone],
                },
              ]}
            />
          ))}
        </View>
        <Animated.View
          style={[
            styles.playhead,
            { backgroundColor: palette.text, borderColor: palette.card },
            playhead,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 10, overflow: 'hidden', borderRadius: corner.pill },
  mark: { position: 'absolute', top: 0, bottom: 0, borderRadius: 3 },
  playhead: {
    position: 'absolute',
    left: -4,
    width: 8,
    height: 30,
    borderWidth: 2,
    borderRadius: corner.pill,
  },
});
