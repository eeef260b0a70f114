import { distanceBetween, isOnEarth } from '@core/geometry';
import type { Fix } from '@core/model';

/** No date lies beyond this. */
const LAST_SECOND = 8.64e12;
/** A step this long needs no proof: with the phone's clock to ask, and without. */
const USUAL_STEP_S = { withClock: 10, withoutClock: 30 } as const;
/** How far a stamp may be from the phone's clock, which a backlog of fixes lags behind. */
const BY_CLOCK = { aheadS: 5, behindS: 86_400 } as const;
const TRAVEL_FROM_MPS = 1;
const PROOF_FIXES = 3;
/** Stamps that fall back by less are waited out, and no batch is overtaken by more. */
const FALL_BACK_S = { least: 10, surely: 120 } as const;
/** Repeated fixes lie as far back on the road as in time. Those of a clock that was set do not. */
const ONWARD_UNDER_MPS = 2;
const STEADY = { withinS: 2, forS: 5 } as const;

/**
 * The ride's time, which only runs forwards. It is the fixes' own until their clock is set or goes wrong.
 * A stamp that does not fit is held back, and believed only once the next fixes bear it out.
 */
export class RideClock {
  private held: Fix[] = [];
  /** How far the phone's clock is ahead of the promptest fix, and a greater lag that may prove steady. */
  private lagS: number | null = null;
  private run = { lagS: Infinity, sinceT: 0 };

  constructor(
    private last: Fix | null = null,
    /** Added to every stamp. */
    public shiftS = 0,
  ) {}

  /** The present, given the phone's clock. Without one it is the time of the latest fix. */
  at(nowS?: number): number {
    return nowS === undefined ? (this.last?.t ?? 0) : nowS - (this.lagS ?? 0);
  }

  /** The fixes that count, in order and in the ride's time. */
  admit(batch: readonly Fix[], nowS?: number): Fix[] {
    const admitted = batch
      .filter((fix) => isOnEarth(fix) && Math.abs(fix.t) < LAST_SECOND)
      .sort((a, b) => a.t - b.t)
      .flatMap((fix) => this.take(fix, nowS));
    if (nowS !== undefined && admitted.length > 0) this.noteLag(this.at(), nowS);
    return admitted;
  }

  private take(fix: Fix, nowS?: number): Fix[] {
    // A clock that was set back and is put right is followed again.
    if (this.shiftS > 0 && this.fits(fix, fix.t, nowS)) return this.release([fix], 0);
    if (this.fits(fix, fix.t + this.shiftS, nowS)) return this.release([fix], this.shiftS);

    const before = this.held.at(-1);
    if (fix.t === before?.t) return [];
    this.held = before && fix.t > before.t ? [...this.held.slice(1 - PROOF_FIXES), fix] : [fix];
    const provenS = this.provenShift(nowS);
    return provenS === undefined ? [] : this.release(this.held, provenS);
  }

  private fits(fix: Fix, t: number, nowS?: number): boolean {
    const { last } = this;
    const stepS = last ? t - last.t : Infinity;
    if (stepS <= 0) return false;
    if (nowS === undefined) {
      return (
        !last || stepS <= USUAL_STEP_S.withoutClock || distanceBetween(last, fix) >= TRAVEL_FROM_MPS * stepS
      );
    }
    const isByClock = (presentT: number): boolean =>
      t <= presentT + BY_CLOCK.aheadS && t >= presentT - BY_CLOCK.behindS;
    return stepS <= USUAL_STEP_S.withClock || isByClock(nowS) || isByClock(this.at(nowS));
  }

  /** What makes the held fixes follow the last one, if they have shown by now that they do. */
  private provenShift(nowS?: number): number | undefined {
    const { held, last, shiftS } = this;
    const [first, newest] = [held[0], held[held.length - 1]];
    const backS = last ? last.t - (first.t + shiftS) : -Infinity;
    // With no other clock to ask, a leap forwards that holds was a rest.
    if (backS < 0 && nowS === undefined) return held.length > 1 ? shiftS : undefined;
    if (held.length < PROOF_FIXES) return undefined;
    if (last && backS >= 0 && backS < FALL_BACK_S.surely) {
      if (backS < FALL_BACK_S.least || distanceBetween(last, first) > ONWARD_UNDER_MPS * backS)
        return undefined;
    }
    const followingS = last
      ? last.t + Math.min(held[1].t - first.t, USUAL_STEP_S.withClock) - first.t
      : -Infinity;
    return nowS === undefined ? followingS : Math.max(followingS, this.at(nowS) - newest.t);
  }

  private release(fixes: Fix[], shiftS: number): Fix[] {
    const shifted = shiftS === 0 ? fixes : fixes.map((fix) => ({ ...fix, t: fix.t + shiftS }));
    this.shiftS = shiftS;
    this.last = shifted[shifted.length - 1];
    this.held = [];
    return shifted;
  }

  /** A greater lag that holds steady means that the phone's clock was set, and must not silence the ride. */
  private noteLag(t: number, nowS: number): void {
    if (Math.abs(nowS - t - this.run.lagS) > STEADY.withinS) this.run = { lagS: nowS - t, sinceT: t };
    const isSteady = t - this.run.sinceT >= STEADY.forS;
    this.lagS = Math.min(isSteady ? this.run.lagS : (this.lagS ?? Infinity), nowS - t);
  }
}
