import { formatFigure, formatSet, shownWeight } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Card, Notice, Screen, Section, Text } from '@/components/ui';
import { useDevice } from '@/device/device';
import { useProfile } from '@/features/profile/use-profile';
import { useLogbook } from '@/features/queue/logbook-provider';
import type { LoggedLift } from '@/features/queue/logged-lift';
import { space } from '@/theme';
import { formatWeekday } from '@/wording';

import { RefusedSet } from '../refused-set';
import { SetFigures } from '../set-figures';
import { writeToQueue } from '../write-to-queue';
import { FormSection } from './form-section';
import { RecordSection } from './record-section';

export function LiftDetailScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const { unit } = useProfile();

  async function askToDelete(): Promise<void> {
    const withIt = lift.status === 'logged' ? '' : ', with its video and analysis';
    const isSure = await confirm({
      title: `Delete ${formatSet(lift, unit)}?`,
      message: `It goes from your log, your records and the leaderboard${withIt}. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isSure) return;
    // Leaving comes first, or this screen would say for a moment that the set is missing.
    router.back();
    await writeToQueue(logbook.delete(lift.id), 'The set was not deleted');
  }

  const actions = (
    <ButtonRow>
      <Button
        label="Edit"
        icon="create-outline"
        kind="secondary"
        onPress={() => router.navigate(`/lifts/${lift.id}/edit`)}
      />
      <Button
        label="Share Card"
        icon="share-outline"
        kind="secondary"
        onPress={() => router.navigate(`/lifts/${lift.id}/share`)}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={actions}>
      <View style={styles.headline}>
        <View accessible>
          <Text variant="label" ink="accent">
            {formatWeekday(lift.performedAt)}
          </Text>
          <Text variant="hero">
            {formatFigure(shownWeight(lift.weightKg, unit))}
            <Text variant="heading" ink="muted">{` ${unit} × `}</Text>
            {lift.reps}
          </Text>
        </View>
        <SetFigures set={lift} unit={unit} />
      </View>
      <SendingNotice lift={lift} />
      <FormSection lift={lift} />
      <RecordSection lift={lift} />
      {Boolean(lift.note) && (
        <Section title="Note">
          <Card>
            <Text selectable>{lift.note}</Text>
          </Card>
        </Section>
      )}
      <Button
        label="Delete set"
        icon="trash-outline"
        kind="danger"
        style={styles.delete}
        onPress={() => void askToDelete()}
      />
    </Screen>
  );
}

function SendingNotice({ lift: { id, unsent } }: { lift: LoggedLift }): ReactNode {
  if (!unsent) return null;
  if (unsent.refusal) return <RefusedSet liftId={id} refusal={unsent.refusal} />;
  return (
    <Notice
      icon="time-outline"
      title="Saved on this phone"
      detail="It will send by itself once Chalkline can be reached."
    />
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.md },
  delete: { marginTop: 'auto' },
});
