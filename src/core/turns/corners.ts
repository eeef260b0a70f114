import { type Line, RADIANS_PER_DEG } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';

import { offsetFrom, type Trace, traceOf, turnOver } from './trace';

/** A place where a line changes its direction more than it does nearby. */
export interface Corner {
  trace: Trace;
  vertex: number;
  /** Into the line's points, and along it. */
  index: number;
  atM: number;
  /** Negative is left. */
  turnDeg: number;
  /** Its angle shows only over a few metres. */
  isJog: boolean;
}

/** Directions are taken over this much line before and after a corner. */
const REACH_M = { calm: 11, jittery: 12 };

const reachOf = ({ isJittery }: Trace): number => (isJittery ? REACH_M.jittery : REACH_M.calm);

/** Crossing a road to an offset side street is two corners so close that, from further off, they cancel. */
const JOG = { reachM: 4, minDeg: 50 };

const cosineOf = (deg: number): number => Math.cos(deg * RADIANS_PER_DEG);

/** A quick test without trigonometry, which most vertices fail. */
function bendsAt({ x, y }: Trace, behind: number, vertex: number, ahead: number, maxCosine: number): boolean {
  const inX = x[vertex] - x[behind];
  const inY = y[vertex] - y[behind];
  const outX = x[ahead] - x[vertex];
  const outY = y[ahead] - y[vertex];
  return (
    inX * outX + inY * outY <= maxCosine * ((inX * inX + inY * inY) * (outX * outX + outY * outY)) ** 0.5
  );
}

/** The quick test looks as far as the next vertices, where a corner can seem gentler. */
const QUICK_TEST_SHARE = 0.8;

interface CornerRule {
  minDeg: number;
  countsJogs: boolean;
}

const APART_M = 12;

/** Without a map, a gentler corner is more often a bend than a turn. */
export const SHAPE_TURN_DEG = 45;

export const TURN_ROUND_DEG = 160;

/** Turning right round looks the same to the left and to the right. */
export const isSameWay = (firstDeg: number, secondDeg: number): boolean =>
  firstDeg * secondDeg > 0 || Math.max(Math.abs(firstDeg), Math.abs(secondDeg)) > TURN_ROUND_DEG;

/** Every vertex near a U-turn has the same angle. At its tip, both legs lead furthest away. */
function sharpnessOf(trace: Trace, vertex: number, turnDeg: number): number {
  if (Math.abs(turnDeg) <= TURN_ROUND_DEG) return Math.abs(turnDeg);
  const legsM = [-1, 1].map((way) => Math.hypot(...offsetFrom(trace, vertex, way * reachOf(trace))));
  return 180 + Math.min(...legsM);
}

function* addCorners(
  corners: Corner[],
  line: Line,
  trace: Trace,
  { minDeg, countsJogs }: CornerRule,
): Job<void> {
  const { atM } = trace;
  const reachM = reachOf(trace);
  const [maxCosine, maxJogCosine] = [cosineOf(minDeg * QUICK_TEST_SHARE), cosineOf(JOG.minDeg)];
  const endM = atM[atM.length - 1];
  let latest: Corner | undefined;
  let behind = 0;
  let ahead = 1;
  for (let vertex = 1; atM[vertex] < endM - reachM; vertex++) {
    if (vertex % STEPS_PER_YIELD === 0) yield;
    const hereM = atM[vertex];
    if (hereM < reachM) continue;
    while (atM[behind + 1] <= hereM - reachM) behind++;
    while (atM[ahead] < hereM + reachM) ahead++;
    const mayJog = countsJogs && bendsAt(trace, vertex - 1, vertex, vertex + 1, maxJogCosine);
    if (!mayJog && !bendsAt(trace, behind, vertex, ahead, maxCosine)) continue;

    const wideDeg = turnOver(trace, vertex, vertex, reachM);
    const jogDeg = mayJog ? turnOver(trace, vertex, vertex, JOG.reachM) : 0;
    const isJog = Math.abs(jogDeg) > JOG.minDeg && Math.abs(wideDeg) < SHAPE_TURN_DEG;
    const turnDeg = Math.abs(jogDeg) > Math.max(JOG.minDeg, Math.abs(wideDeg)) ? jogDeg : wideDeg;
    if (Math.abs(turnDeg) < minDeg) continue;
    if (latest && hereM - atM[latest.vertex] < APART_M && isSameWay(latest.turnDeg, turnDeg)) {
      if (sharpnessOf(trace, vertex, turnDeg) <= sharpnessOf(trace, latest.vertex, latest.turnDeg)) continue;
      corners.pop();
    }
    const index = trace.index[vertex];
    latest = { trace, vertex, index, atM: line.alongM[index], turnDeg, isJog };
    corners.push(latest);
  }
}

export function* cornersOf(line: Line, rule: CornerRule): Job<Corner[]> {
  const corners: Corner[] = [];
  for (const [run, first] of [0, ...line.gaps].entries()) {
    const last = (line.gaps[run] ?? line.points.length) - 1;
    if (first < last) yield* addCorners(corners, line, yield* traceOf(line, first, last), rule);
    yield;
  }
  return corners;
}
