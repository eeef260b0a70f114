import type { Route, RouteSummary } from '@core/model';
import { createRecords, routeFormat } from '@shared/storage';

/** Filed under a key of ours, because one route can be kept in several versions. */
type KeptRoute = Route & { ownId?: string };

const records = createRecords<KeptRoute, RouteSummary>('ridden', routeFormat);

/** The routes of rides in progress and the route last ridden. None of them is in the Library. */
export const keptRoutes = {
  async keep(key: string, route: Route): Promise<void> {
    await records.save({ ...route, id: key, ownId: route.id });
  },
  async open(key: string): Promise<Route> {
    const { ownId, ...route } = await records.open(key);
    return { ...route, id: ownId ?? key };
  },
  remove: records.remove,
  async keys(): Promise<string[]> {
    const { summaries, unreadableIds } = await records.list();
    return [...summaries.map(({ id }) => id), ...unreadableIds];
  },
};
