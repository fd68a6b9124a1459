import { formatValue, shownWeight } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, StatRow, Text } from '@/components/ui';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useProfile } from '@/data/profile/use-profile';
import { PlatesPerSide } from '@/features/lifts/form/plates-per-side';
import { sendingMark } from '@/features/lifts/marks';
import { SetStats } from '@/features/lifts/set-stats';
import { formatWeekday, setDetails } from '@/lib/wording';
import { space } from '@/theme';

/** What was lifted, and when. */
export function Headline({ lift }: { lift: LoggedLift }): ReactNode {
  const { unit } = useProfile();
  const sending = sendingMark(lift);
  return (
    <View style={styles.headline}>
      <View accessible>
        <View style={styles.dayLine}>
          <Text variant="label" ink="accent" style={styles.day}>
            {formatWeekday(lift.performedAt)}
          </Text>
          {setDetails(lift).map((detail) => (
            <Badge key={detail} label={detail} />
          ))}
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
      {lift.status === 'logged' && (
        <Card>
          <PlatesPerSide weightKg={lift.weightKg} unit={unit} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.md },
  dayLine: {
    minHeight: space.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  day: { marginRight: 'auto' },
});
