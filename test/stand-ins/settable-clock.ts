import { Clock } from '../../apps/api/src/infrastructure/dependencies';

/** Tells the real time until it is set, and runs on from there. */
export class SettableClock extends Clock {
  private aheadMs = 0;

  override now() {
    return new Date(Date.now() + this.aheadMs);
  }

  set(moment: Date | string) {
    this.aheadMs = new Date(moment).getTime() - Date.now();
  }

  advanceMinutes(minutes: number) {
    this.aheadMs += minutes * 60_000;
  }

  reset() {
    this.aheadMs = 0;
  }
}
