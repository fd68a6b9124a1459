import type { Lift } from '@chalkline/shared';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, LoadingState, Notice, Screen, Text, useAttempt } from '@/components/ui';
import { useAnalysis } from '@/data/analyses/use-analysis';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';
import { corner, dark, space, usePalette } from '@/theme';

import { CARD_PIXELS, CARD_POINTS } from './card-size';
import { ShareCard } from './share-card';

export function ShareScreen({ lift }: { lift: Lift }): ReactNode {
  const profile = useProfile();
  const { captureView, shareFile } = useDevice();
  const { data: report, isLoading, isError, refetch } = useAnalysis(lift);
  const card = useRef<View>(null);

  const { busy, attempt: exportCard } = useAttempt('The card was not exported', async () => {
    await shareFile(await captureView(card, CARD_PIXELS), 'png');
  });

  if (isLoading) return <LoadingState label="Loading your scores" />;

  return (
    <Screen
      footer={
        <Button label="Export" icon="share-outline" busy={busy} onPress={() => exportCard()} />
      }
    >
      <View style={styles.middle}>
        <FittedToScreen>
          <ShareCard ref={card} lift={lift} report={report} lifter={profile} />
        </FittedToScreen>
        <Text variant="small" ink="muted" centred>
          Only this picture is shared, never your video or note.
        </Text>
        {isError && lift.formScore !== null && (
          <Notice
            icon="cloud-offline-outline"
            title="This card has only your overall score"
            detail="The other four need a connection."
          >
            <Button label="Try again" kind="quiet" onPress={() => void refetch()} />
          </Notice>
        )}
      </View>
    </Screen>
  );
}

/** Scales the card from outside, which a capture of the card itself does not see. */
function FittedToScreen({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * space.lg;
  const scale = width / CARD_POINTS.width;
  const height = scale * CARD_POINTS.height;
  return (
    <View style={[styles.frame, { width, height, borderColor: palette.divider }]}>
      <View style={{ ...CARD_POINTS, transform: [{ scale }] }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.card,
    backgroundColor: dark.canvas,
  },
});
