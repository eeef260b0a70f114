import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { at, through } from '@test/support/plane';

import { replay } from './replay';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const fixes = through(
  [
    [0, 0],
    [600, 0],
    [600, 200],
  ],
  5,
).map((point, t) => ({ t, ...point }));
const trackPoint = ({ t, lat, lon }) =>
  `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(1e12 + t * 1000).toISOString()}</time></trkpt>`;
const gpx = file('ride.gpx', `<gpx><trk><trkseg>${fixes.map(trackPoint).join('')}</trkseg></trk></gpx>`);

test.each([
  ['a GPX', gpx],
  ['JSON', file('fixes.json', JSON.stringify(fixes.map((fix) => ({ ...fix, speedMps: null }))))],
])('replays fixes from %s', async (_, path) => {
  const lines = await replay([gpx, path]);
  const cue = { type: 'cue', text: expect.stringMatching(/turn left$/), turnsAtM: [expect.closeTo(600, -1)] };
  expect(lines.flatMap(({ events }) => events)).toEqual([cue, cue, cue, { type: 'arrive' }]);
  expect(lines).toHaveLength(fixes.length);
  expect(lines[100]).toMatchObject({ state: 'navigating', progressM: 500, leftM: expect.closeTo(300, 0) });
});

test('an ignored fix has its line too', async () => {
  const odd = [
    fixes[0],
    fixes[10],
    fixes[10],
    fixes[5],
    { t: 11, lat: null, lon: null },
    { t: 12, ...at(0, 9000) },
  ];
  const lines = await replay([gpx, file('odd.json', JSON.stringify(odd))]);
  expect(lines.map(({ t, progressM }) => [t, progressM])).toEqual(
    [0, 10, 10, 5, 11, 12].map((t) => [t, t && 50]),
  );
});

test('fixes of another shape are refused with the place of the fault', async () => {
  await expect(replay([gpx, file('bad.json', '[{"t": 0, "lat": "47"}]')])).rejects.toThrow(/At 0\.lat/);
});
