// Usage: node tools/run.mjs tools/measure/following.ts
import type { Fix } from '@core/model';
import { replayRide } from '@tools/bike/replayRide';

import { driftingReceiver, seededRandom } from './noise';
import { recordedRoutes, rideAlong, type Score, scoreOf } from './world';

const RIDES = [
  { noiseM: 5, speedMps: 5, seconds: 1, isBare: false },
  { noiseM: 5, speedMps: 5, seconds: 1, isBare: true },
  { noiseM: 5, speedMps: 2.5, seconds: 1, isBare: true },
  { noiseM: 5, speedMps: 12, seconds: 1, isBare: false },
  { noiseM: 5, speedMps: 8, seconds: 5, isBare: true },
  { noiseM: 10, speedMps: 5, seconds: 1, isBare: false },
  { noiseM: 5, speedMps: 5, seconds: 10, isBare: true },
  { noiseM: 10, speedMps: 5, seconds: 1, isBare: true },
  { noiseM: 8, speedMps: 5, seconds: 1, isBare: false, driftS: 30 },
  { noiseM: 8, speedMps: 5, seconds: 1, isBare: true, driftS: 30 },
];

/** On a shorter route, the metres since the last track point would be all that the distance shows. */
const SHORT_M = 2000;

const bare = ({ t, lat, lon }: Fix): Fix => ({ t, lat, lon });

/** Rides every recorded route and loop with several kinds of receiver. "Bare" fixes have only time and place. */
async function main(): Promise<void> {
  const routes = [...recordedRoutes(), ...recordedRoutes('world/open-country')];
  const rows = [];
  for (const ride of RIDES) {
    const scores: Score[] = [];
    const riddenShares: number[] = [];
    for (const [seed, route] of routes.entries()) {
      const receive = driftingReceiver(ride.noiseM, ride.driftS ?? 0, seededRandom(seed));
      const truth = rideAlong(route, ride.speedMps, ride.seconds);
      const fixes = truth.map((fix) => receive(ride.isBare ? bare(fix) : fix));
      const lines = await replayRide(route, fixes, null);
      if (route.distanceM > SHORT_M) riddenShares.push(lines[lines.length - 1].distanceM / route.distanceM);
      scores.push(
        scoreOf(
          route,
          truth.map(({ atM }) => atM),
          lines,
        ),
      );
    }
    const sum = (name: 'fixes' | 'within30M' | 'turns' | 'cuedInTime' | 'alarms'): number =>
      scores.reduce((total, score) => total + score[name], 0);
    rows.push({
      ...ride,
      within30MPct: ((100 * sum('within30M')) / sum('fixes')).toFixed(2),
      worstM: Math.round(Math.max(...scores.map(({ worstM }) => worstM))),
      cuedInTime: `${sum('cuedInTime')}/${sum('turns')}`,
      alarms: sum('alarms'),
      riddenPct: [Math.min(...riddenShares), Math.max(...riddenShares)]
        .map((share) => (100 * share).toFixed(1))
        .join('-'),
      arrivedOnce: `${scores.filter(({ arrivalsLeftM }) => arrivalsLeftM.length === 1).length}/${routes.length}`,
      earliestArrivalM: Math.round(Math.max(...scores.flatMap(({ arrivalsLeftM }) => arrivalsLeftM))),
    });
  }
  console.table(rows);
}

void main();
