import { gainUpTo, heightsOf, rideTimeS } from '@core/elevation';
import { bearingBetween, type Line, measure, pointAt } from '@core/geometry';
import type { Job } from '@core/job';
import { type LatLon, type Route, WEATHER } from '@core/model';

/** A very long day. Each point counts against the provider's quota, and nobody rides a tour without a break. */
export const WEATHER_AHEAD_M = 300_000;

/** The route's direction at a point is taken over this much to each side, so that one corner does not decide. */
const COURSE_REACH_M = 500;

/** A point this close to the one before it or to the end would only repeat it. */
const APART_M = 500;

export interface Departure {
  progressM: number;
  nowMs: number;
  /** The ride's own estimate, which has learnt the rider's pace. */
  leftS?: number;
}

/** Where and when the rider will meet the weather. */
export interface Station extends LatLon {
  alongM: number;
  etaISO: string;
  bearingDeg: number;
}

export const courseBetween = (line: Line, fromM: number, toM: number): number =>
  bearingBetween(pointAt(line, fromM), pointAt(line, toM));

function stationDistances(fromM: number, toM: number): number[] {
  const distances = [fromM];
  const first = Math.ceil((fromM + APART_M) / WEATHER.everyM);
  for (let mark = first; mark * WEATHER.everyM < toM - APART_M; mark++) distances.push(mark * WEATHER.everyM);
  return toM > fromM ? [...distances, toM] : distances;
}

/** The rider's position, every 10 km mark of the route beyond it, and the end. */
export function* stationsAhead(
  route: Pick<Route, 'points' | 'gaps' | 'profile'>,
  { progressM, nowMs, leftS }: Departure,
): Job<Station[]> {
  const line = yield* measure(route);
  const heights = yield* heightsOf(route);
  const fromM = Math.min(progressM, line.lengthM);
  const plannedS = (toM: number): number =>
    rideTimeS(route.profile, toM - fromM, gainUpTo(heights, toM) - gainUpTo(heights, fromM));
  const pace = leftS === undefined ? 1 : leftS / (plannedS(line.lengthM) || 1);

  return stationDistances(fromM, Math.min(fromM + WEATHER_AHEAD_M, line.lengthM)).map((alongM) => {
    const { lat, lon } = pointAt(line, alongM);
    return {
      lat,
      lon,
      alongM,
      etaISO: new Date(nowMs + plannedS(alongM) * pace * 1000).toISOString(),
      bearingDeg: courseBetween(line, Math.max(fromM, alongM - COURSE_REACH_M), alongM + COURSE_REACH_M),
    };
  });
}
