import { type Line, METRES_PER_DEG, metresPerDegLon, wrapDeg } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';

/** An unbroken stretch of a line, laid flat in metres and rid of a recording's jitter. */
export interface Trace {
  x: number[];
  y: number[];
  /** Along the trace, which is shorter than a jittery line. */
  atM: number[];
  /** Of each vertex in the line's points. */
  index: number[];
}

const MIN_STEP_M = 2.5;

/** Far more path than this circle needs to be crossed is a rider standing about. */
const KNOT = { radiusM: 18, minPathM: 70 };

const JITTER = { underStepM: 14, passes: 3 };

function* flatten({ points }: Line, first: number, last: number): Job<Trace> {
  const trace: Trace = { x: [0], y: [0], atM: [0], index: [first] };
  const { x, y, atM, index } = trace;
  let kept = points[first];
  let [scaleLat, lonScale] = [Infinity, 0];
  let count = 1;
  let anchor = 0;
  let isInKnot = false;
  for (let next = first + 1; next <= last; next++) {
    if (next % STEPS_PER_YIELD === 0) yield;
    const point = points[next];
    const { lat } = point;
    if (lat > scaleLat + 0.05 || lat < scaleLat - 0.05) lonScale = metresPerDegLon((scaleLat = lat));
    const lonDeg = point.lon - kept.lon;
    const eastM = (lonDeg > 180 || lonDeg < -180 ? wrapDeg(lonDeg) : lonDeg) * lonScale;
    const northM = (lat - kept.lat) * METRES_PER_DEG;
    const stepM = (eastM * eastM + northM * northM) ** 0.5;
    if (stepM < MIN_STEP_M) continue;
    const previous = count - 1;
    const nextX = x[previous] + eastM;
    const nextY = y[previous] + northM;
    const fromAnchorX = nextX - x[anchor];
    const fromAnchorY = nextY - y[anchor];
    if (fromAnchorX * fromAnchorX + fromAnchorY * fromAnchorY > KNOT.radiusM * KNOT.radiusM) {
      anchor = count;
      isInKnot = false;
    } else if (isInKnot || atM[previous] - atM[anchor] > KNOT.minPathM) {
      isInKnot = true;
      count = anchor + 1;
      kept = points[index[anchor]];
      continue;
    }
    x[count] = nextX;
    y[count] = nextY;
    atM[count] = atM[previous] + stepM;
    index[count++] = next;
    kept = point;
  }
  for (const series of [x, y, atM, index]) series.length = count;
  return trace;
}

function* calm({ x, y, atM }: Trace): Job<void> {
  for (let pass = 0; pass < JITTER.passes; pass++) {
    let [beforeX, beforeY] = [x[0], y[0]];
    for (let vertex = 1; vertex < x.length - 1; vertex++) {
      if (vertex % STEPS_PER_YIELD === 0) yield;
      const hereX = x[vertex];
      const hereY = y[vertex];
      if (atM[vertex + 1] - atM[vertex - 1] < 2 * JITTER.underStepM) {
        x[vertex] = (beforeX + 2 * hereX + x[vertex + 1]) / 4;
        y[vertex] = (beforeY + 2 * hereY + y[vertex + 1]) / 4;
      }
      beforeX = hereX;
      beforeY = hereY;
    }
  }
  for (let vertex = 1; vertex < x.length; vertex++) {
    if (vertex % STEPS_PER_YIELD === 0) yield;
    atM[vertex] = atM[vertex - 1] + Math.hypot(x[vertex] - x[vertex - 1], y[vertex] - y[vertex - 1]);
  }
}

export function* traceOf(line: Line, first: number, last: number): Job<Trace> {
  const trace = yield* flatten(line, first, last);
  yield* calm(trace);
  return trace;
}

/** The offset from a vertex to the place so far ahead of it or, with a negative reach, behind it. */
export function offsetFrom({ x, y, atM }: Trace, vertex: number, reachM: number): [x: number, y: number] {
  const direction = reachM < 0 ? -1 : 1;
  const targetM = atM[vertex] + reachM;
  let near = vertex;
  while ((targetM - atM[near + direction]) * direction > 0) near += direction;
  const far = atM[near + direction] === undefined ? near : near + direction;
  const share = far === near ? 0 : (targetM - atM[near]) / (atM[far] - atM[near]);
  return [x[near] + (x[far] - x[near]) * share - x[vertex], y[near] + (y[far] - y[near]) * share - y[vertex]];
}

/** The change of direction from before one vertex to after another. Negative is left. */
export function turnOver(trace: Trace, first: number, last: number, beforeM: number, afterM: number): number {
  const [backX, backY] = offsetFrom(trace, first, -beforeM);
  const [onX, onY] = offsetFrom(trace, last, afterM);
  return (Math.atan2(backX * onY - backY * onX, -backX * onX - backY * onY) * 180) / Math.PI;
}
