import type { RepFeedback } from '@chalkline/shared';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { corner, TOUCH_TARGET, usePalette, type Tone } from '@/theme';

import type { Replay } from './use-replay';

interface TimelineProps {
  replay: Replay;
  reps: RepFeedback[];
  toneOf: (rep: RepFeedback) => Tone;
}

/** How far a screen reader's swipe moves the video. */
const STEP_SECONDS = 0.5;
/** A finger that has moved this far sideways is scrubbing, not scrolling. */
const DRAG_POINTS = 4;
/** Keeps touch-and-go reps apart. */
const MARK_GAP = 2;

/** The whole video as a line, with each rep in its score's colour. Touch it to pause anywhere. */
export function Timeline({ replay, reps, toneOf }: TimelineProps): ReactNode {
  const { seconds, pauseAt, setScrubbing } = replay;
  const { durationSeconds } = replay.video;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const pointsPerSecond = durationSeconds > 0 ? width / durationSeconds : 0;

  const moveTo = (to: number): void => pauseAt(clamp(to, 0, durationSeconds));
  const follow = ({ x }: { x: number }): void => moveTo((x / width) * durationSeconds);
  const step = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
    moveTo(seconds.get() + (actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS));

  const tap = Gesture.Tap().runOnJS(true).onStart(follow);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_POINTS, DRAG_POINTS])
    .onStart(() => setScrubbing(true))
    .onUpdate(follow)
    .onEnd(() => setScrubbing(false));

  const playhead = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(seconds.get() * pointsPerSecond, width) }],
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
          {reps.map((rep) => (
            <View
              key={rep.repIndex}
              style={[
                styles.mark,
                {
                  left: rep.startSeconds * pointsPerSecond,
                  right: width - rep.endSeconds * pointsPerSecond + MARK_GAP,
                  backgroundColor: palette[toneOf(rep)],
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
