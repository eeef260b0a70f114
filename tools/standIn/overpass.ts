import { readFileSync } from 'node:fs';

import { lineOf } from '@core/geometry';
import type { LatLon } from '@core/model';
import { hasTags, type Tags } from '@core/places';

import type { Service } from './service.types';
import { sharedPath } from '../sharedPath';

interface OsmElement extends Partial<LatLon> {
  type: string;
  id: number;
  tags: Tags;
  center?: LatLon;
  members?: { geometry?: LatLon[] }[];
}

const files = new Map<string, OsmElement[]>();

function elementsIn(file: string): OsmElement[] {
  const elements = files.get(file) ?? JSON.parse(readFileSync(sharedPath(`world/${file}`), 'utf8')).elements;
  files.set(file, elements);
  return elements;
}

const SELECTION = String.raw`(nwr|rel)((?:\[[^\]]+\])+)\(([-\d.,]+)\);`;
const LENGTHS = 'convert route ::id=id(),::=::,length_m=length();out;';

const waysOf = ({ members = [] }: OsmElement): LatLon[][] => members.map(({ geometry = [] }) => geometry);

function select(statements: string): OsmElement[] {
  const selected = [...statements.matchAll(new RegExp(SELECTION, 'g'))].flatMap(([, kind, filters, box]) => {
    const pairs = [...filters.matchAll(/\["?([^"=]+)"?="?([^"\]]+)"?\]/g)];
    const wanted = Object.fromEntries(pairs.map(([, key, value]) => [key, value]));
    const [south, west, north, east] = box.split(',').map(Number);
    const isInside = ({ lat = NaN, lon = NaN }: Partial<LatLon>): boolean =>
      lat >= south && lat <= north && lon >= west && lon <= east;
    return elementsIn(kind === 'rel' ? 'cycle-routes.json' : 'pois.json').filter(
      (element) =>
        hasTags(element.tags, wanted) &&
        [element.center ?? element, ...waysOf(element).flat()].some(isInside),
    );
  });
  return [...new Set(selected)];
}

function withLength(relation: OsmElement): OsmElement {
  const lengthM = waysOf(relation).reduce((sum, points) => sum + lineOf({ points, gaps: [] }).lengthM, 0);
  return { type: 'route', id: relation.id, tags: { ...relation.tags, length_m: lengthM.toFixed(3) } };
}

/** Knows only the forms of query that have been run against the real engine. */
function answer(query: string): OsmElement[] | undefined {
  const statements = /^\[out:json\]\[timeout:\d+\];(.*)$/.exec(query)?.[1] ?? '';
  const output = statements.replace(new RegExp(SELECTION, 'g'), '');
  if (output === '();out tags center qt;') return select(statements);
  if (output === LENGTHS) return select(statements).map(withLength);
  if (output === 'out tags;') return select(statements).map(({ type, id, tags }) => ({ type, id, tags }));
  if (!/^\((rel\(\d+\);)+\);out geom;$/.test(statements)) return undefined;
  return elementsIn('cycle-routes.json').filter(({ id }) => statements.includes(`(${id})`));
}

export const overpass: Service = ({ body }) => {
  const elements = answer(new URLSearchParams(body).get('data') ?? '');
  if (elements) return { body: JSON.stringify({ version: 0.6, generator: 'Stand-in', elements }) };
  return { status: 400, type: 'text/html', body: '<html><body><p>Error: parse error</p></body></html>' };
};
