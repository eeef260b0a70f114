import { bearingBetween, distanceBetween, pointOnSegment } from '@core/geometry';
import type { LatLon } from '@core/model';
import { entryOf, nearestAhead } from '@core/reroute';

import { gapNear, type Guide } from './guide';
import { hasJoined, type Place } from './place';
import type { WayBack } from './view.types';

const LOOK_BACK_M = 500;
const AT_GAP_M = 50;

/** The gap at whose edge the rider left the line. */
function gapAt(guide: Guide, place: Place): Guide['gaps'][number] | undefined {
  const gap = gapNear(guide, place.progressM);
  return gap && hasJoined(place) && gap.atM - place.progressM < AT_GAP_M ? gap : undefined;
}

function targetOf({ route, line }: Guide, place: Place, position: LatLon): LatLon {
  const { segment, alongM } = hasJoined(place)
    ? nearestAhead(route, position, place.progressM, LOOK_BACK_M)
    : entryOf(route, position);
  return pointOnSegment(line, segment, alongM);
}

export function wayBackOf(guide: Guide, place: Place, position: LatLon): WayBack {
  const gap = gapAt(guide, place);
  const { lat, lon } = gap ? guide.line.points[gap.index] : targetOf(guide, place, position);
  const point = { lat, lon };
  const cause = gap ? 'gap' : hasJoined(place) ? 'left' : 'away';
  return {
    cause,
    point,
    distanceM: distanceBetween(position, point),
    bearingDeg: bearingBetween(position, point),
  };
}
