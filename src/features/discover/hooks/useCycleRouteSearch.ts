import { useMemo, useState } from 'react';

import { areaAround, type CycleRouteListing, NEARBY_M, searchableArea } from '@core/discover';
import type { Bounds, LatLon } from '@core/model';
import { currentFix } from '@features/location';
import type { MapView } from '@features/map';
import { type Loading, useLoad } from '@shared/hooks';
import { useIsOnline } from '@shared/network';
import { port } from '@shared/ports';

/** Rounded to about a kilometre, so that the service does not learn the rider's front door. */
const nearby = ({ lat, lon }: LatLon): Bounds =>
  areaAround({ lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) }, NEARBY_M);

const locateRider = async (): Promise<Bounds> => nearby(await currentFix());

export interface CycleRouteSearch {
  /** Missing until the rider has been located or has chosen one. */
  area?: Bounds;
  /** The area is what the map shows already. */
  isOwnView: boolean;
  /** The chosen view was larger than may be searched. */
  isAreaCut: boolean;
  locating: Loading<Bounds>;
  results: Loading<CycleRouteListing[]>;
  searchNearRider: () => void;
  searchView: (view: MapView) => void;
}

/** Begins around the given point, or else around the rider. */
export function useCycleRouteSearch(around?: LatLon): CycleRouteSearch {
  const isOnline = useIsOnline();
  const [chosen, setChosen] = useState(around && { area: nearby(around), isView: false, isCut: false });
  const locating = useLoad(chosen ? null : locateRider);
  const area = chosen?.area ?? (locating.status === 'ready' ? locating.value : undefined);

  const list = useMemo(
    () => (area && isOnline ? (signal: AbortSignal) => port('cycleRoutes').list(area, signal) : null),
    [area, isOnline],
  );
  return {
    area,
    isOwnView: chosen?.isView ?? false,
    isAreaCut: chosen?.isCut ?? false,
    locating,
    results: useLoad(list),
    searchNearRider() {
      setChosen(undefined);
      locating.reload();
    },
    searchView({ center, bounds }) {
      const searchable = searchableArea(center, bounds);
      setChosen({
        area: searchable,
        isView: true,
        isCut: searchable.some((edge, side) => edge !== bounds[side]),
      });
    },
  };
}
