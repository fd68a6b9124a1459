import {
  formatSet,
  formatValue,
  shownWeight,
  VARIANT_NAMES,
  type Lift,
  type Unit,
  type Variant,
} from '@chalkline/shared';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { setDetails } from '@/lib/wording';
import { space } from '@/theme';

interface SetChipsProps {
  title: string;
  detail?: string;
  sets: Lift[];
  /** How many sets of the variant the day has. The row opens at the next one. */
  setsDone: number;
  unit: Unit;
  /** The form's variant, which a chip need not name. */
  variant: Variant;
  isInForm: (set: Lift) => boolean;
  onPress: (set: Lift) => void;
}

/** One session as a row of chips that scrolls sideways. */
export function SetChips({ title, detail, sets, setsDone, ...form }: SetChipsProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const ofVariant = sets.filter((set) => set.variant === form.variant);
  const next = ofVariant[setsDone] ?? ofVariant.at(-1);
  const highlighted = next && form.isInForm(next) ? next : sets.find(form.isInForm);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    // The edge of the chip before it shows that the row scrolls.
    scroller.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - space.xl),
      animated: false,
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text variant="smallStrong" ink="neutral">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" ink="muted">
            {detail}
          </Text>
        )}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {sets.map((set) => (
          <Chip
            key={set.id}
            label={labelOf(set, form)}
            aria-label={[title, formatSet(set, form.unit), ...setDetails(set)].join(', ')}
            icon={set.warmUp ? 'flame-outline' : undefined}
            highlighted={set === highlighted}
            onLayout={set === next ? scrollToChip : undefined}
            onPress={() => form.onPress(set)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** Such as "180 × 3 @ 8" or "Romanian 100 × 8". */
function labelOf(set: Lift, { unit, variant }: { unit: Unit; variant: Variant }): string {
  const name = set.variant === variant ? '' : `${VARIANT_NAMES[set.variant]} `;
  const effort = set.rpe === null ? '' : ` @ ${set.rpe}`;
  return `${name}${formatValue(shownWeight(set.weightKg, unit))} × ${set.reps}${effort}`;
}

const styles = StyleSheet.create({
  // The chips run to the screen's edge.
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.lg },
  title: { minWidth: 64 },
  chips: { alignItems: 'center', gap: space.sm, paddingRight: space.lg },
});
