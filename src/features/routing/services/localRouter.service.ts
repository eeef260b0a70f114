import { bearingBetween, distanceBetween, moveBy } from '@core/geometry';
import { type LatLngEle, type LatLon, Problem } from '@core/model';
import { hintAt, type HintedLine } from '@core/planning';
import { t } from '@shared/i18n';
import type { Router } from '@shared/ports';
import { newStamp } from '@shared/utils';

import { distinctRoutes, routeAlong, runFor } from './plannedRoute.utils';

const BLOCK_M = 700;
const MAX_BLOCKS = 500;
const POINTS_PER_STREET = 8;
/** How far each alternative swings aside, as a share of its leg. */
const SWINGS = [0, 0.15, -0.2];

const withHeight = ({ lat, lon }: LatLon): LatLngEle => ({
  lat,
  lon,
  ele: 480 + 60 * Math.sin(lat * 110) + 25 * Math.sin(lon * 90),
});

/** The corners after `from`, on an imagined grid of streets that lies askew to the leg. */
function cornersOfLeg(from: LatLon, to: LatLon, swing: number): LatLon[] {
  const lengthM = distanceBetween(from, to);
  const bearingDeg = bearingBetween(from, to);
  const streets = 2 * Math.min(MAX_BLOCKS, Math.ceil(lengthM / BLOCK_M));
  return Array.from({ length: streets }, (_, street) => {
    const share = (street + 1) / streets;
    const asideM = lengthM * (swing * Math.sin(share * Math.PI) + (street % 2 ? 0 : 0.8 / streets));
    return share === 1 ? to : moveBy(moveBy(from, lengthM * share, bearingDeg), asideM, bearingDeg + 90);
  });
}

function lineThrough(vias: LatLon[], swing: number): HintedLine {
  const corners = vias.slice(1).flatMap((to, leg) => cornersOfLeg(vias[leg], to, swing));
  const points = [withHeight(vias[0])];
  for (const corner of corners) {
    const from = points[points.length - 1];
    const stepM = distanceBetween(from, corner) / POINTS_PER_STREET;
    for (let step = 1; step < POINTS_PER_STREET; step++) {
      points.push(withHeight(moveBy(from, stepM * step, bearingBetween(from, corner))));
    }
    points.push(withHeight(corner));
  }
  return { points, hints: corners.slice(1).map((_, turn) => hintAt(points, (turn + 1) * POINTS_PER_STREET)) };
}

/** Routes between any points without a network. Its streets and hills are made up, as its names say. */
export const localRouter: Router = {
  route: (points, profile, alternatives, options = {}) =>
    distinctRoutes(Math.min(alternatives, SWINGS.length), options, async (index) => {
      if (points.length < 2) throw new Problem('routing.tooFewPoints');
      options.onRequest?.();
      const request = { points, profile, stamp: newStamp(), isLoop: options.isLoop };
      const route = await runFor(options, routeAlong(lineThrough(points, SWINGS[index]), request));
      return { ...route, name: t('routing.localName', { name: route.name }) };
    }),
};
