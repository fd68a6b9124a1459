import { formatSet, formatWeight } from '@chalkline/shared';

import type { LiftRow } from '../lifts/lifts.tables';
import type { ProfileRow } from '../profile/profile.tables';
import type { ImposedSanction } from './look-ups';
import type { ReportGroup } from './reports.service';

// What the operator reads. Each id stands after the word for the argument that it can be.

export function describeReports(group: ReportGroup): string {
  const { reason, reporters, boards, lift } = group;
  const heading = `Reported by ${reporters} for the ${reason}, on ${boards}`;
  return block(heading, [describeLifter(group), lift && describeLift(lift)]);
}

export function describeSanction({ sanction, profile, lift }: ImposedSanction): string {
  const day = sanction.createdAt.toISOString().slice(0, 10);
  const oldName = sanction.oldName === null ? '' : `, from ${JSON.stringify(sanction.oldName)}`;
  const heading = `SANCTION ${sanction.id}  ${sanction.kind} on ${day}${oldName}`;
  return block(heading, [describeLifter(profile), lift && describeLift(lift)]);
}

export function describeProfile(profile: ProfileRow, topLifts: LiftRow[]): string {
  const { bodyweightKg } = profile;
  const bodyweight = bodyweightKg === null ? 'not given' : formatWeight(bodyweightKg, 'kg');
  return block(`${describeLifter(profile)}, bodyweight ${bodyweight}`, topLifts.map(describeLift));
}

function describeLifter(lifter: Pick<ProfileRow, 'lifterId' | 'displayName'>): string {
  return `LIFTER ${lifter.lifterId}  ${JSON.stringify(lifter.displayName)}`;
}

function describeLift(lift: LiftRow): string {
  const mark = lift.verified ? 'verified' : 'not verified';
  return `LIFT   ${lift.id}  ${formatSet(lift, 'kg')} on ${lift.performedAt}, ${mark}`;
}

function block(heading: string, lines: (string | null)[]): string {
  return [heading, ...lines.filter((line) => line !== null)].join('\n  ');
}
