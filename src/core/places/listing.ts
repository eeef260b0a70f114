import { METRES_PER_DEG, metresPerDegLon, nearestOnLine } from '@core/geometry';
import type { Job } from '@core/job';
import { type LatLon, PLACES, type Poi } from '@core/model';

import { type Corridor, type Post, POST_SPACING_M } from './corridor';

/** The line passes a place anew once it has been this much farther from it in between. */
const AWAY_M = 300;

/** A pass is not worth listing if a clearly nearer one is this close along the line, as on hairpins. */
const OUTDONE = { withinM: 3000, nearerByM: 100 };

interface Pass {
  alongM: number;
  offM: number;
}

export interface PlaceOnRoute extends Pass {
  poi: Poi;
}

/** The posts at which the line stops closing in on a place. */
function closestPosts(posts: Post[], place: LatLon): Post[] {
  const lonScale = metresPerDegLon(place.lat);
  const closest: Post[] = [];
  let nearestM = Infinity;
  let farthestM = Infinity;
  let previousM = -Infinity;
  for (let index = 0; index < posts.length; index++) {
    const post = posts[index];
    const eastM = (post.lon - place.lon) * lonScale;
    const northM = (post.lat - place.lat) * METRES_PER_DEG;
    const offM = Math.sqrt(eastM * eastM + northM * northM);
    if (offM > farthestM) farthestM = offM;
    if (offM > PLACES.bufferM + POST_SPACING_M) continue;
    const hasBeenAway = farthestM - (offM > nearestM ? offM : nearestM) > AWAY_M;
    const isNewPass = hasBeenAway || post.alongM - previousM > PLACES.bufferM;
    if (isNewPass || offM < nearestM) {
      closest[isNewPass ? closest.length : closest.length - 1] = post;
      nearestM = farthestM = offM;
    }
    previousM = post.alongM;
  }
  return closest;
}

function passesOf({ line, fromM, tiles }: Corridor, poi: Poi): Pass[] {
  const passes = closestPosts(tiles.get(poi.tileKey)?.posts ?? [], poi)
    .map(({ alongM }) => nearestOnLine(line, poi, alongM - POST_SPACING_M, alongM + POST_SPACING_M))
    .filter(({ alongM, offM }) => offM <= PLACES.bufferM && alongM >= fromM);
  if (passes.length < 2) return passes;
  const outdoes = (better: Pass, pass: Pass): boolean =>
    Math.abs(better.alongM - pass.alongM) < OUTDONE.withinM && better.offM < pass.offM - OUTDONE.nearerByM;
  return passes.filter((pass) => !passes.some((other) => outdoes(other, pass)));
}

/** In riding order, once for each time that the route passes. A place of two categories keeps its first. */
export function* listAlong(corridor: Corridor, pois: readonly Poi[]): Job<PlaceOnRoute[]> {
  // Sorted a kilometre at a time, so that no single sort holds up the screen.
  const byKilometre: PlaceOnRoute[][] = [];
  const seen = new Set<string>();
  for (let index = 0; index < pois.length; index++) {
    if (index % 32 === 0) yield;
    const poi = pois[index];
    if (seen.has(poi.id)) continue;
    seen.add(poi.id);
    for (const { alongM, offM } of passesOf(corridor, poi)) {
      (byKilometre[Math.floor((alongM - corridor.fromM) / 1000)] ??= []).push({ poi, alongM, offM });
    }
  }
  for (const places of byKilometre) {
    places?.sort((a, b) => a.alongM - b.alongM || a.offM - b.offM);
    yield;
  }
  return byKilometre.flat();
}
