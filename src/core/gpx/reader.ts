import { distanceBetween } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import { type Fix, GPX, type Path, Problem, type Stage, type Waypoint } from '@core/model';

import { type GpxDocument, type GpxPoint, type GpxTrack, parseDocument } from './document.parser';
import { CREATOR } from './writer';

type StageSpan = Pick<Stage, 'name' | 'startIdx' | 'endIdx'>;

/** What the rider may need to know about a file, beyond its route. */
export interface GpxReport {
  /** The file's name for itself, as opposed to its first track's. */
  title: string;
  validPoints: number;
  droppedPoints: number;
  /** The file ends early, so only its beginning was read. */
  isCutOff: boolean;
}

export interface GpxContent extends Path, GpxReport {
  name: string;
  /** One for each track that has a line. */
  stages: StageSpan[];
  waypoints: Waypoint[];
}

const sumOf = (tracks: GpxTrack[], count: 'validPoints' | 'droppedPoints'): number =>
  tracks.reduce((sum, track) => sum + track[count], 0);

function tracksToFollow(found: GpxDocument): GpxTrack[] {
  const usable = [found.tracks, found.routes].find((tracks) => sumOf(tracks, 'validPoints') > 0);
  if (usable) return usable;
  if (!found.hasRoot) throw new Problem('gpx.notGpx');
  if (sumOf(found.tracks.concat(found.routes), 'droppedPoints') > 0) throw new Problem('gpx.invalidPoints');
  if (!found.hasRootEnd) throw new Problem('gpx.cutOff');
  throw new Problem(found.waypoints.length > 0 ? 'gpx.onlyWaypoints' : 'gpx.noPoints');
}

const isGap = (from: GpxPoint | undefined, to: GpxPoint | undefined): boolean =>
  !from || !to || distanceBetween(from, to) > GPX.joinGapsUpToM;

function* segmentsOf(tracks: GpxTrack[]): Generator<{ track: GpxTrack; segment: GpxPoint[] }, undefined> {
  for (const track of tracks) {
    for (const segment of track.segments) if (segment.length > 0) yield { track, segment };
  }
}

/** Strings the segments together. A point with a gap on both sides is no line, and is left out. */
function* join(tracks: GpxTrack[]): Job<Path & { stages: StageSpan[] }> {
  const points: GpxPoint[] = [];
  const gaps: number[] = [];
  const stages: StageSpan[] = [];
  let current: { track: GpxTrack; stage: StageSpan } | undefined;
  const pieces = segmentsOf(tracks);
  for (let next = pieces.next().value, count = 1; next; count++) {
    if (count % STEPS_PER_YIELD === 0) yield;
    const { track, segment } = next;
    next = pieces.next().value;
    const startIdx = points.length;
    const followsGap = isGap(points[startIdx - 1], segment[0]);
    const isAlone = segment.length === 1 && followsGap && isGap(segment[0], next?.segment[0]);
    if (isAlone && (next || startIdx > 0)) continue;
    if (followsGap && startIdx > 0) gaps.push(startIdx);
    for (let index = 0; index < segment.length; index++) {
      if (points.push(segment[index]) % STEPS_PER_YIELD === 0) yield;
    }
    if (current?.track !== track)
      current = { track, stage: { name: track.name, startIdx, endIdx: startIdx } };
    const { stage } = current;
    stage.endIdx = points.length - 1;
    if (stage.endIdx > stage.startIdx && stages[stages.length - 1] !== stage) stages.push(stage);
  }
  return { points, gaps, stages };
}

/** Reads a file's tracks or, if none has a valid point, its routes. */
export function* readGpx(bytes: Uint8Array): Job<GpxContent> {
  const found = yield* parseDocument(bytes);
  const tracks = tracksToFollow(found);
  // Our own tours carry their name as the title, since the tracks bear those of the stages.
  const ownName = found.creator === CREATOR ? found.title : '';
  return {
    ...(yield* join(tracks)),
    name: ownName || tracks[0].name || found.title,
    title: found.title,
    waypoints: found.waypoints,
    validPoints: sumOf(tracks, 'validPoints'),
    droppedPoints: sumOf(tracks, 'droppedPoints'),
    isCutOff: found.hasRoot && !found.hasRootEnd,
  };
}

/** The points of a recording that have a time. */
export function* readGpxFixes(bytes: Uint8Array): Job<Fix[]> {
  const tracks = tracksToFollow(yield* parseDocument(bytes, { withTimes: true }));
  const fixes = tracks
    .flatMap(({ segments }) => segments.flat())
    .flatMap(({ t, lat, lon, ele }) =>
      t === undefined ? [] : { t, lat, lon, ...(ele === undefined ? {} : { altitudeM: ele }) },
    );
  if (fixes.length === 0) throw new Problem('gpx.noTimes');
  return fixes;
}
