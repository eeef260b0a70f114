import { create } from 'zustand';

import { POI_CATEGORIES, type PoiCategory, type Route } from '@core/model';

interface PlaceChoice {
  /** In the order of `POI_CATEGORIES`. */
  categories: readonly PoiCategory[];
  /** On which line and where the rider last asked for places. Until then the map shows none. */
  askedAt: { points: Route['points']; progressM: number } | null;
}

export const usePlaceChoice = create<PlaceChoice>(() => ({ categories: ['water'], askedAt: null }));

export const toggleCategory = (toggled: PoiCategory): void =>
  usePlaceChoice.setState(({ categories }) => ({
    categories: POI_CATEGORIES.filter((one) => categories.includes(one) !== (one === toggled)),
  }));
