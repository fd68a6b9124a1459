import { localDay, type PastImport } from '@chalkline/shared';
import type { ReactNode } from 'react';

import { Button, Row, RowGroup, Section, showToast, useAttempt } from '@/components/ui';
import { usePastImports, useUndoImport } from '@/data/import/use-past-imports';
import type { Question } from '@/device/confirm';
import { useDevice } from '@/device/device';
import { countOf, formatDay, formatDays } from '@/lib/wording';

export function PastImports(): ReactNode {
  const imports = usePastImports();
  if (imports.length === 0) return null;
  return (
    <Section title="Earlier imports">
      <RowGroup>
        {imports.map((past) => (
          <PastImportRow key={past.id} past={past} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PastImportRow({ past }: { past: PastImport }): ReactNode {
  const { confirm } = useDevice();
  const undoImport = useUndoImport();
  const { attempt: undo, busy } = useAttempt('The import was not undone', async () => {
    if (!(await confirm(aboutUndoing(past)))) return;
    await undoImport(past.id);
    showToast({ icon: 'arrow-undo', tone: 'accent', title: 'Import undone' });
  });

  const importedOn = formatDay(localDay(new Date(past.importedAt)));
  return (
    <Row
      title={countOf(past.setCount, 'set')}
      detail={`${formatDays(past.firstDay, past.lastDay)}\nImported ${importedOn}`}
      trailing={<Button label="Undo" kind="secondary" busy={busy} onPress={() => undo()} />}
    />
  );
}

function aboutUndoing({ setCount, filmedCount }: PastImport): Question {
  const filmed = filmedCount > 0 ? ` ${countOf(filmedCount, 'set')} with a video will stay.` : '';
  return {
    title: `Remove ${countOf(setCount - filmedCount, 'imported set')}?`,
    message: `Any edits to them go too.${filmed} You can import the file again afterwards.`,
    confirmLabel: 'Undo import',
  };
}
