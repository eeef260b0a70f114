import { z } from 'zod';

import { distanceBetween, tileAt, tileKeyOf } from '@core/geometry';
import type { Job } from '@core/job';
import type { Bounds, Poi, PoiCategory } from '@core/model';
import { CATEGORY_RULES, isOpenPlaceOf, PLACE_TILE_ZOOM, type Tags } from '@core/places';
import { type Overpass, overpassBox, readElements } from '@shared/overpass';
import type { PoiSource } from '@shared/ports';
import { runInSlices } from '@shared/utils';

/** Of the same name and category and this close, a point and a building are one place. */
const SAME_PLACE_M = 50;

const position = z.object({ lat: z.number(), lon: z.number() });
const identity = { id: z.number(), tags: z.record(z.string(), z.string()) };

const elementSchema = z.discriminatedUnion('type', [
  position.extend({ type: z.literal('node'), ...identity }),
  z.object({ type: z.enum(['way', 'relation']), ...identity, center: position }),
]);

const filterOf = (tags: Tags): string =>
  Object.entries(tags)
    .map(([key, value]) => `["${key}"="${value}"]`)
    .join('');

function queryFor(bbox: Bounds, categories: readonly PoiCategory[]): string {
  const filters = categories.flatMap((category) => CATEGORY_RULES[category].anyOf.map(filterOf));
  return `(${filters.map((filter) => `nwr${filter}${overpassBox(bbox)};`).join('')});out tags center qt;`;
}

function* poisIn(reply: unknown[], categories: readonly PoiCategory[], fetchedAt: string): Job<Poi[]> {
  const pois: Poi[] = [];
  const namesakes = new Map<string, Poi[]>();

  function isMappedTwice(poi: Poi): boolean {
    if (!poi.name) return false;
    const key = `${poi.category} ${poi.name}`;
    const others = namesakes.get(key) ?? [];
    const isTwin = (other: Poi): boolean =>
      other.id.startsWith('node') !== poi.id.startsWith('node') && distanceBetween(other, poi) < SAME_PLACE_M;
    if (others.some(isTwin)) return true;
    namesakes.set(key, [...others, poi]);
    return false;
  }

  for (const element of yield* readElements(reply, elementSchema)) {
    const { type, id, tags } = element;
    const { lat, lon } = element.type === 'node' ? element : element.center;
    const name = tags.name?.trim() || tags.brand?.trim() || undefined;
    const tileKey = tileKeyOf(tileAt({ lat, lon }, PLACE_TILE_ZOOM));
    for (const category of categories) {
      if (!isOpenPlaceOf(category, tags)) continue;
      const poi = { id: `${type}/${id}`, category, name, lat, lon, fetchedAt, tileKey };
      if (!isMappedTwice(poi)) pois.push(poi);
    }
    yield;
  }
  return pois;
}

export const createOverpassPlaces = (overpass: Overpass): PoiSource => ({
  async fetch(bbox, categories, signal) {
    const reply = await overpass(queryFor(bbox, categories), signal);
    return runInSlices(poisIn(reply, categories, new Date().toISOString()));
  },
});
