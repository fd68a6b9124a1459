import { faultsOf, repAt, type RepFeedback } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui';
import { corner, dark, space } from '@/theme';

interface RepTagProps {
  reps: RepFeedback[];
  seconds: SharedValue<number>;
}

/** Names the rep on screen, and its worst fault. It renders once a rep. */
export function RepTag({ reps, seconds }: RepTagProps): ReactNode {
  const [shownIndex, setShownIndex] = useState<number>();
  useAnimatedReaction(
    () => repAt(reps, seconds.get())?.repIndex,
    (repIndex, previous) => {
      if (repIndex !== previous) scheduleOnRN(setShownIndex, repIndex);
    },
  );

  const rep = reps.find(({ repIndex }) => repIndex === shownIndex);
  if (!rep) return null;

  const [worst, ...others] = faultsOf(rep);
  // The rep list says the same in text that is spoken and can grow. Here it would hide the lifter.
  return (
    <View aria-hidden style={styles.tag}>
      <Text variant="smallStrong" allowFontScaling={false}>
        Rep {rep.repIndex} of {reps.length}
      </Text>
      {worst && (
        <Text variant="smallStrong" ink="poor" allowFontScaling={false}>
          {others.length > 0 ? `${worst.title} +${others.length}` : worst.title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.small,
    backgroundColor: dark.card,
    pointerEvents: 'none',
  },
});
