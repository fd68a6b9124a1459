import type { Day, Lift, LiftFields, Unit } from '@chalkline/shared';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDevice } from '@/device/device';
import { useProfile } from '@/features/profile/use-profile';
import { useLogbook } from '@/features/queue/logbook-provider';
import { useToday } from '@/use-today';

import { showRecordBanner } from '../record-banner';
import { SetForm } from './set-form';
import { unrounded, valuesOf, type SetValues } from './set-values';
import { VideoField } from './video-field';

/** Any app can open a link to this screen, so its video must be a bare name and never a path. */
const FILE_NAME = /^[\da-f-]{36}(\.\w+)?$/;

export function NewSetScreen(): ReactNode {
  const logbook = useLogbook();
  const { celebrate } = useDevice();
  const { unit } = useProfile();
  const today = useToday();
  const { video: linked = '' } = useLocalSearchParams<{ video?: string }>();
  const [video, setVideo] = useState(FILE_NAME.test(linked) ? linked : null);
  const [liftId] = useState(() => randomUUID());
  const [lastLift] = useState(() => logbook.log.getState().lifts[0]);

  function save(fields: LiftFields): Promise<void> {
    const weightKg = lastLift
      ? unrounded(fields.weightKg, lastLift.weightKg, unit)
      : fields.weightKg;
    return logbook.save(liftId, { ...fields, weightKg }, video);
  }

  function leave(): void {
    if (showRecordBanner(logbook.log.getState(), liftId, unit)) celebrate();
    if (video === null) router.back();
    else router.replace(`/lifts/${liftId}/upload`);
  }

  function removeVideo(): void {
    if (video !== null) void Promise.allSettled([logbook.videos.remove(video)]);
    setVideo(null);
  }

  return (
    <SetForm
      values={startingValues(lastLift, today, unit)}
      hasUnsavedVideo={video !== null}
      saveLabel={video === null ? 'Save set' : 'Save and analyse'}
      save={save}
      onSaved={leave}
      onDiscard={removeVideo}
    >
      <VideoField fileName={video} onChosen={setVideo} onRemove={removeVideo} />
    </SetForm>
  );
}

/** The last set's weight and reps, so that repeating it takes two taps. */
function startingValues(lastLift: Lift | undefined, today: Day, unit: Unit): SetValues {
  const load = lastLift ? valuesOf(lastLift, unit) : { weightKg: '', reps: '5' };
  return { ...load, performedAt: today, note: '' };
}
