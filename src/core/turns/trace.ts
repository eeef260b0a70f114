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
  /** It had to be smoothed, which also rounds its corners. */
  isJittery: boolean;
}

const MIN_STEP_M = 2.5;

/** Far more path than this circle needs to be crossed is a rider standing about. */
const KNOT = { radiusM: 18, minPathM: 70 };

/** Any longer, and the rider really has to turn round. */
const STUB = { underM: 26, widthM: 4 };

/** A block of vertices is smoothed once for each of these sines that enough of its swerves exceed. */
const JITTER = { block: 32, minSwerves: 6, sines: [0.24, 0.55, 0.8], underStepM: 14 };

/** A vertex whose neighbours are further apart along the line is a real corner. */
const SMOOTHED_UNDER_M = 36;

function* flatten({ points }: Line, first: number, last: number): Job<Trace> {
  const trace: Trace = { x: [0], y: [0], atM: [0], index: [first], isJittery: false };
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

/** Close points that swerve left and right in turn are a receiver's error, not a road. */
function passesNeeded({ x, y, atM }: Trace, first: number, last: number): number {
  const swerves: number[] = [];
  let previousSine = 0;
  for (let vertex = first; vertex <= last; vertex++) {
    const beforeM = atM[vertex] - atM[vertex - 1];
    const afterM = atM[vertex + 1] - atM[vertex];
    if (beforeM + afterM > 2 * JITTER.underStepM) {
      previousSine = 0;
      continue;
    }
    const cross =
      (x[vertex] - x[vertex - 1]) * (y[vertex + 1] - y[vertex]) -
      (y[vertex] - y[vertex - 1]) * (x[vertex + 1] - x[vertex]);
    const sine = cross / (beforeM * afterM);
    if (sine * previousSine < -(JITTER.sines[0] ** 2)) swerves.push(-sine * previousSine);
    previousSine = sine;
  }
  const swerve = swerves.sort((a, b) => b - a)[JITTER.minSwerves - 1] ?? 0;
  return JITTER.sines.filter((sine) => swerve > sine ** 2).length;
}

function smoothOnce({ x, y, atM }: Trace, first: number, last: number): void {
  let beforeX = x[first - 1];
  let beforeY = y[first - 1];
  for (let vertex = first; vertex <= last; vertex++) {
    const hereX = x[vertex];
    const hereY = y[vertex];
    if (atM[vertex + 1] - atM[vertex - 1] < SMOOTHED_UNDER_M) {
      x[vertex] = (beforeX + 2 * hereX + x[vertex + 1]) / 4;
      y[vertex] = (beforeY + 2 * hereY + y[vertex + 1]) / 4;
    }
    beforeX = hereX;
    beforeY = hereY;
  }
}

function* calm(trace: Trace): Job<void> {
  const { x } = trace;
  const blocks: { first: number; last: number; passes: number }[] = [];
  for (let first = 1; first < x.length - 1; first += JITTER.block) {
    const last = Math.min(x.length - 2, first + JITTER.block - 1);
    blocks.push({ first, last, passes: passesNeeded(trace, first, last) });
    if (first % STEPS_PER_YIELD === 1) yield;
  }
  trace.isJittery = blocks.some(({ passes }) => passes > 0);
  if (!trace.isJittery) return;
  for (let pass = 1; pass <= JITTER.sines.length; pass++) {
    for (let block = 0; block < blocks.length; block++) {
      const { first, last, passes } = blocks[block];
      // A calm block beside a jittery one is more likely chance than a change of receiver.
      const wanted = Math.max(passes, blocks[block - 1]?.passes ?? 0, blocks[block + 1]?.passes ?? 0);
      if (wanted >= pass) smoothOnce(trace, first, last);
      if (first % STEPS_PER_YIELD === 1) yield;
    }
  }
  yield* remeasure(trace);
}

function* remeasure({ x, y, atM }: Trace): Job<void> {
  for (let vertex = 1; vertex < x.length; vertex++) {
    if (vertex % STEPS_PER_YIELD === 0) yield;
    const eastM = x[vertex] - x[vertex - 1];
    const northM = y[vertex] - y[vertex - 1];
    atM[vertex] = atM[vertex - 1] + (eastM * eastM + northM * northM) ** 0.5;
  }
}

/** How far apart the line is so far before one vertex and so far after another. */
export function legsApartM(trace: Trace, first: number, last: number, reachM: number): number {
  const { x, y } = trace;
  const [backX, backY] = offsetFrom(trace, first, -reachM);
  const [onX, onY] = offsetFrom(trace, last, reachM);
  return Math.hypot(x[first] + backX - x[last] - onX, y[first] + backY - y[last] - onY);
}

/** A line that overshoots a corner and comes back, by a rider's slip or a planner's click, has no turn at the tip. */
function* withoutStubs(trace: Trace): Job<Trace> {
  const { x, y, atM, index } = trace;
  const stubs = new Map<number, { last: number; base: [x: number, y: number] }>();
  for (let tip = 1, floor = 1; tip < x.length - 1; tip++) {
    if (tip % STEPS_PER_YIELD === 0) yield;
    if ((x[tip] - x[tip - 1]) * (x[tip + 1] - x[tip]) + (y[tip] - y[tip - 1]) * (y[tip + 1] - y[tip]) >= 0)
      continue;
    yield;
    let lengthM = 0;
    while (lengthM < STUB.underM && legsApartM(trace, tip, tip, lengthM + 2) < STUB.widthM) lengthM += 2;
    if (lengthM <= STUB.widthM || lengthM >= STUB.underM) continue;
    const [backX, backY] = offsetFrom(trace, tip, -lengthM);
    const base: [number, number] = [x[tip] + backX, y[tip] + backY];
    let [first, last] = [tip, tip];
    while (first > floor && atM[tip] - atM[first - 1] <= lengthM + 1) first--;
    while (last < x.length - 2 && atM[last + 1] - atM[tip] <= lengthM + 1) last++;
    stubs.set(first, { last, base });
    floor = (tip = last) + 1;
  }
  if (stubs.size === 0) return trace;
  const cut: Trace = { ...trace, x: [], y: [], atM: [0], index: [] };
  for (let vertex = 0; vertex < x.length; vertex++) {
    if (vertex % STEPS_PER_YIELD === 0) yield;
    const stub = stubs.get(vertex);
    cut.x.push(stub ? stub.base[0] : x[vertex]);
    cut.y.push(stub ? stub.base[1] : y[vertex]);
    cut.index.push(index[vertex]);
    if (stub) vertex = stub.last;
  }
  yield* remeasure(cut);
  return cut;
}

export function* traceOf(line: Line, first: number, last: number): Job<Trace> {
  const trace = yield* flatten(line, first, last);
  yield* calm(trace);
  return yield* withoutStubs(trace);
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
export function turnOver(trace: Trace, first: number, last: number, reachM: number): number {
  const [backX, backY] = offsetFrom(trace, first, -reachM);
  const [onX, onY] = offsetFrom(trace, last, reachM);
  return (Math.atan2(backX * onY - backY * onX, -backX * onX - backY * onY) * 180) / Math.PI;
}
