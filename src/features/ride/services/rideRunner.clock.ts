const STEADY = { withinS: 2, forS: 5 } as const;

export interface FixClock {
  /** Notes that a fix stamped `t` was the newest at `nowS`. */
  hear(t: number, nowS: number): void;
  /** The present in the fixes' time. */
  at(nowS: number): number;
}

/**
 * The phone's clock and the receiver's may disagree, so a fix's age is counted from the promptest one so far.
 * A greater lag that holds steady means that one of the clocks was set, and must not silence the ride.
 */
export function createFixClock(): FixClock {
  let lagS: number | null = null;
  let run = { lagS: Infinity, sinceT: 0 };
  return {
    hear(t, nowS) {
      if (Math.abs(nowS - t - run.lagS) > STEADY.withinS) run = { lagS: nowS - t, sinceT: t };
      lagS = Math.min(t - run.sinceT >= STEADY.forS ? run.lagS : (lagS ?? Infinity), nowS - t);
    },
    at: (nowS) => nowS - (lagS ?? 0),
  };
}
