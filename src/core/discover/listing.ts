import { boundsOf, padBounds } from '@core/geometry';
import { type Bounds, type LatLon, METRES_PER_MILE } from '@core/model';

/** International, national, regional, local. */
const NETWORK_LEVELS = ['icn', 'ncn', 'rcn', 'lcn'] as const;

export const NEARBY_M = 10_000;

/** Measuring the routes of a larger area would keep a public server busy for minutes. */
export const MAX_AREA_REACH_M = 25_000;

export interface CycleRouteListing {
  id: number;
  /** Empty where it has neither a name nor a number. */
  name: string;
  /** "Buchs – Chur", which tells the stages of one route apart. */
  ends: string;
  network: (typeof NETWORK_LEVELS)[number] | null;
  lengthM: number | null;
}

type Tags = Readonly<Record<string, string | undefined>>;

/** The `distance` tag is free text, in kilometres unless it says otherwise. */
function statedLengthM(text = ''): number {
  const ungrouped = text.replace(/,(\d{3})\b/, '$1');
  const [, figure, unit] = /^\D*(\d+(?:[.,]\d+)?)\s*(mi|m\b)?/i.exec(ungrouped) ?? [];
  const metresPerUnit = { mi: METRES_PER_MILE, m: 1 }[unit?.toLowerCase()] ?? 1000;
  return Number(figure?.replace(',', '.')) * metresPerUnit;
}

/** Planned routes are not there yet, and the short links between numbered junctions would flood the list. */
const isSignedRoute = (tags: Tags): boolean =>
  tags.state !== 'proposed' &&
  tags.type !== 'network' &&
  !['node_network', 'basic_network'].includes(tags['network:type'] ?? '');

function listingOf(id: number, tags: Tags): CycleRouteListing {
  const { name = '', ref = '', from, to } = tags;
  const number = ref.replaceAll(';', ', ');
  // The mapped length counts both carriageways and side branches; the stated one may be of a whole tour.
  const lengthsM = [Number(tags.length_m), statedLengthM(tags.distance)].filter((lengthM) => lengthM > 0);
  return {
    id,
    name: name && !name.includes(number) ? `${name} (${number})` : name || number,
    ends: from && to ? `${from} – ${to}` : '',
    network: NETWORK_LEVELS.find((level) => level === tags.network) ?? null,
    lengthM: lengthsM.length > 0 ? Math.min(...lengthsM) : null,
  };
}

const levelOf = ({ network }: CycleRouteListing): number =>
  network ? NETWORK_LEVELS.indexOf(network) : NETWORK_LEVELS.length;

/** Named routes first, then by level and length. */
export const listRoutes = (relations: readonly { id: number; tags: Tags }[]): CycleRouteListing[] =>
  relations
    .filter(({ tags }) => isSignedRoute(tags))
    .map(({ id, tags }) => listingOf(id, tags))
    .sort(
      (a, b) =>
        Number(!a.name) - Number(!b.name) || levelOf(a) - levelOf(b) || (b.lengthM ?? 0) - (a.lengthM ?? 0),
    );

export const areaAround = (centre: LatLon, reachM: number): Bounds => padBounds(boundsOf([centre]), reachM);

/** As much of a map view as may be searched. */
export function searchableArea(centre: LatLon, view: Bounds): Bounds {
  const [west, south, east, north] = areaAround(centre, MAX_AREA_REACH_M);
  const [viewWest, viewEast] = view[0] < view[2] ? [view[0], view[2]] : [-180, 180];
  return [
    Math.max(west, viewWest),
    Math.max(south, view[1]),
    Math.min(east, viewEast),
    Math.min(north, view[3]),
  ];
}
