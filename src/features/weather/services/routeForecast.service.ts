import { lineOf } from '@core/geometry';
import { Problem, type Route } from '@core/model';
import {
  type Departure,
  stationsAhead,
  type StationWeather,
  type WindStretch,
  windStretches,
} from '@core/weather';
import { port } from '@shared/ports';
import { runInSlices } from '@shared/utils';

export interface RouteForecast {
  stations: StationWeather[];
  winds: WindStretch[];
  /** False where the route goes on beyond the last station. */
  reachesEnd: boolean;
}

export async function forecastAlong(
  route: Pick<Route, 'points' | 'gaps' | 'profile'>,
  departure: Departure,
  signal?: AbortSignal,
): Promise<RouteForecast> {
  const asked = await runInSlices(stationsAhead(route, departure), { signal });
  const answers = await port('weather').at(asked, signal);
  if (answers.every(({ tempC }) => tempC === null)) throw new Problem('problem.badReply');
  const stations = asked.map((station, index) => ({ ...station, ...answers[index] }));
  const line = lineOf(route);
  return {
    stations,
    winds: windStretches(line, stations),
    reachesEnd: stations.at(-1)?.alongM === line.lengthM,
  };
}
