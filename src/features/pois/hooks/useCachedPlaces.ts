import { useMemo } from 'react';

import type { Path } from '@core/model';
import { type Corridor, corridorAhead } from '@core/places';
import { useLoad } from '@shared/hooks';
import { runInSlices } from '@shared/utils';

import { usePlaceCacheRevision } from '../services/placeCache.repository';
import { listCachedPlaces, type PlaceListing } from '../services/placesAlong.service';
import { usePlaceChoice } from '../store/placeChoiceStore';

interface CachedPlacesState {
  corridor?: Corridor;
  listing?: PlaceListing;
}

/** What the cache holds of the chosen categories along a path, kept current as downloads arrive. */
export function useCachedPlaces(path: Path | null, fromM: number): CachedPlacesState {
  const categories = usePlaceChoice((choice) => choice.categories);
  const revision = usePlaceCacheRevision();
  const points = path?.points;
  const gaps = path?.gaps;

  const loadCorridor = useMemo(
    () =>
      points && gaps
        ? (signal: AbortSignal) => runInSlices(corridorAhead({ points, gaps }, fromM), { signal })
        : null,
    [points, gaps, fromM],
  );
  const corridor = useLoad(loadCorridor).value;

  const loadListing = useMemo(
    () => (corridor ? (signal: AbortSignal) => listCachedPlaces(corridor, categories, signal) : null),
    [corridor, categories],
  );
  return { corridor, listing: useLoad(loadListing, revision).value };
}
