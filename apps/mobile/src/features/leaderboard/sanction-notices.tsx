import { formatSet, type Sanction, type Unit } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, ButtonRow, Notice, useAttempt, type NoticeProps } from '@/components/ui';
import { useMarkSanctionSeen, useSanctions } from '@/data/boards/use-moderation';
import { useProfile } from '@/data/profile/use-profile';
import { useOpenPage } from '@/hooks/use-open-page';
import { formatDay } from '@/lib/wording';

/** Each stays until it has been read. Being off the board stays for as long as it is true. */
export function SanctionNotices(): ReactNode {
  return useSanctions()
    .filter(({ seen, kind }) => !seen || kind === 'lifter-removed')
    .map((sanction) => <SanctionNotice key={sanction.id} sanction={sanction} />);
}

function SanctionNotice({ sanction }: { sanction: Sanction }): ReactNode {
  const { unit } = useProfile();
  const { busy, attempt: markSeen } = useAttempt('Not saved', useMarkSanctionSeen());
  // That page opens with the operator's address.
  const openContact = useOpenPage('privacy');
  return (
    <Notice icon="flag-outline" {...describeSanction(sanction, unit)}>
      <ButtonRow>
        <Button kind="quiet" label="Contact us" onPress={openContact} />
        {!sanction.seen && <Button label="OK" busy={busy} onPress={() => markSeen(sanction.id)} />}
      </ButtonRow>
    </Notice>
  );
}

function describeSanction({ kind, set }: Sanction, unit: Unit): Omit<NoticeProps, 'icon'> {
  if (set) {
    return {
      title: 'A lift was taken off the leaderboard',
      detail: `A moderator removed your ${formatSet(set, unit)} of ${formatDay(set.performedAt)}. It is still in your log.`,
    };
  }
  if (kind === 'name-reset') {
    return {
      title: 'Your name was reset',
      detail: 'A moderator found it unsuitable for the leaderboard. Choose another in Profile.',
    };
  }
  return {
    title: 'You were taken off the leaderboard',
    detail: 'A moderator removed your results. Your log, records and videos are unchanged.',
  };
}
