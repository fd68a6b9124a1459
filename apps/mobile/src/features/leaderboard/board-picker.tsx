import { boardCategorySchema, boardPeriodSchema } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '@/components/ui';
import type { BoardChoice } from '@/data/boards/use-board';
import { space } from '@/theme';

import { CATEGORY_NAMES, PERIOD_NAMES } from './board-wording';

const CATEGORIES = boardCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value].short,
}));
const PERIODS = boardPeriodSchema.options.map((value) => ({ value, label: PERIOD_NAMES[value] }));

interface BoardPickerProps {
  choice: BoardChoice;
  onChange: (choice: BoardChoice) => void;
}

export function BoardPicker({ choice, onChange }: BoardPickerProps): ReactNode {
  return (
    <View style={styles.picker}>
      <Choices
        label="Category"
        choices={CATEGORIES}
        value={choice.category}
        onChange={(category) => onChange({ ...choice, category })}
      />
      <Choices
        label="Period"
        shape="chips"
        choices={PERIODS}
        value={choice.period}
        onChange={(period) => onChange({ ...choice, period })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
});
