import { useMemo } from 'react';

import type { RouteSummary } from '@core/model';
import { type SavedState, useSavedRoutes } from '@shared/storage';

import { useDeletion } from '../store/deletionStore';

interface Shelf {
  saved: SavedState<RouteSummary>;
  /** Without those that wait for their deletion. */
  routes: RouteSummary[];
}

export function useShelf(): Shelf {
  const saved = useSavedRoutes();
  const hiddenIds = useDeletion((state) => state.hiddenIds);
  const routes = useMemo(
    () => saved.summaries.filter(({ id }) => !hiddenIds.includes(id)),
    [saved.summaries, hiddenIds],
  );
  return { saved, routes };
}
