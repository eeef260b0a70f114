import { create } from 'zustand';

import { type Address, type Route, type RoutePoint } from '@core/model';
import { reverseRoute, takeStages } from '@core/route';
import { recalculateReversed } from '@features/planner';
import { routeVia } from '@features/ride';
import { offerRoute, selectOfferedRoute, stopSearching, useOffer } from '@features/routing';
import { t } from '@shared/i18n';
import { port } from '@shared/ports';
import { attempt } from '@shared/savedList';
import { newStamp, runInSlices } from '@shared/utils';

interface RouteEdit {
  isBusy: boolean;
  /** The tour from which the route on offer was cut, so that the rider can choose other stages. */
  cut: { tour: Route; count: number; partId: string } | null;
}

export const useRouteEdit = create<RouteEdit>(() => ({ isBusy: false, cut: null }));

const offeredId = (): string | undefined => selectOfferedRoute(useOffer.getState())?.id;

/** Offers what `derive` makes of the route. A new route has a new id, so a saved one is never altered. */
async function replaceOffered(derive: () => Promise<Route>): Promise<void> {
  const sourceId = offeredId();
  await attempt(t('routing.unavailable'), async () => {
    // A Retry may come after the rider has gone on to another route.
    if (useRouteEdit.getState().isBusy || offeredId() !== sourceId) return;
    stopSearching();
    useRouteEdit.setState({ isBusy: true });
    try {
      const derived = await derive();
      if (offeredId() === sourceId) offerRoute(derived);
    } finally {
      useRouteEdit.setState({ isBusy: false });
    }
  });
}

export const chooseStages = (tour: Route, first: number, last: number): Promise<void> =>
  replaceOffered(async () => {
    const isWhole = first === 0 && last === tour.stages.length - 1;
    const part = isWhole ? tour : await runInSlices(takeStages(tour, first, last, newStamp()));
    useRouteEdit.setState({ cut: { tour, count: last - first + 1, partId: part.id } });
    return part;
  });

/** A planned route is asked for again, because one-way streets differ in the other direction. */
export const reverseOffered = (route: Route): Promise<void> =>
  replaceOffered(() =>
    route.source === 'planned' || route.source === 'roundtrip'
      ? recalculateReversed(route)
      : runInSlices(reverseRoute(route, newStamp())),
  );

export const addViaToOffered = (route: Route, place: Address, alongM: number): Promise<void> =>
  replaceOffered(() => {
    const plan = async (points: RoutePoint[]): Promise<Route> =>
      (await port('router').route(points, route.profile, 1))[0];
    return routeVia(route, place, alongM, plan, newStamp(), runInSlices);
  });
