import { isOnEarth } from '@core/geometry';
import { type LatLon, Problem, type Profile, PROFILES, type Waypoint } from '@core/model';

import { readCoordinates } from './coordinates';

const MAX_LINK_LENGTH = 20_000;
const MAX_POINTS = 100;

/** A position, or else words to search for. Empty words leave the point open. */
export type LinkPlace = (LatLon & { label?: string }) | { query: string };

export interface RouteLink {
  /** In riding order. A single place is a destination. */
  places: LinkPlace[];
  waypoints: Waypoint[];
  profile?: Profile;
}

/** Other sites offer profiles of their own, whose names tell what they are for. */
const PROFILE_WORDS: [RegExp, Profile | undefined][] = [
  [/^(car|moped)/i, undefined],
  [/gravel|cxb|cross/i, 'gravel'],
  [/mtb|mountain/i, 'mtb'],
  [/(fast|road|renn).*low-?traffic/i, 'fastbike-lowtraffic'],
  [/fast|road|renn/i, 'fastbike'],
  [/safe/i, 'safety'],
  [/trekking|tour/i, 'trekking'],
];

const nearestProfile = (name: string): Profile | undefined =>
  PROFILES.find((profile) => profile === name) ?? PROFILE_WORDS.find(([words]) => words.test(name))?.[1];

/** The link in a text, which is often shared with some words around it. */
export const linkIn = (text: string): string | undefined =>
  /(?:^|[\s<("])((?:[a-z][a-z\d+.-]{0,30}:\/\/|www\.|[a-z\d.-]{1,60}\.[a-z]{2,3}\/)[^\s<>"]*|geo:.*)/i.exec(
    text.slice(0, MAX_LINK_LENGTH),
  )?.[1];

function position(lat?: string | null, lon?: string | null): LatLon {
  const [latDeg, lonDeg] = [lat, lon].map((text) =>
    /^\s*[-+]?[\d.]+\s*$/.test(text ?? '') ? Number(text) : NaN,
  );
  if (!isOnEarth({ lat: latDeg, lon: lonDeg })) throw new Problem('planner.link.broken');
  return { lat: latDeg, lon: lonDeg };
}

function positionOrWords(text: string): LinkPlace {
  const found = readCoordinates(text);
  if (found && !isOnEarth(found)) throw new Problem('planner.link.broken');
  return found ?? { query: text.trim() };
}

function readBRouterWeb(fields: URLSearchParams): RouteLink {
  const listed = (name: string): (LatLon & { name: string })[] =>
    (fields.get(name) ?? '')
      .split(/[;|]/)
      .filter(Boolean)
      .map((entry) => {
        const [lon, lat, ...words] = entry.split(',');
        return { ...position(lat, lon), name: words.join(',') };
      });
  return {
    // "d" and "m" in a name's place mark a straight leg and a meeting point.
    places: listed('lonlats').map(({ lat, lon, name }) => ({
      lat,
      lon,
      ...(name.length > 1 && { label: name }),
    })),
    waypoints: listed('pois'),
    profile: nearestProfile(fields.get('profile') ?? ''),
  };
}

function readOpenStreetMap(fields: URLSearchParams): LinkPlace[] {
  if (fields.has('mlat')) return [position(fields.get('mlat'), fields.get('mlon'))];
  const routed = fields.get('route')?.split(';') ?? [];
  const places = ['from', 'to'].map((end, index) => {
    const [lat, lon] = (routed[index] ?? '').split(',');
    return lat ? position(lat, lon) : positionOrWords(fields.get(end) ?? '');
  });
  return places.some((place) => 'lat' in place || place.query) ? places : [];
}

function readGeo(link: string): LinkPlace[] {
  const [, path, query] = /^geo:\/*((?:,\s*|[^?;\s])*)[^?]*\??(.*)/i.exec(link) ?? [];
  const wanted = new URLSearchParams(query).get('q')?.trim() ?? '';
  const [, words = wanted, label] = /^([^(]*)\((.*)\)$/.exec(wanted) ?? [];
  const asked = positionOrWords(words);
  if ('lat' in asked) return [{ ...asked, label }];
  const [lat, lon] = path.replace(/%20/g, '').split(/,|%2C/i);
  const place = path ? position(lat, lon) : { lat: 0, lon: 0 };
  // Android writes 0,0 where it has only words.
  if (place.lat === 0 && place.lon === 0) return wanted ? [{ query: wanted }] : [];
  return [{ ...place, label: label ?? (wanted || undefined) }];
}

function readBySite(link: string): RouteLink {
  if (/^geo:/i.test(link)) return { places: readGeo(link), waypoints: [] };
  const [, host, rest] = /^(?:https?:\/\/)?([^/?#]*)[^?#]*(.*)/i.exec(link) ?? [];
  const fields = new URLSearchParams(rest.replace(/[?#]|&amp;/g, '&').replace(/[.,)]+$/, ''));
  if (/(^|\.)(openstreetmap|osm)\.org$/i.test(host))
    return { places: readOpenStreetMap(fields), waypoints: [] };
  // BRouter-Web runs on many hosts.
  if (fields.has('lonlats') || /(^|\.)(brouter|bikerouter)\./i.test(host)) return readBRouterWeb(fields);
  throw new Problem('planner.link.unknown');
}

/** Reads a link of BRouter-Web, bikerouter or openstreetmap.org, or a `geo:` link, without following it. */
export function readRouteLink(text: string): RouteLink {
  const tooMany = new Problem('planner.link.tooMany', { limit: MAX_POINTS });
  if (text.length > MAX_LINK_LENGTH) throw tooMany;
  const link = readBySite((linkIn(text) ?? text).trim());
  if (link.places.length === 0) throw new Problem('planner.link.empty');
  if (link.places.length > MAX_POINTS) throw tooMany;
  return link;
}
