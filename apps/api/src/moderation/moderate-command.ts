import { Injectable } from '@nestjs/common';

import { Database } from '../infrastructure/database/database';
import { ProfileService } from '../profile/profile.service';
import { describeProfile, describeReports, describeSanction } from './listings';
import {
  findLifters,
  listSanctions,
  readTopLifts,
  requireLift,
  requireLifter,
  requireSanction,
  requireUserId,
} from './look-ups';
import { ReportsService } from './reports.service';
import { neutralNameOf, SanctionsService } from './sanctions.service';

const USAGE = `Usage: npm start -- moderate ACTION

  reports                List the open reports, the most reported first
  find NAME|LIFTER       Show a lifter's id and their best lifts
  dismiss LIFTER         Close the reports about a lifter, and change nothing
  remove-lift LIFT       Take a lift off the leaderboard
  remove-lifter LIFTER   Take a lifter off the leaderboard
  reset-name LIFTER      Replace a name with a neutral one
  sanctions              List what has been removed or reset
  undo SANCTION          Put it back
  delete-account EMAIL   Delete an account at its owner's request. This cannot be undone`;

/** The operator's side of moderation. */
@Injectable()
export class ModerateCommand {
  constructor(
    private readonly database: Database,
    private readonly reports: ReportsService,
    private readonly sanctions: SanctionsService,
    private readonly profiles: ProfileService,
  ) {}

  /** Gives the text to print. A name may come as several words. */
  async run([action, ...words]: string[]): Promise<string> {
    const { orm } = this.database;
    const subject = words.join(' ').trim();

    if (action === 'reports') {
      return listOf((await this.reports.list()).map(describeReports), 'No report is open.');
    }
    if (action === 'sanctions') {
      return listOf((await listSanctions(orm)).map(describeSanction), 'No sanction is in force.');
    }
    if (subject === '') throw new Error(USAGE);
    return this.actOn(subject, action);
  }

  private async actOn(subject: string, action: string | undefined): Promise<string> {
    const { orm } = this.database;
    switch (action) {
      case 'find': {
        const found = (await findLifters(orm, subject)).map(async (profile) =>
          describeProfile(profile, await readTopLifts(orm, profile)),
        );
        return listOf(await Promise.all(found), 'No lifter has that name or id.');
      }
      case 'dismiss': {
        const { userId } = await requireLifter(orm, subject);
        return `Reports closed: ${await this.reports.dismiss(userId)}.`;
      }
      case 'remove-lift':
        await this.sanctions.removeLift(await requireLift(orm, subject));
        return 'The lift is off the leaderboard.';
      case 'remove-lifter':
        await this.sanctions.removeLifter(await requireLifter(orm, subject));
        return 'The lifter is off the leaderboard.';
      case 'reset-name': {
        const profile = await requireLifter(orm, subject);
        await this.sanctions.resetName(profile);
        return `The name is now ${neutralNameOf(profile)}.`;
      }
      case 'undo': {
        const { sanction, profile } = await requireSanction(orm, subject);
        await this.sanctions.undo(sanction, profile);
        return `Undone: ${sanction.kind}.`;
      }
      case 'delete-account':
        await this.profiles.deleteAccount(await requireUserId(orm, subject));
        return 'The account is deleted.';
      default:
        throw new Error(USAGE);
    }
  }
}

function listOf(blocks: string[], whenEmpty: string): string {
  return blocks.length === 0 ? whenEmpty : blocks.join('\n\n');
}
