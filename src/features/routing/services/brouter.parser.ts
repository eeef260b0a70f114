import { z } from 'zod';

import { finish, type Job, STEPS_PER_YIELD } from '@core/job';
import { type LatLngEle, Problem, type ProblemCode, type Route } from '@core/model';
import { parseReply } from '@shared/api';

import { routeAlong, type RouteRequest } from './plannedRoute.utils';

// Some hint modes append a description of the junction.
const hintSchema = z
  .tuple([z.int().nonnegative(), z.number(), z.number(), z.number(), z.number()], z.unknown())
  .transform(([index, command, exit, toNextM, angleDeg]) => [index, command, exit, toNextM, angleDeg]);

const lineSchema = z.object({
  properties: z.object({ voicehints: z.array(hintSchema).default([]) }),
  geometry: z.object({ type: z.literal('LineString'), coordinates: z.array(z.unknown()).min(1) }),
});

const replySchema = z.object({ features: z.tuple([lineSchema], z.unknown()) });

const positionsSchema = z.array(
  z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90), z.number().optional()]),
);

const REFUSALS: [RegExp, ProblemCode][] = [
  [/^from-position not mapped/, 'routing.startNotMapped'],
  [/^to-position not mapped/, 'routing.destinationNotMapped'],
  [/^via(\d+)-position not mapped/, 'routing.stopNotMapped'],
  [/^datafile .* not found/, 'routing.noData'],
  [/island detected|^no track found|^error re-tracking/, 'routing.notConnected'],
  [/thread-priority-watchdog/, 'problem.busy'],
  [/timeout after \d+ seconds/, 'routing.tooLong'],
];

/** The failure that a plain-text body reports. Older servers send these with status 200. */
export function refusalIn(body: string): Problem | undefined {
  const firstLine = body.slice(0, 200).trim().split('\n')[0];
  for (const [pattern, code] of REFUSALS) {
    const match = pattern.exec(firstLine);
    if (match) return new Problem(code, match[1] ? { number: match[1] } : {});
  }
  return undefined;
}

export function* readReply(text: string, request: RouteRequest): Job<Route> {
  const refusal = refusalIn(text);
  if (refusal) throw refusal;
  const [{ properties, geometry }] = parseReply(text, replySchema).features;
  const points: LatLngEle[] = [];
  for (let first = 0; first < geometry.coordinates.length; first += STEPS_PER_YIELD) {
    yield;
    const { data, error } = positionsSchema.safeParse(
      geometry.coordinates.slice(first, first + STEPS_PER_YIELD),
    );
    if (!data) throw new Problem('problem.badReply', {}, { cause: error });
    for (const [lon, lat, ele] of data) points.push(ele === undefined ? { lat, lon } : { lat, lon, ele });
  }
  const hints = properties.voicehints.filter(([index]) => index < points.length);
  return yield* routeAlong({ points, hints }, request);
}

export const routeFromReply = (text: string, request: RouteRequest): Route =>
  finish(readReply(text, request));
