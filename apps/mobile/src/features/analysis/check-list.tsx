import type { ScoredReport, SetCheck } from '@chalkline/shared';
import { groupBy, orderBy, partition, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Row, RowGroup, Section, Text, type IconName } from '@/components/ui';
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
        {linesOf(report.checks).map(({ pointsLost, ...line }) => (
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

function linesOf(checks: SetCheck[]): Line[] {
  const [unseen, seen] = partition(checks, ({ outcome }) => outcome === 'unseen');
  const [sound, doubted] = partition(seen, ({ outcome }) => outcome === 'sound');
  const byRemedy = Object.entries(groupBy(unseen, ({ howToFilm }) => howToFilm ?? ''));
  return [
    ...orderBy(doubted, ['pointsLost'], ['desc']).map(doubtedLine),
    ...byRemedy.map(([remedy, group]): Line => ({
      icon: 'eye-off',
      tone: 'neutral',
      title: 'Not seen',
      detail: `${namesOf(group)}\n${remedy}`,
      pointsLost: pointsOf(group),
    })),
    ...(sound.length > 0 ? [soundLine(sound)] : []),
  ];
}

function doubtedLine({ name: title, outcome, pointsLost }: SetCheck): Line {
  return outcome === 'fault'
    ? { icon: 'alert', tone: 'poor', title, detail: 'A fault', pointsLost }
    : { icon: 'remove', tone: 'neutral', title, detail: 'Borderline', pointsLost };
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
