import type { BoardRow, RowReport, RowReportReason } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Sheet, showToast, Spinner, Text, useAttempt } from '@/components/ui';
import { useHiding } from '@/data/boards/use-hidden-lifters';
import { useSendReport } from '@/data/boards/use-moderation';
import { useProfile } from '@/data/profile/use-profile';
import { WHAT_VERIFIED_SHOWS } from '@/lib/verified-wording';
import { corner, usePalette } from '@/theme';

import { RankedRow } from './ranked-row';
import { SheetRows } from './sheet-rows';

interface RivalSheetProps {
  row: BoardRow;
  board: Pick<RowReport, 'category' | 'periodKey' | 'verifiedOnly'>;
  onClose: () => void;
}

/** Another lifter's row, with what can be done about it. */
export function RivalSheet(props: RivalSheetProps): ReactNode {
  const { row, board, onClose } = props;
  const palette = usePalette();
  const measure = { category: board.category, unit: useProfile().unit };
  const { busy, report, hide } = useRivalActions(props);

  return (
    <Sheet title="Report or hide" onClose={onClose}>
      <View style={[styles.row, { backgroundColor: palette.canvas }]}>
        <RankedRow row={row} measure={measure} />
      </View>
      {busy ? (
        <Spinner label="Sending" />
      ) : (
        <SheetRows>
          <Row
            icon="flag-outline"
            tone="neutral"
            title={row.set ? 'Report the lift' : 'Report the total'}
            detail="It looks false, or is not theirs"
            onPress={() => report('lift')}
          />
          <Row
            icon="flag-outline"
            tone="neutral"
            title="Report the name"
            detail="It offends, or poses as someone"
            onPress={() => report('name')}
          />
          <Row
            icon="eye-off-outline"
            tone="neutral"
            title="Hide this lifter"
            detail="From your own boards only"
            onPress={hide}
          />
        </SheetRows>
      )}
      {row.verified && (
        <Text variant="small" ink="muted">
          <Text variant="smallStrong" ink="accent">
            Verified.
          </Text>{' '}
          {WHAT_VERIFIED_SHOWS}
        </Text>
      )}
    </Sheet>
  );
}

interface RivalActions {
  busy: boolean;
  report: (reason: RowReportReason) => void;
  hide: () => void;
}

function useRivalActions({ row, board, onClose }: RivalSheetProps): RivalActions {
  const { lifterId, displayName } = row;
  const sendReport = useSendReport();
  const { hide } = useHiding();

  const reporting = useAttempt('The report was not sent', async (reason: RowReportReason) => {
    await sendReport({ ...board, lifterId, reason });
    onClose();
    showToast({
      icon: 'flag-outline',
      title: 'Report sent',
      detail: 'A moderator will look at it. Your name is never shown to the lifter.',
    });
  });
  const hiding = useAttempt('The lifter was not hidden', async () => {
    await hide(lifterId);
    onClose();
    showToast({
      icon: 'eye-off-outline',
      title: `${displayName} is hidden`,
      detail: 'You can show them again in Profile.',
    });
  });

  return { busy: reporting.busy || hiding.busy, report: reporting.attempt, hide: hiding.attempt };
}

const styles = StyleSheet.create({
  row: { borderRadius: corner.card },
});
