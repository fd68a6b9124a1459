import { VARIANT_NAMES, variantSchema, type FileExercise, type Variant } from '@chalkline/shared';
import { partition, sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Choices, Row, RowGroup, Section, Sheet, Text, type Choice } from '@/components/ui';
import { countOf } from '@/lib/wording';

const VARIANTS: Choice<Variant | 'none'>[] = [
  ...variantSchema.options.map((value) => ({ value, label: VARIANT_NAMES[value] })),
  { value: 'none', label: 'Leave out' },
];

/** The server knows an exercise by its place in the file's list. */
type ListedExercise = FileExercise & { place: number };

interface ExerciseListProps {
  exercises: FileExercise[];
  onChoose: (place: number, variant: Variant | null) => void;
}

/** What each of a file's exercises comes in as. Those that seem no deadlift are folded away. */
export function ExerciseList({ exercises, onChoose }: ExerciseListProps): ReactNode {
  const [deadlifts, others] = partition(
    exercises.map((exercise, place) => ({ ...exercise, place })),
    ({ mayBeDeadlift, variant }) => mayBeDeadlift || variant !== null,
  );
  const [isUnfolded, setUnfolded] = useState(false);
  const [opened, setOpened] = useState<ListedExercise>();
  const showsOthers = isUnfolded || deadlifts.length === 0;

  const rowOf = (exercise: ListedExercise): ReactNode => (
    <Row
      key={exercise.place}
      title={exercise.name}
      detail={`${countOf(exercise.setCount, 'set')} · ${exercise.variant ? VARIANT_NAMES[exercise.variant] : 'Left out'}`}
      icon={exercise.variant ? 'checkmark' : 'remove'}
      tone={exercise.variant ? 'accent' : 'neutral'}
      onPress={() => setOpened(exercise)}
    />
  );

  function choose(place: number, choice: Variant | 'none'): void {
    setOpened(undefined);
    setUnfolded(false);
    onChoose(place, choice === 'none' ? null : choice);
  }

  return (
    <Section title="Exercises" aside="Tap one to change it">
      <RowGroup>
        {sortBy(deadlifts, [({ setCount }) => -setCount]).map(rowOf)}
        {showsOthers && others.sort((a, b) => a.name.localeCompare(b.name)).map(rowOf)}
        {!showsOthers && others.length > 0 && (
          <Row
            icon="add"
            tone="neutral"
            title="Pick another exercise"
            detail={`${countOf(others.length, 'other name')} in this file`}
            onPress={() => setUnfolded(true)}
          />
        )}
      </RowGroup>
      {opened && (
        <Sheet title="Import as" onClose={() => setOpened(undefined)}>
          <Text ink="muted">{`${opened.name} · ${countOf(opened.setCount, 'set')}`}</Text>
          <Choices
            label="Variant"
            shape="chips"
            choices={VARIANTS}
            value={opened.variant ?? 'none'}
            onChange={(choice) => choose(opened.place, choice)}
          />
        </Sheet>
      )}
    </Section>
  );
}
