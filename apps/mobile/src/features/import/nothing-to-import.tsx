import type { ImportResult } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, type NoticeProps } from '@/components/ui';

import { LeftOut } from './left-out';

const UP_TO_DATE: NoticeProps = {
  icon: 'checkmark-done',
  title: 'Nothing new',
  detail: 'Your log is already up to date with this file.',
};

const NO_DEADLIFTS: NoticeProps = {
  icon: 'search-outline',
  tone: 'neutral',
  title: 'No deadlifts to import',
  detail: 'Chalkline takes working sets of conventional and sumo deadlifts with a barbell.',
};

interface NothingToImportProps {
  result: ImportResult;
  onChooseFile: () => void;
}

export function NothingToImport({ result, onChooseFile }: NothingToImportProps): ReactNode {
  const { alreadyLogged, deleted } = result.skipped;
  return (
    <Screen footer={<Button label="Choose another file" onPress={onChooseFile} />}>
      <EmptyState {...(alreadyLogged + deleted > 0 ? UP_TO_DATE : NO_DEADLIFTS)} />
      <LeftOut result={result} />
    </Screen>
  );
}
