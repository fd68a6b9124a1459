import type { Lift, LiftEdit, LiftFields } from '@chalkline/shared';
import { expect } from 'vitest';

/** What a lifter with two phones means their log to hold. */
export class Intentions {
  /** Each set as the phones last agreed on it, and what each phone has edited since. */
  private readonly sets = new Map<string, { agreed: LiftFields; edits: LiftEdit[] }>();

  save(id: string, fields: LiftFields) {
    this.sets.set(id, { agreed: fields, edits: [{}, {}] });
  }

  /** An edit of a set that the other phone has deleted comes to nothing. */
  edit(id: string, edit: LiftEdit, phoneIndex: number) {
    if (this.sets.has(id)) Object.assign(this.sets.get(id).edits[phoneIndex], edit);
  }

  delete(id: string) {
    this.sets.delete(id);
  }

  /** Where both phones edited a field, either one's last word may have arrived last. */
  expectToMatch(lifts: Lift[]) {
    expect(lifts.map(({ id }) => id).sort()).toEqual([...this.sets.keys()].sort());
    for (const lift of lifts) {
      const { agreed, edits } = this.sets.get(lift.id);
      for (const field of ['performedAt', 'weightKg', 'reps', 'note']) {
        const lastWords = edits.filter((edit) => field in edit).map((edit) => edit[field]);
        expect(lastWords.length > 0 ? lastWords : [agreed[field]]).toContain(lift[field]);
      }
      this.save(lift.id, lift);
    }
  }
}
