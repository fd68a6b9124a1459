import { MAX_NOTE_CHARACTERS, type ImportResult } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui';
import { countOf } from '@/lib/wording';

const UP_TO_DATE: NoticeProps = {
  icon: 'checkmark-done',
  title: 'Nothing new',
  detail: 'Your log is already up to date with this file.',
};

const NO_DEADLIFTS: NoticeProps = {
  icon: 'search-outline',
  title: 'No deadlifts found',
  detail: 'If yours goes by another name, pick it below.',
};

const ALL_LEFT_OUT: NoticeProps = {
  icon: 'remove-circle-outline',
  title: 'Nothing to import',
  detail: 'Every set is left out, for the reasons below.',
};

/** What a lifter should know before they confirm. */
export function PreviewNotices({ result }: { result: ImportResult }): ReactNode {
  const { sets, skipped, filledIn, shortenedNotes, unreadColumns } = result;
  return (
    <>
      {sets.length + filledIn === 0 && <Notice {...whyNothing(skipped)} />}
      {filledIn > 0 && (
        <Notice
          icon="create-outline"
          title={`${countOf(filledIn, 'earlier set')} will be filled in`}
          detail="They gain the RPE, note or stance that your last import left out."
        />
      )}
      {unreadColumns.length > 0 && (
        <Notice
          icon="help-circle-outline"
          title={`${countOf(unreadColumns.length, 'column')} will not be read`}
          detail={`The sets come in without “${unreadColumns.join('”, “')}”.`}
        />
      )}
      {shortenedNotes > 0 && (
        <Notice
          icon="cut-outline"
          title={`${countOf(shortenedNotes, 'note')} will be shortened`}
          detail={`A note holds ${MAX_NOTE_CHARACTERS} characters.`}
        />
      )}
    </>
  );
}

function whyNothing(skipped: ImportResult['skipped']): NoticeProps {
  if (skipped.alreadyLogged + skipped.deleted > 0) return UP_TO_DATE;
  const hasDeadlifts = skipped.outsideLimits + skipped.notDone + skipped.warmUps > 0;
  return hasDeadlifts ? ALL_LEFT_OUT : NO_DEADLIFTS;
}
