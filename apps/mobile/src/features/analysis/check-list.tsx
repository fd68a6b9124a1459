import type { ScoredReport, SetCheck } from '@chalkline/shared';
import { groupBy, orderBy, partition, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Row, RowGroup, Section, Text, type IconName } from '@/components/ui';
import { faultsOfCheck } from '@/lib/filmed-set';
import { countOf } from '@/lib/wording';
import type { Tone } from '@/theme';

import { checksSeen } from './scores';

interface Line {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  pointsLost: number;
}

/** Where the points went, and how to film what the camera missed. */
export function CheckList({ report }: { report: ScoredReport }): ReactNode {
  // The first analyser's points did not add up to its score.
  const showsPoints = report.analyserVersion > 1 && report.overall !== null && report.overall < 100;
  return (
    <Section title={showsPoints ? 'Where the points went' : 'Checks'} aside={checksSeen(report)}>
      <RowGroup>
        {linesOf(report).map(({ pointsLost, ...line }) => (
          <Row
            key={line.title + line.detail}
            {...line}
            trailing={
              showsPoints &&
              pointsLost > 0 && (
                <Text variant="strong" aria-label={`${countOf(pointsLost, 'point')} lost`}>
                  −{pointsLost}
                </Text>
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function linesOf(report: ScoredReport): Line[] {
  const [unseen, seen] = partition(report.checks, ({ outcome }) => outcome === 'unseen');
  const [sound, doubted] = partition(seen, ({ outcome }) => outcome === 'sound');
  const byRemedy = Object.entries(groupBy(unseen, ({ howToFilm }) => howToFilm ?? ''));
  return [
    ...orderBy(doubted, ['pointsLost'], ['desc']).map((check) => doubtedLine(check, report)),
    ...byRemedy.map(([remedy, group]): Line => ({
      icon: 'eye-off',
      tone: 'neutral',
      title: 'Not seen',
      detail: `${namesOf(group)}\n\n${remedy}`,
      pointsLost: pointsOf(group),
    })),
    ...(sound.length > 0 ? [soundLine(sound)] : []),
  ];
}

function doubtedLine({ check, name, outcome, pointsLost }: SetCheck, report: ScoredReport): Line {
  if (outcome !== 'fault')
    return { icon: 'remove', tone: 'neutral', title: name, detail: 'Borderline', pointsLost };
  const faults = faultsOfCheck(report, check);
  const detail =
    report.reps.length > 1
      ? `A fault on ${faults.length} of ${report.reps.length} reps`
      : 'A fault';
  return { icon: 'alert', tone: 'poor', title: faults[0]?.title ?? name, detail, pointsLost };
}

function soundLine(checks: SetCheck[]): Line {
  return {
    icon: 'checkmark',
    tone: 'good',
    title: 'No fault',
    detail: namesOf(checks),
    pointsLost: pointsOf(checks),
  };
}

const namesOf = (checks: SetCheck[]): string => checks.map(({ name }) => name).join(' · ');
const pointsOf = (checks: SetCheck[]): number => sumBy(checks, ({ pointsLost }) => pointsLost);
