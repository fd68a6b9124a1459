import { MAX_COUNTED_SETS_A_DAY, type Unit } from '@chalkline/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, RowGroup, Sheet } from '@/components/ui';
import { VERIFIED } from '@/features/lifts/marks';
import { WHAT_VERIFIED_SHOWS } from '@/lib/verified-wording';
import { space } from '@/theme';

import { describeCap } from './board-wording';
import { SheetRows } from './sheet-rows';

export function BoardRules({ unit }: { unit: Unit }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.rules}>
      <RowGroup>
        <Row
          icon="information-circle-outline"
          tone="neutral"
          title="How ranking works"
          detail="Verified checks reps and form on video. It does not prove the load."
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title="How ranking works" onClose={() => setOpen(false)}>
          <SheetRows>
            <Row icon={VERIFIED.icon} title="Verified" detail={WHAT_VERIFIED_SHOWS} />
            <Row
              icon="barbell-outline"
              title="What counts"
              detail={`Conventional and sumo working sets, and for volume the first ${MAX_COUNTED_SETS_A_DAY} of a day. Other variants count as a day trained. Warm-ups do not count.`}
            />
            <Row
              icon="videocam-outline"
              title="Very heavy lifts"
              detail={`An estimated 1RM over ${describeCap('over-max-kg', unit)}, or over ${describeCap('over-max-bodyweights', unit)}, counts only once it is verified.`}
            />
            <Row icon="time-outline" title="Ties" detail="Whoever logged it first ranks higher." />
            <Row
              icon="flag-outline"
              title="A row looks wrong?"
              detail="Tap it to report it, or to hide that lifter."
            />
          </SheetRows>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { paddingTop: space.md },
});
