import type { ReactNode } from 'react';

import { Button, Notice, Row, RowGroup, Screen, Section, Text, useAttempt } from '@/components/ui';
import { useDeleteAccount } from '@/data/account/use-delete-account';
import { useLog } from '@/data/log/use-log';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';
import { countOf } from '@/lib/wording';

const LAST_QUESTION: Question = {
  title: 'Delete your account?',
  message: 'Every set, video and score goes with it. This cannot be undone.',
  confirmLabel: 'Delete',
};

export function DeleteAccountScreen(): ReactNode {
  const { confirm } = useDevice();
  const deleteAccount = useDeleteAccount();
  const { busy, attempt } = useAttempt('Deleting did not finish', async () => {
    if (await confirm(LAST_QUESTION)) await deleteAccount();
  });

  return (
    <Screen
      footer={
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete my account"
          busy={busy}
          onPress={attempt}
        />
      }
    >
      <Notice
        icon="warning"
        tone="danger"
        title="This cannot be undone"
        detail="Everything below is removed at once, from Chalkline and from this phone."
      />
      <Section title="What goes">
        <WhatGoes />
      </Section>
      <Section title="What stays">
        <Text ink="neutral">
          Videos in your photo library, and cards you have shared. To keep your sets, export them
          from Profile first.
        </Text>
      </Section>
    </Screen>
  );
}

function WhatGoes(): ReactNode {
  const { lifts, status } = useLog();
  const filmed = lifts.filter((lift) => lift.status !== 'logged');
  const counted = (count: number, noun: string): string =>
    status === 'ready' ? countOf(count, noun) : `Every ${noun}`;

  return (
    <RowGroup>
      <Row
        icon="barbell-outline"
        tone="neutral"
        title={counted(lifts.length, 'set')}
        detail="With notes and records, sent or not"
      />
      <Row
        icon="videocam-outline"
        tone="neutral"
        title={counted(filmed.length, 'video')}
        detail="With every score and all coaching"
      />
      <Row
        icon="podium-outline"
        tone="neutral"
        title="Your leaderboard places"
        detail="In every category and period"
      />
      <Row
        icon="person-outline"
        tone="neutral"
        title="Your profile and sign-in"
        detail="Name, bodyweight and e-mail address"
      />
    </RowGroup>
  );
}
