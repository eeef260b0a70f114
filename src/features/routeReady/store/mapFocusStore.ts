import { create } from 'zustand';

import type { LatLon } from '@core/model';

interface MapFocus {
  marker: LatLon | null;
  /** Null shows the whole route. */
  centre: LatLon | null;
}

/** In a store, so that dragging along the profile renders the map and nothing else. */
export const useMapFocus = create<MapFocus>(() => ({ marker: null, centre: null }));

export const markOnMap = (marker: LatLon | null): void => useMapFocus.setState({ marker });

export const showOnMap = (place: LatLon | null): void =>
  useMapFocus.setState({ marker: place, centre: place });
