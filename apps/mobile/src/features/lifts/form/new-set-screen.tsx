import type { LiftFields } from '@chalkline/shared';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useLogbook } from '@/data/log/logbook-provider';
import { useProfile } from '@/data/profile/use-profile';
import { useDevice } from '@/device/device';
import { useToday } from '@/hooks/use-today';

import { showRecordBanner } from '../record-banner';
import { SetForm } from './set-form';
import { startingValues, unrounded } from './set-values';
import { useDraft } from './use-draft';
import { VideoField } from './video-field';

export function NewSetScreen(): ReactNode {
  const logbook = useLogbook();
  const { celebrate } = useDevice();
  const { unit } = useProfile();
  const today = useToday();
  const [liftId] = useState(() => randomUUID());
  const [lastLift] = useState(() => logbook.log.getState().lifts[0]);
  const { draft, isBlank, change, discard } = useDraft(startingValues(lastLift, today, unit));
  // The draft also holds a take that is still in Preview. This is the one the lifter has chosen.
  const [video, setVideo] = useState(draft.fileName);

  function chooseVideo(fileName: string | null): void {
    setVideo(fileName);
    change({ fileName });
  }

  function save(fields: LiftFields): Promise<void> {
    const weightKg = lastLift
      ? unrounded(fields.weightKg, lastLift.weightKg, draft.unit)
      : fields.weightKg;
    return logbook.save(liftId, { ...fields, weightKg }, video);
  }

  function leave(): void {
    if (showRecordBanner(logbook.log.getState(), liftId, unit)) celebrate();
    if (video === null) router.back();
    else router.replace(`/lifts/${liftId}/upload`);
  }

  return (
    <SetForm
      values={draft.values}
      unit={draft.unit}
      hasUnsavedWork={!isBlank}
      saveLabel={video === null ? 'Save set' : 'Save and analyse'}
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
