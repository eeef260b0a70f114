import { useState } from 'react';

import type { LatLon, Route } from '@core/model';
import { boundsOfRoute } from '@core/route';
import type { MapCamera } from '@features/map';

const STREET_ZOOM = 14;

interface HomeCamera {
  camera: MapCamera | null;
  centreOn: (center: LatLon) => void;
  release: () => void;
}

interface Aim {
  camera: MapCamera | null;
  points: Route['points'] | undefined;
  awaitsFix: boolean;
}

const centredOn = (center: LatLon): MapCamera => ({ kind: 'centre', center, zoom: STREET_ZOOM });

/** Shows each new route, else the first fix, and otherwise leaves the map where the rider put it. */
export function useHomeCamera(route: Route | undefined, fix: LatLon | null): HomeCamera {
  const [aim, setAim] = useState<Aim>({ camera: null, points: undefined, awaitsFix: true });
  const points = route?.points;
  const aimAt = (camera: MapCamera | null): void => setAim({ camera, points, awaitsFix: false });

  if (points !== aim.points)
    aimAt(points ? { kind: 'fit', bounds: boundsOfRoute({ points }) } : fix && centredOn(fix));
  else if (fix && aim.awaitsFix) aimAt(centredOn(fix));

  return { camera: aim.camera, centreOn: (center) => aimAt(centredOn(center)), release: () => aimAt(null) };
}
