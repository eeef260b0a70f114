import { readFileSync } from 'node:fs';

import type { LatLngEle } from '@core/model';
import { sharedPath } from '@tools/sharedPath';

/** The way that a hint really leads onto, from the OpenStreetMap extract. */
interface TrueTurn {
  index: number;
  street: string | null;
}

export interface Recording {
  id: string;
  points: LatLngEle[];
  hints: number[][];
  trueTurns: TrueTurn[];
}

interface Reply {
  features: { geometry: { coordinates: number[][] }; properties: { voicehints?: number[][] } }[];
}

const readWorld = <Content>(path: string): Content =>
  JSON.parse(readFileSync(sharedPath(`world/brouter/${path}`), 'utf8')) as Content;

/** The test world's routes, reroutes and loops, as BRouter answered them. */
export function readRecordings(): Recording[] {
  const trueTurns = readWorld<Record<string, TrueTurn[]>>('turn-names.json');
  return readWorld<{ id: string; kind: string; file: string }[]>('index.json')
    .filter(({ id, kind }) => ['route', 'reroute', 'loop'].includes(kind) && trueTurns[id]?.length)
    .map(({ id, file }) => {
      const { geometry, properties } = readWorld<Reply>(file).features[0];
      const points = geometry.coordinates.map(([lon, lat, ele]) => ({ lat, lon, ele }));
      return { id, points, hints: properties.voicehints ?? [], trueTurns: trueTurns[id] };
    });
}
