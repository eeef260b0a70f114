import { useEffect, useMemo, useState } from 'react';

import type { Route } from '@core/model';
import type { Corridor, PlaceOnRoute } from '@core/places';
import { type Loading, useLoad } from '@shared/hooks';
import { useIsOnline } from '@shared/network';

import { useCachedPlaces } from './useCachedPlaces';
import { downloadPlaces, type PlaceListing } from '../services/placesAlong.service';
import { usePlaceChoice } from '../store/placeChoiceStore';

/** Slow enough that a row does not move away under the rider's thumb. */
const PROGRESS_EVERY_MS = 5000;

export interface PlacesAhead {
  progressM: number;
  places: PlaceOnRoute[];
  /** Both are missing until the cache has been read. */
  corridor?: Corridor;
  coverage?: PlaceListing['coverage'];
  download: Loading<void>;
}

/** Lists cached places at once and, when online, downloads what is missing. */
export function usePlacesAhead(route: Route, getProgressM: () => number): PlacesAhead {
  const categories = usePlaceChoice((choice) => choice.categories);
  const isOnline = useIsOnline();
  const [fromM] = useState(getProgressM);
  const [progressM, setProgressM] = useState(fromM);
  const [readProgressM] = useState(() => getProgressM);
  const { corridor, listing } = useCachedPlaces(route, fromM);

  useEffect(() => {
    const timer = setInterval(() => setProgressM(readProgressM()), PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [readProgressM]);

  useEffect(() => {
    usePlaceChoice.setState({ askedAt: { points: route.points, progressM: fromM } });
  }, [route.points, fromM]);

  const fetchMissing = useMemo(
    () =>
      corridor && isOnline ? (signal: AbortSignal) => downloadPlaces(corridor, categories, signal) : null,
    [corridor, categories, isOnline],
  );
  const places = useMemo(
    () => listing?.places.filter(({ alongM }) => alongM >= progressM) ?? [],
    [listing, progressM],
  );
  return { progressM, places, corridor, coverage: listing?.coverage, download: useLoad(fetchMissing) };
}
