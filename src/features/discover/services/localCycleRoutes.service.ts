import sample from '@assets/local/cycleRoutes.json';
import { listRoutes } from '@core/discover';
import type { CycleRouteSource } from '@shared/ports';

/** Two short routes in Liechtenstein, wherever the search is. */
export const localCycleRoutes: CycleRouteSource = {
  list: async () => listRoutes(sample.elements),
  ways: async (id) =>
    (sample.elements.find((relation) => relation.id === id)?.members ?? []).map(
      ({ ref, role, geometry }) => ({
        id: ref,
        role,
        points: geometry,
      }),
    ),
};
