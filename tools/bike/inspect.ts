import { parseArgs } from 'node:util';

import { packBoxesOf } from '@core/offline';

import type { Command } from './command.types';
import { loadRouteFile } from './loadRoute';

export const inspect: Command = async (words) => {
  const { values, positionals } = parseArgs({
    args: words,
    options: { tiles: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s bike -- inspect ROUTE [--tiles DIR]');
  const { route, validPoints, droppedPoints, isCutOff } = await loadRouteFile(positionals[0], values.tiles);
  const { name, distanceM, gainM, durationS, hasElevation, isCoarse, isRefined } = route;
  const stages = route.stages.length > 0 ? route.stages : [route];
  return [
    {
      name,
      points: validPoints,
      droppedPoints,
      isCutOff,
      distanceM,
      gainM,
      durationS,
      hasElevation,
      isCoarse,
      isRefined,
      stages: stages.map((stage) => ({ name: stage.name, distanceM: stage.distanceM, gainM: stage.gainM })),
      waypoints: route.waypoints,
      instructions: route.instructions.map(({ index, ...instruction }) => {
        const { lat, lon } = route.points[index];
        return { ...instruction, lat, lon };
      }),
      climbs: route.climbs.map(({ startIdx, endIdx, ...climb }) => climb),
      packBoxes: packBoxesOf(route),
    },
  ];
};
