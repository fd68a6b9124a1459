import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Choices } from '@/components/ui';
import { space } from '@/theme';

import type { Replay } from './use-replay';

/** Reps count from 1. */
const WHOLE_SET = 0;

/** Chooses between the whole set and one rep on a loop. */
export function RepChips({ replay }: { replay: Replay }): ReactNode {
  const { reps } = replay;
  if (reps.length < 2) return null;

  function choose(chosenIndex: number): void {
    const rep = reps.find(({ repIndex }) => repIndex === chosenIndex);
    if (rep) replay.loopRep(rep);
    else replay.playSet();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Choices
        label="What to play"
        shape="chips"
        value={replay.selection?.rep.repIndex ?? WHOLE_SET}
        onChange={choose}
        choices={[
          { value: WHOLE_SET, label: 'Set', spoken: 'Play the whole set' },
          ...reps.map(({ repIndex }) => ({
            value: repIndex,
            label: String(repIndex),
            spoken: `Loop rep ${repIndex}`,
          })),
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
