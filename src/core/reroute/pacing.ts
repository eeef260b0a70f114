const FIRST_PAUSE_S = 10;
const LONGEST_PAUSE_S = 120;

/** The requests made since the rider last settled on a route. */
export interface Streak {
  requests: number;
  lastT: number;
}

export const NO_STREAK: Streak = { requests: 0, lastT: 0 };

/** Each pause is twice the one before: a rider who keeps leaving the route means to. */
export const isRequestDue = ({ requests, lastT }: Streak, t: number): boolean =>
  requests === 0 || t - lastT >= Math.min(LONGEST_PAUSE_S, FIRST_PAUSE_S * 2 ** (requests - 1));
