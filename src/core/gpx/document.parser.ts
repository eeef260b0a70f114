import { isOnEarth } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import { GPX, type LatLngEle, Problem, type Waypoint } from '@core/model';

import { slicesOf } from './slices';
import {
  attributesOf,
  childrenOf,
  fieldOf,
  isUnparsed,
  parseFully,
  parseSlice,
  tagOf,
  textOf,
  type XmlNode,
} from './xml.parser';

export interface GpxPoint extends LatLngEle {
  /** Seconds since 1970. Only read on request. */
  t?: number;
}

/** A `trk`, or a `rte` as a track of one segment. */
export interface GpxTrack {
  name: string;
  segments: GpxPoint[][];
  validPoints: number;
  droppedPoints: number;
}

export interface GpxDocument {
  creator: string;
  title: string;
  tracks: GpxTrack[];
  routes: GpxTrack[];
  waypoints: Waypoint[];
  hasRoot: boolean;
  hasRootEnd: boolean;
}

export const LONGEST_NAME = 200;
const LONGEST_DESCRIPTION = 4000;
/** A longer point is parsed in full, which also checks how deeply it nests. */
const LONGEST_PLAIN_POINT = 1500;
/** Devices write values such as -32768 for a height that they do not know. */
const HEIGHTS_M = { lowest: -500, highest: 9000 };
const ZERO_REGION_DEG = 5;

const FIELD_PATTERNS = {
  ele: /<(?:[\w.-]+:)?(?:ele(?:\s[^>]*)?>([^<]*)|extensions)/,
  time: /<(?:[\w.-]+:)?(?:time(?:\s[^>]*)?>([^<]*)|extensions)/,
};
const HAS_ZONE = /(?:z|[+-]\d\d:?\d\d)$/i;

/** NaN unless the text is a decimal number. Some programs write it with the comma of their user's language. */
function numberOf(text = ''): number {
  const value = Number(text);
  // `Number` also takes blanks and hexadecimals, and `parseFloat` any text after the number.
  if (value === parseFloat(text)) return value;
  return text.includes(',') ? numberOf(text.replaceAll(',', '.')) : NaN;
}

/** GPX times are in UTC even where they do not say so. */
const secondsOf = (time: string): number => Date.parse(HAS_ZONE.test(time) ? time : `${time}Z`) / 1000;

const nameOf = (text = ''): string => text.replace(/\s+/g, ' ').trim().normalize().slice(0, LONGEST_NAME);

function positionOf(node: XmlNode): GpxPoint | undefined {
  const { lat, lon } = attributesOf(node);
  const position = { lat: numberOf(lat), lon: numberOf(lon) };
  return isOnEarth(position) ? position : undefined;
}

function pointFieldOf(children: XmlNode[], tag: keyof typeof FIELD_PATTERNS): string | undefined {
  if (!isUnparsed(children)) return fieldOf(children, tag);
  const unparsed = children[0]['#text'];
  if (unparsed.length > LONGEST_PLAIN_POINT) return fieldOf(parseFully(unparsed), tag);
  return FIELD_PATTERNS[tag].exec(unparsed)?.[1];
}

function waypointOf(node: XmlNode, children: XmlNode[]): Waypoint | undefined {
  const position = positionOf(node);
  const desc = (fieldOf(children, 'desc')?.trim() || fieldOf(children, 'cmt')?.trim() || '')
    .slice(0, LONGEST_DESCRIPTION)
    .normalize();
  return position && { ...position, name: nameOf(fieldOf(children, 'name')), ...(desc ? { desc } : {}) };
}

/** Takes the place of a track without points, but for the first, which may name the file. */
function openTrack(tracks: GpxTrack[]): GpxTrack {
  const unused = tracks.length > 1 && tracks[tracks.length - 1].validPoints === 0 ? tracks.pop() : undefined;
  const track = { name: '', segments: [[]], validPoints: 0, droppedPoints: unused?.droppedPoints ?? 0 };
  tracks.push(track);
  return track;
}

function openSegment({ segments }: GpxTrack): void {
  if (segments[segments.length - 1].length > 0) segments.push([]);
}

const currentOf = (tracks: GpxTrack[]): GpxTrack => tracks[tracks.length - 1] ?? openTrack(tracks);

