import { climbsOf, heightsBetween, heightsOf, rideTimeS } from '@core/elevation';
import { type Line, measure } from '@core/geometry';
import type { Job } from '@core/job';
import type { Route, RouteStamp, Stage } from '@core/model';
import { inRidingOrder, stopsAlong, turnsFromShape } from '@core/turns';

type StageDraft = Pick<Stage, 'name' | 'startIdx' | 'endIdx'>;

export type RouteDraft = RouteStamp &
  Pick<Route, 'name' | 'source' | 'profile' | 'points'> &
  Partial<
    Pick<Route, 'gaps' | 'waypoints' | 'vias' | 'instructions' | 'cueSource' | 'isRefined' | 'missingProfile'>
  > & { stages?: StageDraft[] };

/** Even a thinned track of straight roads has its points closer together than this, on average. */
const COARSE_SPACING_M = 500;

function* measureStages(line: Line, drafts: StageDraft[]): Job<Stage[]> {
  const stages: Stage[] = [];
  for (const { name, startIdx, endIdx } of drafts.length > 1 ? drafts : []) {
    const { gainM } = yield* heightsBetween(line, startIdx, endIdx);
    stages.push({ name, startIdx, endIdx, distanceM: line.alongM[endIdx] - line.alongM[startIdx], gainM });
    yield;
  }
  return stages;
}

/** Works out all that follows from a line. Without instructions, the cues come from its shape. */
export function* assembleRoute(draft: RouteDraft): Job<Route> {
  const { id, createdAt, updatedAt, name, source, profile, points, missingProfile } = draft;
  const { gaps = [], waypoints = [], vias = [] } = draft;
  const line = yield* measure({ points, gaps });
  const { gainM, runs } = yield* heightsOf(line);
  const instructions = draft.instructions ?? (yield* turnsFromShape(line)).concat(stopsAlong(line, vias));
  const segments = points.length - 1 - gaps.length;
  return {
    id,
    createdAt,
    updatedAt,
    name,
    source,
    profile,
    points,
    gaps,
    waypoints,
    vias,
    distanceM: line.lengthM,
    gainM,
    durationS: rideTimeS(profile, line.lengthM, gainM),
    hasElevation: runs.length > 0,
    instructions: inRidingOrder(line, instructions),
    cueSource: draft.instructions ? (draft.cueSource ?? 'router') : 'shape',
    isRefined: Boolean(draft.instructions && draft.isRefined),
    climbs: yield* climbsOf(line),
    stages: yield* measureStages(line, draft.stages ?? []),
    isCoarse: source === 'gpx' && line.lengthM > COARSE_SPACING_M * segments,
    ...(missingProfile === undefined ? {} : { missingProfile }),
  };
}
