import { readFileSync } from 'node:fs';

import { lineOf } from '@core/geometry';
import { rideOn, startVirtualRider } from '@core/guidance';
import type { Fix, Route } from '@core/model';
import { asRoutePoints } from '@core/planning';
import { isTurn } from '@core/turns';
import { routeFromReply } from '@features/routing/services/brouter.parser';
import { newStamp } from '@shared/utils';
import type { ReplayLine } from '@tools/bike/replayRide';
import { sharedPath } from '@tools/sharedPath';

interface Recording {
  id: string;
  kind: string;
  query: string;
  file: string;
}

/** The routes and loops that a region's router was recorded giving, each named by its recording. */
export function recordedRoutes(folder = 'world/brouter'): Route[] {
  const recordings: Recording[] = JSON.parse(readFileSync(sharedPath(`${folder}/index.json`), 'utf8'));
  return recordings
    .filter(({ kind }) => kind === 'route' || kind === 'loop')
    .map(({ id, kind, query, file }) => {
      const asked = new URLSearchParams(query);
      const profile = asked.get('profile') ?? 'trekking';
      const places = (asked.get('lonlats') ?? '').split('|').map((pair) => {
        const [lon, lat] = pair.split(',').map(Number);
        return { lat, lon, label: '' };
      });
      const points = kind === 'route' ? asRoutePoints(places) : undefined;
      const route = routeFromReply(readFileSync(sharedPath(`${folder}/${file}`), 'utf8'), {
        points,
        profile,
        stamp: newStamp(),
      });
      return { ...route, name: id, source: kind === 'loop' ? 'roundtrip' : 'planned' };
    });
}

/** A faultless ride from end to end, with the true progress at each fix. */
export function rideAlong(route: Route, speedMps = 5, seconds = 1): (Fix & { atM: number })[] {
  const line = lineOf(route);
  let step = rideOn(startVirtualRider(-seconds, -speedMps * seconds), line, speedMps, seconds);
  const fixes = [{ ...step.fix, atM: 0 }];
  while (step.rider.atM < line.lengthM) {
    step = rideOn(step.rider, line, speedMps, seconds);
    fixes.push({ ...step.fix, atM: step.rider.atM });
  }
  return fixes;
}

export interface Score {
  fixes: number;
  within30M: number;
  worstM: number;
  turns: number;
  cuedInTime: number;
  alarms: number;
  /** How much was truly left at each arrival. */
  arrivalsLeftM: number[];
}

export function scoreOf(route: Route, trueM: number[], lines: ReplayLine[]): Score {
  const errorsM = lines.map(({ progressM }, order) => Math.abs(progressM - trueM[order]));
  const events = lines.flatMap((line, order) =>
    line.events.map((event) => ({ ...event, atM: trueM[order] })),
  );
  const cued = new Set(
    events.flatMap((event) =>
      event.type === 'cue' ? event.turnsAtM.filter((turnM) => turnM > event.atM) : [],
    ),
  );
  const turns = route.instructions.filter(isTurn);
  return {
    fixes: lines.length,
    within30M: errorsM.filter((errorM) => errorM <= 30).length,
    worstM: errorsM.reduce((a, b) => Math.max(a, b)),
    turns: turns.length,
    cuedInTime: turns.filter(({ distanceFromStartM }) => cued.has(distanceFromStartM)).length,
    alarms: events.filter(({ type }) => type === 'offRoute' || type === 'wrongWay').length,
    arrivalsLeftM: events.filter(({ type }) => type === 'arrive').map(({ atM }) => route.distanceM - atM),
  };
}
