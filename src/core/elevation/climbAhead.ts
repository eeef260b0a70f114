import { firstBeyond } from '@core/geometry';
import { finish } from '@core/job';
import type { Climb, Route } from '@core/model';

import { gradePctBetween, heightAt, heightsOf } from './heights';

export interface ClimbAhead {
  climb: Climb;
  /** 0 once the rider is on the climb. */
  toFootM: number;
  toTopM: number;
  ascentLeftM: number;
  /** The climb's average before it; on it, that of the next 100 m. */
  gradePct: number;
}

const GRADE_AHEAD_M = 100;

export const topOf = ({ startM, lengthM }: Climb): number => startM + lengthM;

/** The climb that the rider is on, or else the next one. */
export function climbAhead(route: Route, progressM: number): ClimbAhead | null {
  const climb = route.climbs.at(firstBeyond(route.climbs, progressM, topOf));
  if (!climb) return null;

  const topM = topOf(climb);
  const ahead = { climb, toFootM: Math.max(0, climb.startM - progressM), toTopM: topM - progressM };
  if (ahead.toFootM > 0) return { ...ahead, ascentLeftM: climb.ascentM, gradePct: climb.avgGradePct };

  const heights = finish(heightsOf(route));
  const topEleM = heightAt(heights, topM);
  const shareLeft = (topEleM - heightAt(heights, progressM)) / (topEleM - heightAt(heights, climb.startM));
  const fromM = Math.min(progressM, topM - GRADE_AHEAD_M);
  return {
    ...ahead,
    ascentLeftM: climb.ascentM * Math.max(0, Math.min(1, shareLeft || 0)),
    gradePct: gradePctBetween(heights, fromM, fromM + GRADE_AHEAD_M),
  };
}
