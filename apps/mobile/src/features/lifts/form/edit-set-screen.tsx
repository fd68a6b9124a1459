import type { Day, LiftFields } from '@chalkline/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui';
import { useLogbook } from '@/data/log/logbook-provider';
import type { LoggedLift } from '@/data/log/logged-lift';
import { useProfile } from '@/data/profile/use-profile';

import { SetForm } from './set-form';
import { editBetween, valuesOf, type SetValues } from './set-values';

export function EditSetScreen({ lift }: { lift: LoggedLift }): ReactNode {
  const logbook = useLogbook();
  const [unit] = useState(useProfile().unit);
  const [asOpened] = useState(lift);
  const refusal = lift.unsent?.refusal;
  const isFilmed = lift.videoKey !== null || lift.status === 'uploading';

  async function save(fields: LiftFields): Promise<void> {
    const edit = editBetween(asOpened, fields, unit);
    // A refused set is sent again even unchanged, since what stood in its way may have passed.
    if (refusal || Object.keys(edit).length > 0) await logbook.edit(lift.id, edit);
  }

  return (
    <SetForm
      values={valuesOf(asOpened, unit)}
      unit={unit}
      refusal={refusal}
      filmedKg={isFilmed ? (lift.videoWeightKg ?? undefined) : undefined}
      saveLabel="Save changes"
      save={save}
      onSaved={() => router.back()}
    >
      {asOpened.verified && <LaterDayNotice verifiedOn={asOpened.performedAt} />}
    </SetForm>
  );
}

function LaterDayNotice({ verifiedOn }: { verifiedOn: Day }): ReactNode {
  const day = useWatch<SetValues, 'performedAt'>({ name: 'performedAt' });
  if (day <= verifiedOn) return null;
  return (
    <Notice
      icon="shield-outline"
      title="A later date can cost the Verified mark"
      detail="A video verifies a set on the day it first earned the mark. Putting the date back undoes this."
    />
  );
}
