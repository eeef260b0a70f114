import type { Route } from '@core/model';
import { isKept, saveRouteOrTell, showCues, storeCues } from '@features/library';
import { port } from '@shared/ports';
import { refineRoute } from '@shared/streets';

const running = new Map<string, AbortController>();

const namedCount = ({ instructions }: Route): number => instructions.filter(({ street }) => street).length;

/** Gives a route its street names and junctions, on offer and in the Library. */
async function refine(route: Route, signal: AbortSignal): Promise<void> {
  if (route.isRefined) return;
  const refined = await refineRoute(route, port('tiles'), { signal });
  showCues(refined);
  if (refined.isRefined || namedCount(refined) > namedCount(route)) await storeCues(refined);
}

/** If this fails, the stored route stays whole and is refined when it is next opened. */
const leaveForNextTime = (): void => {};

/** Returns the function to call on leaving the route. It lets a saved one finish, to have its names offline. */
export function refineQuietly(route: Route): () => void {
  const { id } = route;
  const run = new AbortController();
  running.get(id)?.abort();
  running.set(id, run);
  void refine(route, run.signal)
    .catch(leaveForNextTime)
    .finally(() => running.get(id) === run && running.delete(id));
  return () => {
    if (!isKept(id)) run.abort();
  };
}

/** Saves first, so that the route is kept however long its tiles take. */
export async function prepareForOffline(route: Route, signal: AbortSignal): Promise<boolean> {
  if (!(await saveRouteOrTell(route))) return false;
  await refine(route, signal).catch(leaveForNextTime);
  return !signal.aborted;
}
