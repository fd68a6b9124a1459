import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<T> {
  value: T;
  label: string;
  /** What a screen reader says, where the label is too terse. */
  spoken?: string;
}

interface ChoicesProps<T> {
  /** Spoken for the whole group. */
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Segments share one full-width track. Chips are separate pills. */
  shape?: 'segments' | 'chips';
}

/** One choice out of a few. Both shapes wrap when large text needs the room. */
export function Choices<T extends string | number>({
  label,
  choices,
  value,
  onChange,
  shape = 'segments',
}: ChoicesProps<T>): ReactNode {
  const palette = usePalette();
  const isChips = shape === 'chips';
  const idleFill = isChips ? palette.well : 'transparent';
  const chosenFill = isChips ? palette.action : palette.card;
  const chosenInk = isChips ? 'onAction' : 'accent';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        isChips ? styles.chips : [styles.track, { backgroundColor: palette.well }],
      ]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            aria-label={choice.spoken ?? choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.target, !isChips && styles.stretched]}
          >
            <View
              style={[
                isChips ? styles.chip : styles.segment,
                { backgroundColor: chosen ? chosenFill : idleFill },
              ]}
            >
              <Text variant="smallStrong" ink={chosen ? chosenInk : 'neutral'} centred>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { columnGap: space.sm },
  track: { paddingHorizontal: space.xs, borderRadius: corner.card },
  target: { justifyContent: 'center', paddingVertical: space.xs },
  stretched: { flexGrow: 1 },
  chip: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: corner.pill },
  segment: { paddingHorizontal: space.xs, paddingVertical: space.sm, borderRadius: corner.small },
});
