import { gainOf } from '@core/elevation';
import type { Job } from '@core/job';
import type { Ride } from '@core/model';

import type { RideRecord } from '../types';

const isoOf = (seconds: number): string => new Date(seconds * 1000).toISOString();

/** Its times are the track's, so the hours between a kill and the next launch are no part of it. */
export function* rideOf({ notes, track }: RideRecord): Job<Ride> {
  const { id, routeId, name, isSimulated, distanceM, movingTimeS, medalPlaces, startedAtS } = notes;
  // Copies, because measurements are cached by the identity of an array that has grown since.
  const [points, gaps] = [track.points.slice(), track.gaps.slice()];
  return {
    id,
    routeId,
    name,
    isSimulated,
    startedAt: isoOf(points[0]?.t ?? startedAtS),
    endedAt: isoOf(points.at(-1)?.t ?? startedAtS),
    distanceM,
    movingTimeS,
    gainM: points.length > 1 ? yield* gainOf({ points, gaps }) : 0,
    savedToHealth: false,
    medals: medalPlaces.map((place) => place.id),
    medalPlaces,
    track: points,
    gaps,
  };
}
