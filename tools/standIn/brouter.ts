import { readFileSync } from 'node:fs';

import { distanceBetween, isOnEarth, lineOf } from '@core/geometry';
import type { LatLon } from '@core/model';
import { hintAt } from '@core/planning';

import { loadRoadMap, type RoadMap, type RoadNode } from './roads';
import type { Service, ServiceReply } from './service.types';
import { sharedPath } from '../sharedPath';

const PROFILES = ['trekking', 'fastbike', 'gravel', 'mtb'];
const MAX_SNAP_M = 60_000;
const STRAIGHT_ON = 1;
const ROUNDABOUT = 13;

export interface Recording {
  id: string;
  query: string;
  status: number;
  contentType: string;
  body: string;
}

export function readRecordings(): Recording[] {
  return ['world/brouter', 'world/open-country'].flatMap((folder) => {
    const text = (file: string): string => readFileSync(sharedPath(`${folder}/${file}`), 'utf8');
    const entries: (Recording & { file: string })[] = JSON.parse(text('index.json'));
    return entries.map((entry) => ({ ...entry, body: text(entry.file) }));
  });
}

/** All hint modes give the same turns, and exported waypoints only follow the line. */
function keyOf(query: string): string {
  const parameters = new URLSearchParams(query);
  if (parameters.has('timode')) parameters.set('timode', 'any');
  parameters.delete('exportWaypoints');
  parameters.sort();
  return parameters.toString();
}

let recordings: Map<string, Recording> | undefined;
let roadMap: RoadMap | undefined;

/** A hint wherever the route turns at a junction, and one at the entry of each roundabout. */
function hintsAlong(roads: RoadMap, nodes: RoadNode[]): number[][] {
  const points = nodes.map(({ data }) => data);
  const isOnRing = (index: number): boolean =>
    roads.roadBetween(nodes[index], nodes[index + 1])?.way.tags.junction === 'roundabout';
  const hints: number[][] = [];
  for (let index = 1; index < nodes.length - 1; index++) {
    const isJunction = (nodes[index].links?.size ?? 0) > 2 || nodes[index - 1] === nodes[index + 1];
    const hint = hintAt(points, index);
    const entry = hints.at(-1);
    if (isOnRing(index - 1)) {
      if (isJunction && entry?.[1] === ROUNDABOUT) entry[2]++;
    } else if (isOnRing(index)) hints.push([index, ROUNDABOUT, 0, 0, 0]);
    else if (isJunction && hint[1] !== STRAIGHT_ON) hints.push(hint);
  }
  return hints;
}

function routeOverRoads(vias: LatLon[], alternative: number, hasHints: boolean): ServiceReply {
  const roads = (roadMap ??= loadRoadMap());
  const snapped = vias.map(roads.nearest);
  const lost = snapped.findIndex(({ data }, index) => distanceBetween(data, vias[index]) > MAX_SNAP_M);
  if (lost >= 0) {
    const name = lost === 0 ? 'from' : lost === vias.length - 1 ? 'to' : `via${lost}`;
    return { status: 400, type: 'text/plain', body: `${name}-position not mapped in existing datafile\n` };
  }
  const avoided = new Set<RoadNode>();
  let nodes: RoadNode[] = [];
  for (let round = 0; round <= alternative; round++) {
    nodes.forEach((node) => avoided.add(node));
    const legs = snapped.slice(1).flatMap((to, leg) => roads.path(snapped[leg], to, avoided).slice(1));
    nodes = [snapped[0], ...legs];
  }
  const points = nodes.map(({ data }) => roads.withHeight(data));
  const voicehints = hasHints ? hintsAlong(roads, nodes) : [];
  const properties = {
    creator: 'stand-in',
    'track-length': lineOf({ points, gaps: [] }).lengthM.toFixed(),
    ...(voicehints.length > 0 && { voicehints }),
  };
  const coordinates = points.map(({ lon, lat, ele }) => [+lon.toFixed(6), +lat.toFixed(6), ele]);
  const features = [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
  return { type: 'application/vnd.geo+json', body: JSON.stringify({ type: 'FeatureCollection', features }) };
}

/** Replays a recorded reply, or else routes over the region's roads. It leaves spurs in loops. */
export const brouter: Service = ({ url: { search, searchParams: query } }) => {
  recordings ??= new Map(readRecordings().map((recording) => [keyOf(recording.query), recording]));
  const recorded = recordings.get(keyOf(search));
  if (recorded) return { status: recorded.status, type: recorded.contentType, body: recorded.body };

  const [lonlats, profile] = [query.get('lonlats'), query.get('profile')];
  if (!lonlats || !profile) return { status: 404, body: '' };
  const vias = lonlats.split(/[|;]/).map((pair) => {
    const [lon, lat] = pair.split(',').map(Number);
    return { lat, lon };
  });
  const isWellFormed =
    vias.length > 1 && vias.every(isOnEarth) && /^-?\d+$/.test(query.get('heading') ?? '0');
  if (!isWellFormed || !PROFILES.includes(profile)) return { status: 500, body: '' };
  return routeOverRoads(vias, Math.min(3, Number(query.get('alternativeidx'))), query.has('timode'));
};
