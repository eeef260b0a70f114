import { simplify } from '@turf/simplify';
import type { LineString, Position } from 'geojson';

import { type Line, METRES_PER_DEG, pointOnSegment, segmentAt } from '@core/geometry';
import { finish, type Job } from '@core/job';
import type { Bounds, LatLon, Path } from '@core/model';

import { MAX_DRAWN_POINTS, overviewOf } from './overview.utils';

/** While riding, the line is cut into pieces of so many segments, which a filter dims one by one. */
const PIECE_SEGMENTS = 64;

/** A long line is thinned by this much, well within the width of the line at riding zoom. */
const THIN_WITHIN_DEG = 1.5 / METRES_PER_DEG;

const POINTS_PER_STEP = 256;

type Properties = Record<string, string | number>;

export interface DrawnPath {
  path: Path;
  properties: Properties;
}

const collectionOf = (features: string[]): string =>
  `{"type":"FeatureCollection","features":[${features.join(',')}]}`;

export const NOTHING = collectionOf([]);

const featureOf = (type: string, coordinates: string, properties: Properties): string =>
  `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"${type}","coordinates":${coordinates}}}`;

const rounded = (deg: number): number => Math.round(deg * 1e6) / 1e6;

const thinned = (coordinates: Position[]): Position[] =>
  coordinates.length < 3
    ? coordinates
    : simplify<LineString>({ type: 'LineString', coordinates }, { tolerance: THIN_WITHIN_DEG, mutate: true })
        .coordinates;

/** Points `first` to `last` as one line, which goes on past 180° rather than back around the earth. */
function* lineFeature(points: LatLon[], first: number, last: number, properties: Properties): Job<string> {
  const parts: string[] = [];
  let lon = points[first].lon;
  for (let start = first; start <= last; start += POINTS_PER_STEP) {
    const positions = points.slice(start, Math.min(last + 1, start + POINTS_PER_STEP)).map((point) => {
      lon = point.lon + 360 * Math.round((lon - point.lon) / 360);
      return [rounded(lon), rounded(point.lat)];
    });
    parts.push(
      JSON.stringify(points.length > MAX_DRAWN_POINTS ? thinned(positions) : positions).slice(1, -1),
    );
    yield;
  }
  return featureOf('LineString', `[${parts.join(',')}]`, properties);
}

/** Adds the path's unbroken runs, cut at every multiple of `pieceSegments`. */
function* addRuns(features: string[], { path, properties }: DrawnPath, pieceSegments = Infinity): Job<void> {
  let first = 0;
  for (const end of [...path.gaps, path.points.length]) {
    while (first < end - 1) {
      const piece = Math.floor(first / pieceSegments);
      const last = Math.min(end - 1, (piece + 1) * pieceSegments);
      features.push(yield* lineFeature(path.points, first, last, { ...properties, kind: 'line', piece }));
      first = last;
    }
    first = end;
  }
}

export function* pathsGeoJson(paths: DrawnPath[], view: Bounds | null = null): Job<string> {
  const features: string[] = [];
  for (const { path, properties } of paths)
    yield* addRuns(features, { path: yield* overviewOf(path, view), properties });
  return collectionOf(features);
}

/** An overview is not cut, because MapLibre drops pieces that are smaller than a pixel. */
export function* routeGeoJson(route: Path, isCut: boolean, view: Bounds | null = null): Job<string> {
  const path = isCut ? route : yield* overviewOf(route, view);
  const features: string[] = [];
  yield* addRuns(features, { path, properties: {} }, isCut ? PIECE_SEGMENTS : Infinity);
  for (const gap of path.gaps) features.push(yield* lineFeature(path.points, gap - 1, gap, { kind: 'gap' }));
  return collectionOf(features);
}

export interface RouteHead {
  geoJson: string;
  firstBrightPiece: number;
}

/**
 * All that is drawn anew for a fix: the line from the rider to the end of the next piece. It overlaps that
 * piece so that nothing flickers when the filter moves on.
 */
export function routeHeadAt(line: Line, progressM: number): RouteHead {
  const segment = segmentAt(line, progressM);
  const firstBrightPiece = Math.floor(segment / PIECE_SEGMENTS) + 1;
  const last = (firstBrightPiece + 1) * PIECE_SEGMENTS;
  const points = [pointOnSegment(line, segment, progressM), ...line.points.slice(segment + 1, last + 1)];
  const gaps = line.gaps.filter((gap) => gap > segment && gap <= last).map((gap) => gap - segment);
  return { geoJson: finish(pathsGeoJson([{ path: { points, gaps }, properties: {} }])), firstBrightPiece };
}

export function* dotsGeoJson(dots: readonly (LatLon & { id: string; color: string })[]): Job<string> {
  const features: string[] = [];
  for (const { id, color, lat, lon } of dots) {
    features.push(featureOf('Point', `[${lon},${lat}]`, { id, color }));
    if (features.length % 128 === 0) yield;
  }
  return collectionOf(features);
}