const isZero = ({ lat, lon }: GpxPoint): boolean => lat === 0 && lon === 0;

/** Receivers without a fix write 0, 0. That is a position only in a file that has others near it. */
function* dropZeros(tracks: GpxTrack[]): Job<void> {
  for (const track of tracks) {
    for (const segment of track.segments) {
      let kept = 0;
      for (let index = 0; index < segment.length; index++) {
        if (!isZero(segment[index])) segment[kept++] = segment[index];
        if (index % STEPS_PER_YIELD === 0) yield;
      }
      track.validPoints -= segment.length - kept;
      track.droppedPoints += segment.length - kept;
      segment.length = kept;
    }
  }
}

export function checkGpxSize(byteCount: number): void {
  if (byteCount > GPX.maxBytes) throw new Problem('gpx.tooLarge', { limit: GPX.maxBytes / 2 ** 20 });
}

/** Collects what a file holds, in file order. It asks little of the nesting, because real files break it. */
export function* parseDocument(bytes: Uint8Array, { withTimes = false } = {}): Job<GpxDocument> {
  checkGpxSize(bytes.length);
  if (bytes.length === 0) throw new Problem('gpx.empty');
  const found: GpxDocument = {
    creator: '',
    title: '',
    tracks: [],
    routes: [],
    waypoints: [],
    hasRoot: false,
    hasRootEnd: false,
  };
  const seen = { zero: false, nearZero: false, elsewhere: false };
  let latest: GpxTrack | undefined;

  function addPoint(track: GpxTrack, node: XmlNode, children: XmlNode[]): void {
    const point = positionOf(node);
    if (!point) {
      track.droppedPoints++;
      return;
    }
    const ele = numberOf(pointFieldOf(children, 'ele'));
    if (ele >= HEIGHTS_M.lowest && ele <= HEIGHTS_M.highest) point.ele = ele;
    const t = withTimes ? secondsOf(pointFieldOf(children, 'time')?.trim() ?? '') : NaN;
    if (!Number.isNaN(t)) point.t = t;
    track.segments[track.segments.length - 1].push(point);
    track.validPoints++;
    if (isZero(point)) seen.zero = true;
    else if (Math.abs(point.lat) < ZERO_REGION_DEG && Math.abs(point.lon) < ZERO_REGION_DEG)
      seen.nearZero = true;
    else seen.elsewhere = true;
  }

  function take(node: XmlNode, parent: string): void {
    // Nearly all of a file.
    if (isUnparsed(node.trkpt)) return addPoint(currentOf(found.tracks), node, node.trkpt);
    const tag = tagOf(node);
    const children = childrenOf(node, tag);
    switch (tag) {
      case 'trkpt':
        addPoint(currentOf(found.tracks), node, children);
        break;
      // Garmin's software traces the road between a route's points with `rpt`.
      case 'rtept':
      case 'rpt':
        addPoint(currentOf(found.routes), node, children);
        break;
      case 'trkseg':
        openSegment(currentOf(found.tracks));
        break;
      case 'trk':
      case 'rte':
        latest = openTrack(tag === 'trk' ? found.tracks : found.routes);
        break;
      case 'wpt': {
        const waypoint = waypointOf(node, children);
        if (waypoint) found.waypoints.push(waypoint);
        break;
      }
      case 'name':
        // Without a parent, the name's track began in an earlier slice.
        if (parent === 'metadata' || parent === 'gpx') found.title ||= nameOf(textOf(children));
        else if (latest && ['trk', 'rte', ''].includes(parent)) latest.name ||= nameOf(textOf(children));
        break;
      case 'gpx':
        found.hasRoot = true;
        found.creator ||= attributesOf(node).creator ?? '';
    }
    for (let index = 0; index < children.length; index++) {
      if (children[index]['#text'] === undefined) take(children[index], tag);
    }
  }

  for (const { xml, share, hasRootEnd } of slicesOf(bytes)) {
    const nodes = parseSlice(xml);
    for (let index = 0; index < nodes.length; index++) take(nodes[index], '');
    found.hasRootEnd ||= hasRootEnd;
    yield share;
  }
  if (seen.zero && seen.elsewhere && !seen.nearZero) yield* dropZeros(found.tracks.concat(found.routes));
  return found;
}
