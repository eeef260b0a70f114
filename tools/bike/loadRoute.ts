import { readFileSync, statSync } from 'node:fs';
import { parse } from 'node:path';

import { checkGpxSize, type GpxImport, routeFromGpx } from '@core/gpx';
import { finish } from '@core/job';
import { DEFAULT_SETTINGS, type Route } from '@core/model';
import { refusalIn, routeFromReply } from '@features/routing/services/brouter.parser';
import { refineRoute } from '@shared/streets';
import { newStamp } from '@shared/utils';
import { tileFolder } from '@tools/tileFolder';

export type LoadedRoute = Omit<GpxImport, 'title'>;

function readRoute(path: string): LoadedRoute {
  checkGpxSize(statSync(path).size);
  const bytes = readFileSync(path);
  const { name, ext } = parse(path);
  const profile = DEFAULT_SETTINGS.defaultProfile;
  const opening = new TextDecoder().decode(bytes.subarray(0, 200)).trimStart();
  const isReply = ext.toLowerCase() !== '.gpx' && (opening.startsWith('{') || refusalIn(opening));
  if (!isReply) return finish(routeFromGpx(bytes, newStamp(), { fallbackName: name, profile }));
  const route = routeFromReply(new TextDecoder().decode(bytes), { profile, stamp: newStamp() });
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
