import { spawnSync } from 'node:child_process';

import fc from 'fast-check';

import { gainOf } from '@core/elevation';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';
import { sampleRide, sampleRoute, sampleStamp, sampleTrack } from '@test/support/sampleRecords';
import { describeWithShared, sharedPath } from '@test/support/sharedData';

import { gpxFileName, readGpxFixes, routeFromGpx, writeRideGpx, writeRouteGpx } from '.';

const bytesOf = (job) => Buffer.from(finish(job).join(''));
const importOf = (bytes) =>
  finish(routeFromGpx(bytes, sampleStamp(), { fallbackName: '', profile: 'trekking' })).route;

const WAYPOINTS = [
  { ...at(10, 10), name: 'Fish & <Chips>', desc: 'Line one\n"Line" two ]]> &amp;' },
  { ...at(500, 10), name: 'Café Zürich 🚲' },
  { ...at(900, 10), name: '007' },
];

test('20d: waypoints survive export and import', () => {
  expect(importOf(bytesOf(writeRouteGpx(sampleRoute({ waypoints: WAYPOINTS })))).waypoints).toEqual(
    WAYPOINTS,
  );
});

test('any tour reads back as the same route, with its stages and gaps', () => {
  const tricky = fc.constantFrom(
    '&',
    '<',
    '>',
    '"',
    "'",
    '&amp;',
    '&#65;',
    ']]>',
    '<!--',
    '<trk>',
    '007',
    'true',
    ' ',
  );
  const name = fc
    .string({ unit: fc.oneof(tricky, fc.string({ unit: 'grapheme', maxLength: 1 })), maxLength: 8 })
    .map((text) => text.normalize().replace(/\s+/g, ' ').trim());
  const height = fc.option(
    fc.integer({ min: -4000, max: 40_000 }).map((tenths) => tenths / 10),
    { nil: undefined },
  );
  const run = fc.record({
    count: fc.oneof(fc.integer({ min: 2, max: 5 }), fc.constantFrom(256, 257)),
    height,
  });
  const stage = fc.record({
    name,
    followsGap: fc.boolean(),
    runs: fc.array(run, { minLength: 1, maxLength: 3 }),
  });
  const tour = fc.tuple(
    name,
    fc.array(stage, { minLength: 1, maxLength: 3 }),
    fc.array(fc.tuple(name, name), { maxLength: 3 }),
  );

  const property = fc.property(tour, ([tourName, drafts, labels]) => {
    const points = [];
    const gaps = [];
    const stages = drafts.map(({ name, followsGap, runs }) => {
      const startIdx = points.length;
      runs.forEach(({ count, height }, order) => {
        if (points.length > 0 && (order > 0 || followsGap)) gaps.push(points.length);
        for (let step = 0; step < count; step++) {
          points.push(at(points.length * 40 + gaps.length * 1000, (step % 3) * 30, height));
        }
      });
      return { name, startIdx, endIdx: points.length - 1 };
    });
    const waypoints = labels.map(([name, desc], order) => ({ ...at(order, 7), name, ...(desc && { desc }) }));
    const route = sampleRoute({ name: tourName || 'Tour', points, gaps, stages, waypoints });
    expect(importOf(bytesOf(writeRouteGpx(route)))).toEqual(route);
  });
  fc.assert(property, { seed: 20, numRuns: 40 });
});

test('17c: a ride with a pause has two timed segments', () => {
  const track = sampleTrack(20);
  const bytes = bytesOf(writeRideGpx(sampleRide({ track, gaps: [10] })));
  const segments = String(bytes).split('<trkseg>').slice(1);
  expect(segments.map((segment) => segment.match(/<time>/g).length)).toEqual([10, 10]);
  expect(finish(readGpxFixes(bytes))).toEqual(track.map(({ ele, ...fix }) => ({ ...fix, altitudeM: ele })));
});

test('14b: a noisy ride over three hills has the same gain after export', () => {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -52, max: 52 })), { seed: 14, numRuns: 2401 });
  const hills = [0, 1, 2, 3, 4, 5, 6].map((corner) => [corner * 2000, 0, 500 + (corner % 2) * 100]);
  const track = through(hills, 5).map((point, t) => ({ ...point, ele: point.ele + noise[t] / 10, t }));
  const gainM = finish(gainOf({ points: track, gaps: [] }));
  expect(Math.abs(gainM - 300)).toBeLessThanOrEqual(30);
  expect(importOf(bytesOf(writeRideGpx(sampleRide({ track })))).gainM).toBeCloseTo(gainM);
});

test.each([
  ['Vaduz – Zürich 🚲', 'Vaduz – Zürich 🚲.gpx'],
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['A\\B: 50% [fast]? #1\n', 'A B 50 fast 1.gpx'],
  ['tour.GPX', 'tour.gpx'],
  ['NUL', 'NUL_.gpx'],
  [' ... ', 'route.gpx'],
  ['🚲'.repeat(200), `${'🚲'.repeat(60)}.gpx`],
])('the file name for %j', (name, fileName) => expect(gpxFileName(name)).toBe(fileName));

const hasXmllint = !spawnSync('xmllint', ['--version']).error;

describeWithShared('exports against the GPX 1.1 schema', () => {
  const awkward = sampleRoute({
    name: 'Bell \u0007 half \ud83d \uffff <&>',
    points: [{ lat: 1e-7, lon: 180, ele: 1e-9 }, { lat: 0, lon: -179.999 }, at(0, 0), at(100, 0)],
    gaps: [2],
    stages: [
      { name: '', startIdx: 0, endIdx: 1 },
      { name: '\0', startIdx: 2, endIdx: 3 },
    ],
    waypoints: [...WAYPOINTS, { ...at(0, 0), name: '' }],
  });
  (hasXmllint ? test : test.skip).each([
    ['a route', writeRouteGpx(sampleRoute())],
    ['a tour with awkward names and numbers', writeRouteGpx(awkward)],
    ['a ride', writeRideGpx(sampleRide({ gaps: [10] }))],
    ['a ride without a track', writeRideGpx(sampleRide({ track: [] }))],
  ])('%s is valid for xmllint', (_, job) => {
    const options = ['--noout', '--nonet', '--schema', sharedPath('gpx/gpx-1.1.xsd'), '-'];
    expect(String(spawnSync('xmllint', options, { input: bytesOf(job) }).stderr)).toBe('- validates\n');
  });
});
