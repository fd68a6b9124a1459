import type { ReactNode } from 'react';

import { Card, Screen, Section, Text } from '@/components/ui';
import type { LoggedLift } from '@/data/log/logged-lift';
import { MissedAttempt } from '@/features/lifts/missed-attempt';
import { RefusedSet } from '@/features/lifts/refused-set';

import { FormSection } from './form-section';
import { Headline } from './headline';
import { KeptTakes } from './kept-takes';
import { RecordSection } from './record-section';
import { SameDay } from './same-day';
import { SetActions } from './set-actions';
import { VerdictCard } from './verdict-card';

export function LiftDetailScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const refusal = lift.unsent?.refusal;

  return (
    <Screen>
      <KeptTakes lift={lift} />
      {lift.status === 'analysed' && <VerdictCard lift={lift} />}
      <Headline lift={lift} />
      {refusal && <RefusedSet liftId={lift.id} refusal={refusal} />}
      {lift.missed && <MissedAttempt lift={lift} />}
      {lift.status !== 'analysed' && <FormSection lift={lift} />}
      <RecordSection lift={lift} />
      {Boolean(lift.note) && (
        <Section title="Note">
          <Card>
            <Text selectable>{lift.note}</Text>
          </Card>
        </Section>
      )}
      <SameDay lift={lift} />
      <SetActions lift={lift} />
    </Screen>
  );
}
