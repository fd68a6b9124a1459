import { MAX_NOTE_CHARACTERS, type ImportResult, type Unit } from '@chalkline/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Choices, FieldError, Notice, Screen, Section, showToast } from '@/components/ui';
import { useProfile } from '@/data/profile/use-profile';
import { explainError } from '@/lib/api-errors';
import { countOf } from '@/lib/wording';

import { LeftOut } from './left-out';
import { NewSets } from './new-sets';
import { UNITS } from './unit-question';
import { useImport, type ImportRequest } from './use-import';

interface ImportPreviewProps {
  request: ImportRequest;
  result: ImportResult;
  onChooseUnit: (unit: Unit) => void;
  onChooseFile: () => void;
}

export function ImportPreview({
  request,
  result,
  onChooseUnit,
  onChooseFile,
}: ImportPreviewProps): ReactNode {
  const profile = useProfile();
  const { mutate: importFile, isPending, error } = useImport();
  const sets = countOf(result.sets.length, 'set');

  function showLog(): void {
    showToast({ icon: 'checkmark-circle', tone: 'accent', title: `${sets} imported` });
    router.dismissTo('/');
  }

  const footer = (
    <>
      {error && <FieldError message={`${explainError(error)} Trying again adds no set twice.`} />}
      <Button
        label={`Import ${sets}`}
        busy={isPending}
        onPress={() => importFile(request, { onSuccess: showLog })}
      />
      <Button
        label="Choose another file"
        kind="quiet"
        disabled={isPending}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <NewSets
        sets={result.sets}
        fileName={request.file.name}
        unit={request.unit ?? profile.unit}
      />
      {request.unit && (
        <Section title="The file’s weights are in">
          <Choices
            label="The file’s unit"
            choices={UNITS}
            value={request.unit}
            onChange={(unit) => {
              if (!isPending) onChooseUnit(unit);
            }}
          />
        </Section>
      )}
      {result.shortenedNotes > 0 && (
        <Notice
          icon="cut-outline"
          title={`${countOf(result.shortenedNotes, 'note')} will be shortened`}
          detail={`A note holds ${MAX_NOTE_CHARACTERS} characters.`}
        />
      )}
      <LeftOut result={result} />
    </Screen>
  );
}
