import { bearingBetween, distanceBetween, pointOnSegment } from '@core/geometry';
import type { LatLon } from '@core/model';
import { entryOf, nearestAhead } from '@core/reroute';

import { gapNear, type Guide } from './guide';
import { hasJoined, type Place } from './place';
import type { WayBack } from './view.types';

const LOOK_BACK_M = 500;
const AT_GAP_M = 50;

/** The gap at whose edge the rider left the line. */
export function gapAt(guide: Guide, { progressM }: Place): Guide['gaps'][number] | undefined {
  const gap = gapNear(guide, progressM);
  return gap && gap.atM - progressM < AT_GAP_M ? gap : undefined;
}

function targetOf(guide: Guide, place: Place, position: LatLon): LatLon {
  const { route, line } = guide;
  const gap = hasJoined(place) && gapAt(guide, place);
  if (gap) return line.points[gap.index];
  const { segment, alongM } = hasJoined(place)
    ? nearestAhead(route, position, place.progressM, LOOK_BACK_M)
    : entryOf(route, position);
  return pointOnSegment(line, segment, alongM);
}

export function wayBackOf(guide: Guide, place: Place, position: LatLon): WayBack {
  const { lat, lon } = targetOf(guide, place, position);
  const point = { lat, lon };
  return { point, distanceM: distanceBetween(position, point), bearingDeg: bearingBetween(position, point) };
}
