import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { instructionsFromHints } from '@core/turns';
import { newStamp } from '@shared/utils';

import { at, through } from './plane';

/** A track through `[east, north]` corners or, given `stops`, a planned route. Tiles have nothing to add. */
export function routeThrough(corners, { stops = null, ...draft } = {}) {
  const points = through(corners, 50);
  const base = {
    ...newStamp(),
    name: 'Evening ride',
    profile: 'trekking',
    points,
    isRefined: true,
    ...draft,
  };
  if (!stops) return finish(assembleRoute({ ...base, source: 'gpx' }));
  const pointOf = (kind) => (corner) => ({ ...at(...corner), kind, label: `${kind} ${corner}` });
  const vias = [
    pointOf('start')(corners[0]),
    ...stops.map(pointOf('stop')),
    pointOf('destination')(corners.at(-1)),
  ];
  const instructions = instructionsFromHints(lineOf({ points, gaps: [] }), [], vias.slice(1, -1));
  return finish(assembleRoute({ ...base, source: 'planned', vias, instructions, cueSource: 'router' }));
}

/** Lets every promise that waits for no timer run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
