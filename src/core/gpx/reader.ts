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

const sumOf = <Item>(items: Item[], count: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + count(item), 0);

const pointCountOf = (tracks: GpxTrack[]): number =>
  sumOf(tracks, ({ segments }) => sumOf(segments, (segment) => segment.length));

function tracksToFollow(found: GpxDocument): GpxTrack[] {
  const usable = [found.tracks, found.routes].find((tracks) => pointCountOf(tracks) > 0);
  if (usable) return usable;
  if (!found.hasRoot) throw new Problem('gpx.notGpx');
  if ([...found.tracks, ...found.routes].some((track) => track.droppedPoints > 0)) {
    throw new Problem('gpx.invalidPoints');
  }
  if (!found.hasRootEnd) throw new Problem('gpx.cutOff');
  throw new Problem(found.waypoints.length > 0 ? 'gpx.onlyWaypoints' : 'gpx.noPoints');
}

const isGap = (from: GpxPoint | undefined, to: GpxPoint | undefined): boolean =>
  !from || !to || distanceBetween(from, to) > GPX.joinGapsUpToM;

/** Strings the segments together. A point with a gap on both sides is no line, and is left out. */
function* join(tracks: GpxTrack[]): Job<Path & { stages: StageSpan[] }> {
  const pieces = tracks.flatMap((track) =>
    track.segments.filter((segment) => segment.length > 0).map((segment) => ({ track, segment })),
  );
  const points: GpxPoint[] = [];
  const gaps: number[] = [];
  const stages = new Map<GpxTrack, StageSpan>();
  for (let piece = 0; piece < pieces.length; piece++) {
    if (piece % (STEPS_PER_YIELD / 4) === 0) yield;
    const { track, segment } = pieces[piece];
    const startIdx = points.length;
    const followsGap = isGap(points[startIdx - 1], segment[0]);
    const next = pieces[piece + 1]?.segment[0];
    const isLastHope = startIdx === 0 && !next;
    if (segment.length === 1 && followsGap && isGap(segment[0], next) && !isLastHope) continue;
    if (followsGap && startIdx > 0) gaps.push(startIdx);
    for (let index = 0; index < segment.length; index++) {
      if (points.push(segment[index]) % (STEPS_PER_YIELD * 16) === 0) yield;
    }
    stages.set(track, { name: track.name, startIdx, ...stages.get(track), endIdx: points.length - 1 });
  }
  return { points, gaps, stages: [...stages.values()].filter((stage) => stage.endIdx > stage.startIdx) };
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
    validPoints: pointCountOf(tracks),
    droppedPoints: sumOf(tracks, (track) => track.droppedPoints),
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
