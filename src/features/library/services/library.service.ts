import { writeRouteGpx } from '@core/gpx';
import type { Route } from '@core/model';
import { offerRoute } from '@features/routing';
import { rootNavigation } from '@shared/config';
import { shareGpx } from '@shared/files';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';
import { savedRoutes } from '@shared/storage';

export function showRoute(route: Route): void {
  offerRoute(route);
  rootNavigation.navigate('RouteReady');
}

const exportRoute = (route: Route): Promise<void> => shareGpx(route.name, writeRouteGpx(route));

/** On failure the toast's Retry holds the route, and saves it under the same id. */
export const saveRouteOrTell = (route: Route): Promise<boolean> =>
  attempt(t('library.couldNotSave'), () => savedRoutes.save(route));

export const shareRoute = (route: Route): Promise<boolean> =>
  attempt(t('library.couldNotShare'), () => exportRoute(route));

export const openSavedRoute = (id: string): Promise<boolean> =>
  attempt(t('library.couldNotOpen'), () => savedRoutes.open(id).then(showRoute));

export const shareSavedRoute = (id: string): Promise<boolean> =>
  attempt(t('library.couldNotShare'), () => savedRoutes.open(id).then(exportRoute));

export const renameSavedRoute = (id: string, name: string): Promise<unknown> =>
  savedRoutes.amend(id, { name, updatedAt: new Date().toISOString() });
