import type { LiftFields, Unit } from '@chalkline/shared';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Logbook } from '@/data/log/logbook';
import { useLogbook } from '@/data/log/logbook-provider';
import { useProfile } from '@/data/profile/use-profile';
import { likeliestSet } from '@/lib/next-set';

import { chosenDay, keepChosenDay } from './chosen-day';
import { RecentSets } from './recent-sets';
import { SetForm } from './set-form';
import { dayOf, startingValues, TODAY, unrounded, type SetValues } from './set-values';
import { useAnnounceSavedSet } from './use-announce-saved-set';
import { useDraft } from './use-draft';
import { VideoField } from './video-field';

export function NewSetScreen(): ReactNode {
  const logbook = useLogbook();
  const announce = useAnnounceSavedSet();
  const { unit } = useProfile();
  const [liftId] = useState(() => randomUUID());
  const { draft, isBlank, change, discard } = useDraft(() => likeliestValues(logbook, unit));
  // The draft also holds a take that is still in Preview. This is the one the lifter has chosen.
  const [video, setVideo] = useState(draft.fileName);

  function chooseVideo(fileName: string | null): void {
    setVideo(fileName);
    change({ fileName });
  }

  async function save(fields: LiftFields): Promise<void> {
    const weightKg = unrounded(fields.weightKg, logbook.log.getState().lifts, draft.unit);
    await logbook.save(liftId, { ...fields, weightKg }, video);
    keepChosenDay(logbook, fields.performedAt === dayOf(TODAY) ? TODAY : fields.performedAt);
  }

  function leave(): void {
    announce(liftId);
    if (video === null) router.back();
    else router.replace(`/lifts/${liftId}/upload`);
  }

  // The warm-up flag can be filled in from last time, so the button says it.
  const plainLabel = draft.values.warmUp ? 'Save warm-up' : 'Save set';
  return (
    <SetForm
      header={<RecentSets unit={draft.unit} />}
      values={draft.values}
      unit={draft.unit}
      hasUnsavedWork={!isBlank}
      saveLabel={video === null ? plainLabel : 'Save and analyse'}
      save={save}
      onChange={(values) => change({ values })}
      onSaved={leave}
      onDiscard={discard}
    >
      <VideoField
        fileName={video}
        onChange={chooseVideo}
        onTake={(fileName) => change({ fileName })}
      />
    </SetForm>
  );
}

function likeliestValues(logbook: Logbook, unit: Unit): SetValues {
  const day = chosenDay(logbook);
  return startingValues(likeliestSet(logbook.log.getState().lifts, dayOf(day)), day, unit);
}
