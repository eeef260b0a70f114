import { useMemo } from 'react';

import type { Route } from '@core/model';
import type { MapPin } from '@features/map';

import { useCachedPlaces } from './useCachedPlaces';
import { CATEGORY_LOOKS, placeText } from '../config/categoryLooks';
import { usePlaceChoice } from '../store/placeChoiceStore';

/** The chosen places along a route, once the rider has asked for places. Never uses the network. */
export function usePlacePins(route: Route | null | undefined): MapPin[] {
  const askedAt = usePlaceChoice((choice) => choice.askedAt);
  const fromM = askedAt && askedAt.points === route?.points ? askedAt.progressM : 0;
  const { listing } = useCachedPlaces(askedAt && route ? route : null, fromM);
  return useMemo(() => {
    const pois = new Set(listing?.places.map(({ poi }) => poi));
    return [...pois].map((poi) => ({
      id: poi.id,
      lat: poi.lat,
      lon: poi.lon,
      label: placeText(poi),
      ...CATEGORY_LOOKS[poi.category],
    }));
  }, [listing]);
}
