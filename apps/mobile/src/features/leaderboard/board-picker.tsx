import { boardCategorySchema, boardPeriodSchema, type Day } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices, Text, Toggle } from '@/components/ui';
import type { BoardChoice } from '@/data/boards/use-board';
import { space, TOUCH_TARGET } from '@/theme';

import { CATEGORY_NAMES, describePeriod, PERIOD_NAMES } from './board-wording';

const CATEGORIES = boardCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value].short,
}));
const PERIODS = boardPeriodSchema.options.map((value) => ({ value, label: PERIOD_NAMES[value] }));

interface BoardPickerProps {
  choice: BoardChoice;
  /** A day in the week or month that the board covers. */
  day: Day;
  onChange: (choice: BoardChoice) => void;
}

export function BoardPicker({ choice, day, onChange }: BoardPickerProps): ReactNode {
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
        choices={PERIODS}
        value={choice.period}
        onChange={(period) => onChange({ ...choice, period })}
      />
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="label" ink="neutral" role="heading">
            {CATEGORY_NAMES[choice.category].full}
          </Text>
          <Text variant="small" ink="muted">
            {describePeriod(choice.period, day)}
          </Text>
        </View>
        <View style={styles.filter}>
          <Text aria-hidden variant="smallStrong" ink={choice.verifiedOnly ? 'accent' : 'neutral'}>
            Verified only
          </Text>
          <Toggle
            label="Verified only"
            value={choice.verifiedOnly}
            onChange={(verifiedOnly) => onChange({ ...choice, verifiedOnly })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xs,
  },
  title: { flexShrink: 1 },
  filter: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
