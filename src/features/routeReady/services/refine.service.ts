import type { Route } from '@core/model';
import { saveRouteOrTell } from '@features/library';
import { updateOffered } from '@features/routing';
import { port } from '@shared/ports';
import { savedRoutes, useSavedRoutes } from '@shared/storage';
import { refineRoute } from '@shared/streets';

/** Gives the route on offer its street names and junctions. Rejects only when it is aborted. */
async function refineOffered(route: Route, signal: AbortSignal): Promise<Route> {
  const refined = await refineRoute(route, port('tiles'), { signal });
  updateOffered(refined);
  return refined;
}

/** Nothing is lost if this is cut short: the route is refined when it is next opened. */
export async function refineQuietly(route: Route, signal: AbortSignal): Promise<void> {
  try {
    const refined = await refineOffered(route, signal);
    const isSaved = useSavedRoutes.getState().summaries.some(({ id }) => id === route.id);
    if (isSaved && refined.isRefined) await savedRoutes.save(refined);
  } catch {
    // The saved copy stays whole, and the rider asked for nothing.
  }
}

export const prepareForOffline = async (route: Route, signal: AbortSignal): Promise<boolean> =>
  refineOffered(route, signal).then(saveRouteOrTell, () => false);
