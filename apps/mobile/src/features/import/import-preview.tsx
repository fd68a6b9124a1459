import type { ImportResult } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Button,
  Choices,
  FieldError,
  Row,
  RowGroup,
  Screen,
  Section,
  showToast,
  Toggle,
} from '@/components/ui';
import { useImport, type ImportRequest } from '@/data/import/use-import';
import { useProfile } from '@/data/profile/use-profile';
import { explainError } from '@/lib/api-errors';
import { countOf } from '@/lib/wording';

import { ExerciseList } from './exercise-list';
import { LeftOut } from './left-out';
import { NewSets } from './new-sets';
import { PreviewNotices } from './preview-notices';
import { UNITS } from './unit-question';

interface ImportPreviewProps {
  request: ImportRequest;
  /** While `isUpdating`, it is still the answer to the request before. */
  result: ImportResult;
  isUpdating: boolean;
  /** Why the last change was not made. */
  changeError: Error | null;
  onChange: (change: Partial<ImportRequest>) => void;
  onChooseFile: () => void;
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { request, result, isUpdating, changeError, onChange, onChooseFile } = props;
  const profile = useProfile();
  const { mutate: importFile, isPending: isImporting, error } = useImport();
  const hasNewSets = result.sets.length > 0;
  const sets = countOf(hasNewSets ? result.sets.length : result.filledIn, 'set');

  function change(fields: Partial<ImportRequest>): void {
    if (!isImporting) onChange(fields);
  }

  function showLog(): void {
    const words = hasNewSets
      ? { title: `${sets} imported`, detail: 'You can undo this in Import history.' }
      : { title: `${sets} filled in` };
    showToast({ icon: 'checkmark-circle', tone: 'accent', ...words });
    router.dismissTo('/');
  }

  const footer = (
    <>
      {changeError && <FieldError message={`Nothing was changed. ${explainError(changeError)}`} />}
      {error && <FieldError message={`${explainError(error)} Trying again adds no set twice.`} />}
      {(hasNewSets || result.filledIn > 0) && (
        <Button
          label={`${hasNewSets ? 'Import' : 'Fill in'} ${sets}`}
          busy={isImporting || isUpdating}
          onPress={() => importFile(request, { onSuccess: showLog })}
        />
      )}
      <Button
        label="Choose another file"
        kind="quiet"
        disabled={isImporting}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {hasNewSets && (
        <NewSets
          sets={result.sets}
          fileName={request.file.name}
          unit={request.unit ?? profile.unit}
        />
      )}
      <PreviewNotices result={result} />
      {request.unit && (
        <Section title="The file’s weights are in">
          <Choices
            label="The file’s unit"
            choices={UNITS}
            value={request.unit}
            onChange={(unit) => change({ unit })}
          />
        </Section>
      )}
      {result.exercises.length > 0 && (
        <ExerciseList
          exercises={result.exercises}
          onChoose={(place, variant) =>
            change({ choices: new Map(request.choices).set(place, variant) })
          }
        />
      )}
      {(!request.warmUps ||
        result.skipped.warmUps > 0 ||
        result.sets.some((set) => set.warmUp)) && (
        <RowGroup>
          <Row
            title="Include warm-ups"
            detail="They set no record and count in no total."
            trailing={
              <Toggle
                label="Include warm-ups"
                value={request.warmUps}
                onChange={(warmUps) => change({ warmUps })}
              />
            }
          />
        </RowGroup>
      )}
      <LeftOut skipped={result.skipped} />
    </Screen>
  );
}
