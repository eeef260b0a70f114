import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readGpxFixes } from '@core/gpx';
import { finish } from '@core/job';
import type { Fix } from '@core/model';
import { createBRouter } from '@features/routing/services/brouter.service';

import type { Command } from './command.types';
import { loadRoute } from './loadRoute';
import { replayRide } from './replayRide';

// Receivers and the files made from them write null for what they do not know.
const optional = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);
const orIgnored = z
  .number()
  .nullable()
  .transform((value) => value ?? NaN);

const fixesSchema = z.array(
  z.object({
    t: orIgnored,
    lat: orIgnored,
    lon: orIgnored,
    speedMps: optional,
    courseDeg: optional,
    accuracyM: optional,
    altitudeM: optional,
  }),
);

function readFixes(path: string): Fix[] {
  const bytes = readFileSync(path);
  const text = new TextDecoder().decode(bytes);
  if (!/^\s*[[{]/.test(text)) return finish(readGpxFixes(bytes));
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (cause) {
    throw new Error(`${path} is not valid JSON: ${(cause as Error).message}`, { cause });
  }
  const { data, error } = fixesSchema.safeParse(json);
  if (data) return data;
  const [{ message, path: where }] = error.issues;
  throw new Error(`${path} is not an array of {t, lat, lon}. At ${where.join('.') || 'the top'}: ${message}`);
}

export const replay: Command = async (words) => {
  const { values, positionals } = parseArgs({
    args: words,
    options: { router: { type: 'string' }, tiles: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2) throw new Error('replay needs ROUTE and FIXES.');
  const route = await loadRoute(positionals[0], values.tiles);
  return replayRide(route, readFixes(positionals[1]), values.router ? createBRouter(values.router) : null);
};
