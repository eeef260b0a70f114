import { providePorts } from '@shared/ports';
import { at, through } from '@test/support/plane';
import { answerFetchWith } from '@test/support/serviceFetch';
import { forecast } from '@tools/standIn/forecast';

import { localWeather } from './localWeather.service';
import { createOpenMeteo } from './openMeteoForecast.service';
import { forecastAlong } from './routeForecast.service';

const nowMs = Date.parse('2026-06-01T22:50:00Z');
const northward = {
  points: through(
    [
      [0, 0],
      [0, 36_000],
    ],
    500,
  ),
  gaps: [],
  profile: 'trekking',
};
const ask = (progressM = 0) => forecastAlong(northward, { progressM, nowMs });

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  providePorts({ weather: createOpenMeteo('http://127.0.0.1/v1/forecast') });
});

test('one request gives each point the hour in which the rider is there, past midnight too', async () => {
  const spy = answerFetchWith(forecast);
  const { stations, winds, reachesEnd } = await ask();
  expect(
    stations.map(({ etaISO, tempC, precipProbPct }) => [etaISO.slice(11, 15), tempC, precipProbPct]),
  ).toEqual([
    ['22:5', 16, 10],
    ['23:2', 16, 20],
    ['23:5', 17, 20],
    ['00:3', 18, 30],
    ['00:5', 18, 30],
  ]);
  expect(stations.every(({ relativeWind }) => relativeWind === 'head')).toBe(true);
  expect([winds.length, reachesEnd]).toEqual([1, true]);
  expect(spy).toHaveBeenCalledTimes(1);
  expect(spy.mock.lastCall[0]).not.toMatch(/\.\d{4}/);
});

test('a single point is answered as an object', async () => {
  answerFetchWith(forecast);
  expect((await ask(40_000)).stations).toMatchObject([{ tempC: 16 }]);
});

const hourlyOf = (temperature) => ({
  time: [Date.parse('2026-06-01T22:00:00Z') / 1000],
  temperature_2m: [temperature, temperature],
  precipitation_probability: [null, null],
  wind_speed_10m: [null, null],
  wind_direction_10m: [null, null],
});

test('a missing value is unknown, not zero', async () => {
  answerFetchWith(() => ({ body: JSON.stringify({ hourly: hourlyOf(0) }) }));
  const { stations } = await ask(40_000);
  expect(stations).toMatchObject([{ tempC: 0, precipProbPct: null, windSpeedKmh: null, relativeWind: null }]);
});

test.each([
  [{ status: 429, body: '{"error":true,"reason":"Limit exceeded"}' }, 'problem.busy'],
  [{ body: '[{"hourly":{"time":[17' }, 'problem.badReply'],
  [{ body: '[]' }, 'problem.badReply'],
  [{ body: JSON.stringify({ hourly: hourlyOf(null) }) }, 'problem.badReply'],
])('reply %# is a failure', async (reply, code) => {
  answerFetchWith(() => reply);
  await expect(ask(40_000)).rejects.toThrow(code);
});

test('the local version turns its fixed wind with the rider', async () => {
  const queries = [0, 90, 180].map((bearingDeg) => ({ ...at(0, 0), etaISO: '', bearingDeg }));
  expect((await localWeather.at(queries)).map(({ relativeWind }) => relativeWind)).toEqual([
    'head',
    'cross',
    'tail',
  ]);
});
