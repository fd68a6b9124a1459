import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette } from '@/theme';

import { Chip } from './chip';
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
export function Choices<T extends string | number | null>({
  label,
  choices,
  value,
  onChange,
  shape = 'segments',
}: ChoicesProps<T>): ReactNode {
  const palette = usePalette();
  const Option = shape === 'chips' ? Chip : Segment;
  const track = [styles.track, { backgroundColor: palette.well }];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, shape === 'chips' ? styles.chips : track]}
    >
      {choices.map((choice) => (
        <Option
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          aria-label={choice.spoken ?? choice.label}
          label={choice.label}
          highlighted={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

function Segment({ label, highlighted, ...props }: ComponentProps<typeof Chip>): ReactNode {
  const palette = usePalette();
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.segment, highlighted && { backgroundColor: palette.card }]}>
        <Text variant="smallStrong" ink={highlighted ? 'accent' : 'neutral'} centred>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { columnGap: space.sm },
  track: { paddingHorizontal: space.xs, borderRadius: corner.card },
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
  segment: { paddingHorizontal: space.xs, paddingVertical: space.sm, borderRadius: corner.small },
});
