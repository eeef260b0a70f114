import { useMemo, useState } from 'react';

import { bearingAt, lineOf, pointAt } from '@core/geometry';
import type { MapCamera } from '@features/map';

import type { RideView } from '../services/rideRunner.types';
import { stepMsAt } from '../services/simulation.service';
import { useRide } from '../store/rideStore';

const ZOOM = 16;

interface FollowCamera {
  /** Null once the rider has panned. */
  camera: MapCamera | null;
  letGo: () => void;
  recentre: () => void;
}

/** Track-up. Each move lasts until the next fix is due, so the map glides. */
export function useFollowCamera({ rider, route, progressM }: RideView): FollowCamera {
  const summons = useRide((ride) => ride.summons);
  const glideMs = stepMsAt(useRide((ride) => ride.simulationRate) ?? 1);
  // Follow, from the system, is a new summons and so recentres.
  const [pannedAt, setPannedAt] = useState<number | null>(null);
  const isPanned = pannedAt === summons;
  const line = lineOf(route);
  const { lat, lon } = rider ?? pointAt(line, progressM);
  const bearingDeg = rider?.courseDeg ?? bearingAt(line, progressM);
  const camera = useMemo(
    (): MapCamera | null =>
      isPanned ? null : { kind: 'follow', center: { lat, lon }, bearingDeg, zoom: ZOOM, glideMs },
    [isPanned, lat, lon, bearingDeg, glideMs],
  );
  return { camera, letGo: () => setPannedAt(summons), recentre: () => setPannedAt(null) };
}
