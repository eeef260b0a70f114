import { readFileSync, statSync } from 'node:fs';
import { parse } from 'node:path';

import { z } from 'zod';

import { checkGpxSize, type GpxImport, routeFromGpx } from '@core/gpx';
import { finish } from '@core/job';
import { DEFAULT_SETTINGS, type Route, type RoutePoint } from '@core/model';
import { asRoutePoints } from '@core/planning';
import { refusalIn, routeFromReply } from '@features/routing/services/brouter.parser';
import { parseReply } from '@shared/api';
import { refineRoute } from '@shared/streets';
import { newStamp } from '@shared/utils';
import { tileFolder } from '@tools/tileFolder';

export type LoadedRoute = Omit<GpxImport, 'title'>;

const pointSchema = z.object({
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.number()).min(2) }),
});

/** A reply can list the points that were asked for. Only they tell where the stops are. */
function askedPoints(reply: string): RoutePoint[] | undefined {
  if (!reply.includes('"Point"')) return undefined;
  const places = parseReply(reply, z.object({ features: z.array(z.unknown()) })).features.flatMap(
    (feature) => {
      const [lon, lat] = pointSchema.safeParse(feature).data?.geometry.coordinates ?? [];
      return lat === undefined ? [] : { lat, lon, label: '' };
    },
  );
  return places.length > 2 ? asRoutePoints(places) : undefined;
}

function readRoute(path: string): LoadedRoute {
  checkGpxSize(statSync(path).size);
  const bytes = readFileSync(path);
  const { name, ext } = parse(path);
  const profile = DEFAULT_SETTINGS.defaultProfile;
  const opening = new TextDecoder().decode(bytes.subarray(0, 200)).trimStart();
  const isReply = ext.toLowerCase() !== '.gpx' && (opening.startsWith('{') || refusalIn(opening));
  if (!isReply) return finish(routeFromGpx(bytes, newStamp(), { fallbackName: name, profile }));
  const text = new TextDecoder().decode(bytes);
  const route = routeFromReply(text, { points: askedPoints(text), profile, stamp: newStamp() });
  return { route, validPoints: route.points.length, droppedPoints: 0, isCutOff: false };
}

/** A GPX file or a BRouter reply, prepared as the app prepares it, with what reading it has shown. */
export async function loadRouteFile(path: string, tilesDir?: string): Promise<LoadedRoute> {
  const loaded = readRoute(path);
  if (tilesDir === undefined) return loaded;
  if (!statSync(tilesDir).isDirectory()) throw new Error(`${tilesDir} is not a folder of tiles.`);
  return {
    ...loaded,
    route: await refineRoute(loaded.route, tileFolder(tilesDir), { isInBackground: true }),
  };
}

export const loadRoute = async (path: string, tilesDir?: string): Promise<Route> =>
  (await loadRouteFile(path, tilesDir)).route;
