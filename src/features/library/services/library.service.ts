import { measure } from '@core/geometry';
import { writeRouteGpx } from '@core/gpx';
import type { Route } from '@core/model';
import { offerRoute, updateOffered, useOffer } from '@features/routing';
import { rootNavigation } from '@shared/config';
import { shareGpx } from '@shared/files';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';
import { savedRoutes, useSavedRoutes } from '@shared/storage';
import { runInSlices } from '@shared/utils';

export function showRoute(route: Route): void {
  offerRoute(route);
  rootNavigation.navigate('RouteReady');
}

const exportRoute = (route: Route): Promise<void> => shareGpx(route.name, writeRouteGpx(route));

const onOffer = (id: string): Route | undefined =>
  useOffer.getState().variants.find(({ route }) => route.id === id)?.route;

const savingIds = new Set<string>();

/** Whether the route is in the Library, or on its way there. */
export const isKept = (id: string): boolean =>
  savingIds.has(id) || useSavedRoutes.getState().summaries.some((summary) => summary.id === id);

async function saveRoute(route: Route): Promise<void> {
  savingIds.add(route.id);
  // By the time of a Retry, the route on offer may have got its street names.
  await savedRoutes.save(onOffer(route.id) ?? route).finally(() => savingIds.delete(route.id));
}

/** On failure the toast's Retry holds the route, and saves it under the same id. */
export const saveRouteOrTell = (route: Route): Promise<boolean> =>
  attempt(t('library.couldNotSave'), () => saveRoute(route));

/** Puts a route's new cues on offer, if it still is. The rider may have renamed it meanwhile. */
export function showCues(route: Route): void {
  const offered = onOffer(route.id);
  if (offered) updateOffered({ ...route, name: offered.name, updatedAt: offered.updatedAt });
}

/** Stores a route's new cues, if it is in the Library, under the name that it has there. */
export const storeCues = (route: Route): Promise<unknown> =>
  savedRoutes.revise(route.id, ({ name, updatedAt }) => ({ ...route, name, updatedAt }));

export const shareRoute = (route: Route): Promise<boolean> =>
  attempt(t('library.couldNotShare'), () => exportRoute(route));

let openingId: string | undefined;

const screenInFront = (): string | undefined =>
  rootNavigation.isReady() ? rootNavigation.getCurrentRoute()?.key : undefined;

/** A long tour takes seconds. It is not shown if the rider has meanwhile tapped another or left the screen. */
export const openSavedRoute = (id: string): Promise<boolean> =>
  attempt(t('library.couldNotOpen'), async () => {
    openingId = id;
    const screen = screenInFront();
    const route = await savedRoutes.open(id);
    // In slices, or the first component that needs a long tour's distances would measure it in one go.
    await runInSlices(measure(route));
    if (openingId === id && screenInFront() === screen) showRoute(route);
  });

export const shareSavedRoute = (id: string): Promise<boolean> =>
  attempt(t('library.couldNotShare'), () => savedRoutes.open(id).then(exportRoute));

export async function renameSavedRoute(id: string, name: string): Promise<void> {
  const change = { name, updatedAt: new Date().toISOString() };
  await savedRoutes.amend(id, change);
  const offered = onOffer(id);
  if (offered) updateOffered({ ...offered, ...change });
}
