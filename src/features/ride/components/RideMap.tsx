import { memo, type ReactElement, useMemo } from 'react';

import { bearingAt, lineOf, pointAt } from '@core/geometry';
import { type MapCamera, MapCanvas } from '@features/map';
import { usePlacePins } from '@features/pois';

import { useSeen } from '../hooks/useSeen';
import { useWayBackLine } from '../hooks/useWayBackLine';
import { stepMsAt } from '../services/simulation.service';
import { useRide } from '../store/rideStore';

interface RideMapProps {
  isFollowing: boolean;
  /** How much the cue card and the dashboard cover. */
  top: number;
  bottom: number;
  onUserMove: () => void;
}

/** Track-up. Each move lasts until the next fix is due, so the map glides. */
export const RideMap = memo(function RideMap({
  isFollowing,
  top,
  bottom,
  onUserMove,
}: RideMapProps): ReactElement {
  const { route, progressM, rider, wayBack } = useSeen((view) => view);
  const glideMs = stepMsAt(useRide((ride) => ride.simulationRate) ?? 1);
  const line = lineOf(route);
  const { lat, lon } = rider ?? pointAt(line, progressM);
  // Without a course, the arrow to the route is given from north, and the map must agree with it.
  const bearingDeg = rider?.courseDeg ?? (wayBack ? 0 : bearingAt(line, progressM));
  const camera = useMemo(
    (): MapCamera | null =>
      isFollowing ? { kind: 'follow', center: { lat, lon }, bearingDeg, glideMs } : null,
    [isFollowing, lat, lon, bearingDeg, glideMs],
  );
  return (
    <MapCanvas
      route={route}
      isRiding
      progressM={progressM}
      rider={rider}
      camera={camera}
      lines={useWayBackLine(rider, wayBack?.point)}
      places={usePlacePins(route)}
      padding={{ top, bottom }}
      onUserMove={onUserMove}
    />
  );
});
