import { type ReactElement, useMemo } from 'react';

import { type MapCamera, MapCanvas, type MapLine, type MapPadding } from '@features/map';
import { usePlacePins } from '@features/pois';

import type { RideView } from '../services/rideRunner.types';

interface RideMapProps {
  view: RideView;
  camera: MapCamera | null;
  padding: MapPadding;
  onUserMove: () => void;
}

export function RideMap({ view, ...canvas }: RideMapProps): ReactElement {
  const { route, progressM, rider, wayBack } = view;
  const lines = useMemo(
    (): MapLine[] =>
      rider && wayBack
        ? [{ id: 'wayBack', path: { points: [rider, wayBack.point], gaps: [] }, color: 'pinEnd' }]
        : [],
    [rider, wayBack],
  );
  return (
    <MapCanvas
      route={route}
      isRiding
      progressM={progressM}
      rider={rider}
      lines={lines}
      places={usePlacePins(route)}
      {...canvas}
    />
  );
}
