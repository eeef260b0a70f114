import { bearingAt, bearingBetween, distanceBetween, type Line, moveBy, pointAt } from '@core/geometry';
import type { Fix, LatLon } from '@core/model';

const DETOUR = { awayM: 110, returnAheadM: 160 } as const;

/** Rides a line, one fix at a time. To put it on another line, give it the progress there as `atM`. */
export interface VirtualRider {
  t: number;
  atM: number;
  /** While it is off the line: where it is, and the corners that it has yet to reach. */
  detour: { position: LatLon; corners: LatLon[] } | null;
}

export const startVirtualRider = (t: number, atM = 0): VirtualRider => ({ t, atM, detour: null });

/** Turns off at a right angle, rides beside the line and comes back to it further on. */
export function leaveLine(rider: VirtualRider, line: Line): VirtualRider {
  if (rider.detour) return rider;
  const position = pointAt(line, rider.atM);
  const backAtM = Math.min(line.lengthM, rider.atM + DETOUR.returnAheadM);
  const back = pointAt(line, backAtM);
  const awayDeg = bearingBetween(position, back) + 90;
  const corners = [moveBy(position, DETOUR.awayM, awayDeg), moveBy(back, DETOUR.awayM, awayDeg), back];
  return { ...rider, atM: backAtM, detour: { position, corners } };
}

/** The next fix. At the end of the line the rider stands still. */
export function rideOn(
  rider: VirtualRider,
  line: Line,
  speedMps: number,
  seconds = 1,
): { rider: VirtualRider; fix: Fix } {
  const t = rider.t + seconds;
  const stepM = speedMps * seconds;
  if (rider.detour) {
    const { position: from, corners } = rider.detour;
    const courseDeg = bearingBetween(from, corners[0]);
    const isAtCorner = distanceBetween(from, corners[0]) <= stepM;
    const position = isAtCorner ? corners[0] : moveBy(from, stepM, courseDeg);
    const cornersLeft = isAtCorner ? corners.slice(1) : corners;
    return {
      rider: { ...rider, t, detour: cornersLeft.length > 0 ? { position, corners: cornersLeft } : null },
      fix: { t, lat: position.lat, lon: position.lon, speedMps, courseDeg, accuracyM: 5 },
    };
  }
  const atM = Math.min(line.lengthM, rider.atM + stepM);
  const { lat, lon, ele } = pointAt(line, atM);
  const motion = { speedMps: Math.max(0, atM - rider.atM) / seconds, courseDeg: bearingAt(line, atM) };
  return { rider: { t, atM, detour: null }, fix: { t, lat, lon, altitudeM: ele, accuracyM: 5, ...motion } };
}
