import { z } from 'zod';

import { type CycleRouteWay, isMainRole, listRoutes } from '@core/discover';
import type { Job } from '@core/job';
import { type LatLon, Problem } from '@core/model';
import { type Overpass, overpassBox, readElements } from '@shared/overpass';
import type { CycleRouteSource } from '@shared/ports';
import { runInSlices } from '@shared/utils';

/** A continental route has hundreds of parts and tens of megabytes of ways. */
const MAX_RELATIONS = 30;

const taggedSchema = z.object({ id: z.number(), tags: z.record(z.string(), z.string()).default({}) });

const relationSchema = taggedSchema.extend({ members: z.custom<unknown[]>(Array.isArray) });

const memberSchema = z.object({
  type: z.string(),
  ref: z.number(),
  role: z.string(),
  geometry: z.array(z.object({ lat: z.number(), lon: z.number() }).nullable()).default([]),
});

const isKnown = (point: LatLon | null): point is LatLon => point !== null;

/** Adds the relations' ways to `ways`, and gives the ids of the routes that they are made of. */
function* collectWays(reply: unknown[], ways: CycleRouteWay[]): Job<number[]> {
  const children: number[] = [];
  for (const { tags, members } of yield* readElements(reply, relationSchema)) {
    if (tags.type === 'network') throw new Problem('discover.network');
    for (const { type, ref, role, geometry } of yield* readElements(members, memberSchema)) {
      if (type === 'way') ways.push({ id: ref, role, points: geometry.filter(isKnown) });
      if (type === 'relation' && isMainRole(role)) children.push(ref);
    }
  }
  return children;
}

export const createOverpassCycleRoutes = (overpass: Overpass): CycleRouteSource => ({
  async list(bbox, signal) {
    const routes = `rel[route=bicycle]${overpassBox(bbox)};`;
    const reply = await overpass(
      `${routes}convert route ::id=id(),::=::,length_m=length();out;`,
      signal,
    ).catch((error: unknown) => {
      // Measuring loads every route's ways, which in a dense region takes too long.
      if (error instanceof Problem && error.code === 'problem.timeout')
        return overpass(`${routes}out tags;`, signal);
      throw error;
    });
    return listRoutes(await runInSlices(readElements(reply, taggedSchema), { signal }));
  },

  async ways(id, signal) {
    const ways: CycleRouteWay[] = [];
    const asked = new Set([id]);
    for (let level = [id]; level.length > 0;) {
      if (asked.size > MAX_RELATIONS) throw new Problem('discover.tooLarge');
      const reply = await overpass(`(${level.map((one) => `rel(${one});`).join('')});out geom;`, signal);
      const children = await runInSlices(collectWays(reply, ways), { signal });
      level = [...new Set(children)].filter((child) => !asked.has(child));
      level.forEach((child) => asked.add(child));
    }
    return ways;
  },
});
