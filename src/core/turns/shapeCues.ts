import type { Line } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import type { Instruction } from '@core/model';

import { offsetFrom, type Trace, traceOf, turnOver } from './trace';

const REACH_M = 15;
const TURN_DEG = 45;
const HAIRPIN_M = 32;

function* turnsOn(line: Line, trace: Trace): Job<Instruction[]> {
  const { atM, index, x, y } = trace;
  const groups: { first: number; last: number; peak: number; deg: number }[] = [];
  for (let vertex = 1; vertex < atM.length - 1; vertex++) {
    if (vertex % STEPS_PER_YIELD === 0) yield;
    if (atM[vertex] < REACH_M || atM[atM.length - 1] - atM[vertex] < REACH_M) continue;
    const deg = turnOver(trace, vertex, vertex, REACH_M, REACH_M);
    if (Math.abs(deg) < TURN_DEG) continue;
    const group = groups.at(-1);
    const isSameWay = group && (group.deg * deg > 0 || Math.max(Math.abs(deg), Math.abs(group.deg)) > 150);
    if (!group || !isSameWay || atM[vertex] - atM[group.last] > HAIRPIN_M) {
      groups.push({ first: vertex, last: vertex, peak: vertex, deg });
      continue;
    }
    group.last = vertex;
    if (Math.abs(deg) > Math.abs(group.deg) + 1) Object.assign(group, { peak: vertex, deg });
  }
  return groups.map(({ first, last, peak, deg }): Instruction => {
    const side = deg < 0 ? 'left' : 'right';
    const turn = {
      index: index[peak],
      side,
      street: '',
      distanceFromStartM: line.alongM[index[peak]],
    } as const;
    const wholeDeg = Math.abs(turnOver(trace, first, last, REACH_M, REACH_M));
    const [backX, backY] = offsetFrom(trace, first, -30);
    const [onX, onY] = offsetFrom(trace, last, 30);
    if (Math.hypot(x[first] + backX - x[last] - onX, y[first] + backY - y[last] - onY) < 8) {
      return { ...turn, type: 'uturn', side: null };
    }
    if (wholeDeg > 150) return { ...turn, type: 'sharp', isBend: true };
    return { ...turn, type: wholeDeg > 120 ? 'sharp' : side };
  });
}

/** The turns that a line's shape alone shows. */
export function* turnsFromShape(line: Line): Job<Instruction[]> {
  const runs: Instruction[][] = [];
  for (const [run, first] of [0, ...line.gaps].entries()) {
    const last = (line.gaps[run] ?? line.points.length) - 1;
    runs.push(yield* turnsOn(line, yield* traceOf(line, first, last)));
  }
  return runs.flat();
}
