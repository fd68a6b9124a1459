import { formatValue, formatSet, shownWeight } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ButtonRow, Card, StatRow, Screen, Section, Text } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';
import { formatWeekday } from '@/lib/wording';
import { space } from '@/theme';

import { sendingMark } from '../marks';
import { RefusedSet } from '../refused-set';
import { SetStats } from '../set-stats';
import { writeToQueue } from '../write-to-queue';
import { FormSection } from './form-section';
import { RecordSection } from './record-section';

export function LiftDetailScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const logbook = useLogbook();
  const { confirm } = useDevice();
  const { unit } = useProfile();
  const refusal = lift.unsent?.refusal;
  const sending = sendingMark(lift);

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
          <View style={styles.dayLine}>
            <Text variant="label" ink="accent">
              {formatWeekday(lift.performedAt)}
            </Text>
            {sending && <Badge {...sending} />}
          </View>
          <Text variant="hero">
            {formatValue(shownWeight(lift.weightKg, unit))}
            <Text variant="heading" ink="muted">{` ${unit}`}</Text>
            <Text variant="hero" ink="muted">
              {' × '}
            </Text>
            {lift.reps}
          </Text>
        </View>
        <StatRow>
          <SetStats set={lift} unit={unit} />
        </StatRow>
      </View>
      {refusal && <RefusedSet liftId={lift.id} refusal={refusal} />}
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

const styles = StyleSheet.create({
  headline: { gap: space.md },
  dayLine: {
    minHeight: space.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  delete: { marginTop: 'auto' },
});
