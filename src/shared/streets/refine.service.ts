import PQueue from 'p-queue';

import type { Tile } from '@core/geometry';
import { finish, type Job } from '@core/job';
import { Problem, type Route } from '@core/model';
import { surveyOf } from '@core/turns';
import type { TileSource } from '@shared/ports';
import { runInSlices } from '@shared/utils';

interface RefineOptions {
  signal?: AbortSignal;
  /** Does without timers, which Android stops in the background, and so blocks for a tile at a time. */
  isInBackground?: boolean;
}

/** A long day's ride. */
const UNASKED_UP_TO_M = 200_000;

const TILES_AT_ONCE = 4;

/** Whether tiles may be fetched for a route that the rider has only opened. A long tour waits for its stage. */
export const canRefineUnasked = (route: Route): boolean => route.distanceM <= UNASKED_UP_TO_M;

/**
 * Gives a route's cues their street names and, if they come from its shape, their junctions. Cues on tiles
 * that cannot be had stay as they are, and the route stays unrefined. Rejects only when it is aborted.
 */
export async function refineRoute(
  route: Route,
  tiles: TileSource,
  { signal, isInBackground = false }: RefineOptions = {},
): Promise<Route> {
  if (route.isRefined) return route;
  const run = async <Result>(job: Job<Result>): Promise<Result> =>
    isInBackground ? finish(job) : runInSlices(job, { signal });
  const survey = await run(surveyOf(route));
  // Tiles are examined one at a time, so that their slices do not add up between two frames.
  const examining = new PQueue({ concurrency: 1 });

  async function visit(tile: Tile): Promise<void> {
    if (signal?.aborted) return;
    try {
      const bytes = await tiles(tile, signal);
      await examining.add(() => run(survey.examine(tile, bytes)));
    } catch {
      // The survey remembers which tiles it has not seen.
    }
  }

  await new PQueue({ concurrency: TILES_AT_ONCE }).addAll(survey.tiles.map((tile) => () => visit(tile)));
  if (signal?.aborted) throw new Problem('problem.cancelled');
  return run(survey.conclude());
}
