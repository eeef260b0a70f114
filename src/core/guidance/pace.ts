import { gainUpTo, rideTimeS } from '@core/elevation';

import type { Guide } from './guide';

/** The plan counts as this much riding, so that the first minutes do not swing the estimate. */
const TRUST_IN_PLAN_S = 600;
const FORGETS_OVER_S = 7200;
const FACTOR = { least: 0.4, most: 3 } as const;

/** The time that the rider took on the route, and the time that the plan gave for the same stretches. */
export interface Pace {
  riddenS: number;
  plannedS: number;
}

const plannedUpTo = ({ route, heights }: Guide, atM: number): number =>
  rideTimeS(route.profile, atM, gainUpTo(heights, atM));

export function learnPace(pace: Pace, guide: Guide, fromM: number, toM: number, seconds: number): Pace {
  const kept = Math.exp(-seconds / FORGETS_OVER_S);
  return {
    riddenS: pace.riddenS * kept + seconds,
    plannedS: pace.plannedS * kept + plannedUpTo(guide, toM) - plannedUpTo(guide, fromM),
  };
}

export function timeLeftS({ riddenS, plannedS }: Pace, guide: Guide, progressM: number): number {
  const factor = (riddenS + TRUST_IN_PLAN_S) / (Math.max(0, plannedS) + TRUST_IN_PLAN_S);
  const planLeftS = plannedUpTo(guide, guide.line.lengthM) - plannedUpTo(guide, progressM);
  return Math.max(0, planLeftS) * Math.max(FACTOR.least, Math.min(FACTOR.most, factor));
}
