import XMLBuilder from 'fast-xml-builder';

import { type Job, STEPS_PER_YIELD } from '@core/job';
import type { LatLon, Path, Ride, Route, Waypoint } from '@core/model';

import type { GpxPoint } from './document.parser';

export const CREATOR = 'Bike Turn By Turn';

const POINTS_PER_PIECE = STEPS_PER_YIELD / 4;
const LONGEST_FILE_NAME = 60;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' });

/** XML has no way to write control characters or half of a surrogate pair. */
const UNWRITABLE = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const NOT_FOR_FILE_NAMES = /[\0-\x1f\x7f-\x9f\\/:*?"<>|%#^`[\]{}\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const writable = (text: string): string => text.replace(UNWRITABLE, '');

/** The schema allows no exponent, which JavaScript uses below a millionth. */
const decimal = (value: number): string => String(Math.abs(value) < 1e-6 ? value.toFixed(9) : value);

const positionOf = ({ lat, lon }: LatLon): object => ({
  '@lat': decimal(lat),
  '@lon': decimal(lon === 180 ? -180 : lon),
});

const pointOf = (point: GpxPoint): object => ({
  ...positionOf(point),
  ele: point.ele === undefined ? undefined : decimal(point.ele),
  time: point.t === undefined ? undefined : new Date(Math.round(point.t * 1000)).toISOString(),
});

const waypointOf = (waypoint: Waypoint): object => ({
  ...positionOf(waypoint),
  name: writable(waypoint.name) || undefined,
  desc: waypoint.desc ? writable(waypoint.desc) : undefined,
});

interface Export extends Path<GpxPoint> {
  name: string;
  waypoints: Waypoint[];
  /** The first begins at point 0. */
  tracks: { name: string; startIdx: number }[];
}

/** The builder writes every value. Only the fixed tags around them are added here, so that it can pause. */
function* write({ name, waypoints, tracks, points, gaps }: Export): Job<string[]> {
  const pieces = [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    `<gpx version="1.1" creator="${CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">\n`,
    builder.build({ metadata: { name: writable(name) } }),
  ];
  for (let from = 0; from < waypoints.length; from += POINTS_PER_PIECE) {
    pieces.push(builder.build({ wpt: waypoints.slice(from, from + POINTS_PER_PIECE).map(waypointOf) }));
    yield;
  }
  let nextGap = 0;
  for (const [index, track] of tracks.entries()) {
    const trackEnd = tracks[index + 1]?.startIdx ?? points.length;
    pieces.push('\n<trk>', builder.build({ name: writable(track.name) }), '<trkseg>\n');
    for (let from = index === 0 ? 0 : track.startIdx, isFirst = true; from < trackEnd; isFirst = false) {
      if (gaps[nextGap] === from && !isFirst) pieces.push('</trkseg><trkseg>\n');
      while (gaps[nextGap] <= from) nextGap++;
      const to = Math.min(from + POINTS_PER_PIECE, gaps[nextGap] ?? trackEnd, trackEnd);
      pieces.push(builder.build({ trkpt: points.slice(from, to).map(pointOf) }), '\n');
      from = to;
      yield from / points.length;
    }
    pieces.push('</trkseg></trk>');
  }
  pieces.push('\n</gpx>\n');
  return pieces;
}

/** A GPX 1.1 file in pieces, with a track for each stage and a new segment after each gap. */
export const writeRouteGpx = (route: Route): Job<string[]> =>
  write({ ...route, tracks: route.stages.length > 0 ? route.stages : [{ name: route.name, startIdx: 0 }] });

/** A GPX 1.1 file in pieces, with times, and a new segment after each pause. */
export const writeRideGpx = ({ name, track, gaps }: Ride): Job<string[]> =>
  write({ name, waypoints: [], tracks: [{ name, startIdx: 0 }], points: track, gaps });

/** A name that is one file on any system, also as part of a URI. */
export function gpxFileName(name: string): string {
  const words = writable(name).replace(NOT_FOR_FILE_NAMES, ' ').replace(/\s+/g, ' ');
  const stem = [...words.replace(/^[. ]+|\.gpx$/gi, '')].slice(0, LONGEST_FILE_NAME).join('');
  return `${stem.replace(/[. ]+$/, '').replace(DEVICE_NAME, '$&_') || 'route'}.gpx`;
}
