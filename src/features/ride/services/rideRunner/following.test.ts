import { at } from '@test/support/plane';
import {
  alarms,
  expectNear,
  HAIRPINS,
  LINE,
  planned,
  scenario,
  SEEDS,
  SPUR,
  SQUARE,
  track,
  worstErrorM,
} from '@test/support/scenario';

describe.each([
  ['with speed and course', false],
  ['with bare positions', true],
])('%s', (_, isBare) => {
  const seeds = isBare ? SEEDS.slice(0, 5) : SEEDS;
  const start = (route, options) => scenario(route, { isBare, ...options });

  test('1a: a loop begun nearer its end starts at its start', async () => {
    const ride = start(track(SQUARE));
    ride.position = [-2, 10];
    await ride.stand(20);
    expect(ride.view.leftM).toBeGreaterThan(7970);
    await ride.go(SQUARE);
    expect(ride.of('arrive').map(({ riddenM }) => riddenM >= 7962)).toEqual([true]);
    expect(alarms(ride)).toEqual([]);
  });

  test('1b: passing the destination early is no arrival', async () => {
    const corners = '0,0 1000,0 1000,500 500,500 500,20';
    const ride = start(track(corners));
    await ride.go(corners);
    expect(ride.of('arrive').map(({ riddenM }) => riddenM >= 2450)).toEqual([true]);
  });

  test('1c: the first of two laps finishes nothing', async () => {
    const lap = '2000,0 2000,2000 0,2000 0,0';
    const ride = start(track(`0,0 ${lap} ${lap}`));
    await ride.go(`0,0 ${lap}`);
    expectNear(ride.view.leftM, 8000, 25);
    expect(ride.view).toMatchObject({ hasArrived: false, state: 'navigating' });
  });

  test('2a: out and back with noise', async () => {
    const route = track(SPUR);
    for (const seed of seeds) {
      const ride = start(route, { seed, noiseM: 5 });
      await ride.go(SPUR);
      expect(worstErrorM(ride.log.filter(({ riddenM }) => Math.abs(riddenM - 3000) > 50))).toBeLessThan(25);
      expect(worstErrorM(ride.log)).toBeLessThan(100);
      expect(alarms(ride)).toEqual([]);
      expect(ride.of('cue').map(({ text }) => text.endsWith('turn round'))).toEqual([true, true, true]);
      expect(ride.of('arrive')).toHaveLength(1);
    }
  });

  test('2b: turning early takes the way home, but going back 30 m does not', async () => {
    const ride = start(track(SPUR));
    await ride.go('0,0 1000,0 970,0 1200,0');
    expectNear(ride.view.progressM, 1200, 25);
    await ride.go('to 2000,0 1850,0');
    expectNear(ride.view.leftM, 1850, 25);
    await ride.go('to 2000,0');
    expectNear(ride.view.progressM, 2000, 25);
    expect([...alarms(ride), ...ride.requests]).toEqual([]);
  });

  test('turning back just after setting out on a long loop is not its end', async () => {
    const loop = '0,0 600,0 600,4000 4000,4000 4000,0 0,0';
    const ride = start(track(loop), { isOnline: false });
    await ride.go('0,0 400,0 0,0 600,0 600,100');
    expect(ride.of('arrive')).toEqual([]);
    expectNear(ride.view.progressM, 700, 10);
  });

  test('2c: standing on the crossing of a figure of eight', async () => {
    const route = track('0,0 1000,1000 1000,0 0,1000 0,0');
    for (const seed of seeds) {
      const ride = start(route, { seed, noiseM: 5 });
      await ride.go('0,0 500,500');
      await ride.stand(60);
      await ride.go('to 1000,1000 1000,0 500,500');
      await ride.stand(60);
      await ride.go('to 0,1000 0,0');
      expect(worstErrorM(ride.log)).toBeLessThan(25);
      const cuedAtM = new Set(
        ride.of('cue').flatMap(({ turnsAtM }) => turnsAtM.map((atM) => Math.round(atM / 100))),
      );
      expect([...cuedAtM]).toEqual([14, 24, 38]);
    }
  });

  test('2d, 11c: a drift towards the next hairpin leg', async () => {
    const ride = start(planned(HAIRPINS));
    const change = (east, north) => (north === 20 && Math.abs(east - 100) < 19 ? at(east, 34) : {});
    await ride.go(HAIRPINS, { speedMps: 2.5, change });
    expect(worstErrorM(ride.log)).toBeLessThan(30);
    expect(ride.events.map(({ type }) => type)).toEqual(['arrive']);
  });

  test('10 m of noise in hairpins neither skips a leg nor repeats a cue', async () => {
    const legs = '0,0 300,0 300,25 0,25 0,50 300,50 300,75 0,75';
    const route = planned(
      legs,
      [300, 625, 950].map((atM) => [atM, 'left']),
    );
    for (const seed of SEEDS.slice(0, 10)) {
      const ride = start(route, { seed, noiseM: 10 });
      await ride.go(legs);
      expect(worstErrorM(ride.log)).toBeLessThan(60);
      expect([alarms(ride), ride.of('cue').length <= 7]).toEqual([[], true]);
    }
  });

  test('2e: riding against the way home is a warning, and turning back finds the missed turn', async () => {
    const ride = start(track('0,0 1000,0 1000,1000 2000,1000 2000,0 0,0'), { isOnline: false });
    await ride.go('0,0 1100,0');
    expect(alarms(ride)).toHaveLength(1);
    await ride.go('to 1200,0 1000,0 1000,100');
    expect(Math.min(...ride.log.map(({ leftM }) => leftM))).toBeGreaterThan(4890);
    expect(ride.view.state).toBe('navigating');
  });

  test('3a: joining half way', async () => {
    const ride = start(planned(LINE, [[11_900, 'left']], [[3000, 0]]));
    await ride.go('12000,10 12010,10');
    expectNear(ride.view.progressM, 12_000, 25);
    expect(ride.view.distanceM).toBeLessThan(15);
    expect(ride.view.pointsAhead).toHaveLength(1);
    expect([...ride.events, ...ride.said]).toEqual([]);
  });

  test.each([
    [1050, 4950],
    [950, 950],
  ])('3b: from the middle of an out-and-back to x = %d', async (east, leftM) => {
    const ride = start(track(SPUR));
    ride.position = [1000, 0];
    await ride.stand(5);
    expectNear(ride.view.leftM, 5000, 5);
    await ride.go(`to ${east},0`);
    expectNear(ride.view.leftM, leftM, 25);
    expect(alarms(ride)).toEqual([]);
  });

  test('4b: the wrong way is said once, and no turn is cued until the rider turns again', async () => {
    const ride = start(
      planned(LINE, [
        [4600, 'left'],
        [5450, 'right'],
      ]),
    );
    await ride.go('0,0 5000,0');
    ride.events.length = 0;
    await ride.go('to 4000,0');
    expect(ride.events.map(({ type, position }) => [type, position[0] >= 4900])).toEqual([
      ['wrongWay', true],
    ]);
    expectNear(ride.view.leftM, 16_000, 15);
    expect(ride.view).toMatchObject({ isWrongWay: true, next: { instruction: { type: 'uturn' } } });
    await ride.go('to 4590,0');
    expect(ride.of('cue').map(({ turnsAtM }) => turnsAtM)).toEqual([[4600], [4600], [4600]]);
  });

  test('5c: an offline detour', async () => {
    const ride = start(track(SQUARE), { isOnline: false });
    await ride.go('0,0 500,0 500,-300 1000,-300');
    expectNear(ride.view.wayBack.distanceM, 300, 10);
    expectNear((ride.view.wayBack.bearingDeg + 180) % 360, 180, 6);
    await ride.go('to 1500,-300 1500,-15');
    expectNear(ride.view.progressM, 1500, 25);
    await ride.go('to 1500,0 2000,0');
    expect(ride.events.map(({ type }) => type)).toEqual(['offRoute', 'backOnRoute', 'cue', 'cue', 'cue']);
    expect(ride.requests).toEqual([]);
  });

  test('5d: a shortcut across a loop', async () => {
    const ride = start(track(SQUARE), { isOnline: false });
    await ride.go('0,0 1000,0 1000,2000 900,2000');
    expectNear(ride.view.leftM, 2892, 25);
    expect(ride.of('cue')).toEqual([]);
  });

  test('crossing the home stretch while off route does not end the loop', async () => {
    const ride = start(track(SQUARE), { isOnline: false });
    await ride.go('0,0 200,0 200,300 -200,300');
    expect(ride.view).toMatchObject({ state: 'offRoute' });
    expect(ride.view.leftM).toBeGreaterThan(7700);
  });

  test.each([
    ['39 m for a minute', Array(60).fill(39), 1, 0],
    ['two fixes at 60 m', [60, 60, 0, 0], 1, 0],
    ['three fixes at 60 m', [60, 60, 60], 1, 1],
    ['three fixes at 400 m', [400, 400, 400], 1, 1],
    ['two fixes 10 s apart', [60, 60], 10, 1],
  ])('6a: %s', async (_name, offsets, seconds, warnings) => {
    const ride = start(track(LINE, { stepM: Infinity }), { isOnline: false });
    await ride.go('0,0 100,0');
    for (const north of offsets) {
      ride.t += seconds - 1;
      await ride.feed(ride.fix(ride.position[0] + 5 * seconds, north, { courseDeg: 90 }));
    }
    expect(ride.of('offRoute')).toHaveLength(warnings);
  });

  test('6c: flapping round the limit is one warning', async () => {
    const ride = start(track(LINE), { isOnline: false });
    await ride.go('0,0 100,0 150,60');
    await ride.go('to 450,60', { change: (east) => at(east, ride.t % 2 ? 38 : 44) });
    await ride.feed(ride.fix(455, 25));
    expect(ride.view.state).toBe('offRoute');
    await ride.feed(ride.fix(460, 25));
    expect(ride.events.map(({ type }) => type)).toEqual(['offRoute', 'backOnRoute']);
  });

  test('reaching the destination of a planned route by a shortcut is an arrival', async () => {
    const ride = start(planned('0,0 0,3000 500,3000 500,0'), { isOnline: false });
    await ride.go('0,0 0,100 500,0');
    expect(ride.of('arrive')).toHaveLength(1);
  });

  test('an end that goes by between two fixes is an arrival', async () => {
    const ride = start(track('0,0 1040,0'));
    await ride.go('0,0 1300,0', { speedMps: 10, seconds: 10 });
    expect(ride.events.map(({ type }) => type)).toEqual(['arrive']);
  });
});

test('20e: a coarse line that the road does not follow raises one alarm', async () => {
  const ride = scenario(track('0,0 5000,0 10000,0', { stepM: Infinity }), { isOnline: false });
  await ride.go('0,0 1000,300 3000,-300 5000,300 7000,-300 9000,300 10000,0');
  expect(ride.of('offRoute')).toHaveLength(1);
  expect(ride.of('arrive')).toHaveLength(1);
});

test('a gap is shown ahead, and the way back leads across it', async () => {
  const points = [...track('0,0 1000,0').points, ...track('4000,0 5000,0').points];
  const waypoints = [{ ...at(4500, 20), name: 'Well' }];
  const ride = scenario(track(LINE, { points, gaps: [21], waypoints }), { isOnline: false });
  await ride.go('0,0 500,0');
  expect(ride.view.gapAhead).toEqual({ inM: expect.closeTo(500, 0), acrossM: expect.closeTo(3000, 0) });
  expect(ride.view.nextWaypoint).toEqual({ waypoint: waypoints[0], inM: expect.closeTo(1000, 0) });
  await ride.go('to 1500,0');
  expectNear(ride.view.wayBack.distanceM, 2500, 10);
  expect(ride.said[0].text).toBe('The route has a gap here. It goes on 2.9 kilometres ahead.');
  await ride.go('to 5000,0');
  expect(ride.events.map(({ type }) => type)).toEqual(['offRoute', 'backOnRoute', 'arrive']);
});

test.each([1, 5])('with a fix every %d s, progress waits at the edge of a gap', async (seconds) => {
  const points = [...track('0,0 1000,0').points, ...track('4000,0 5000,0').points];
  for (const seed of SEEDS.slice(0, 8)) {
    const ride = scenario(track(LINE, { points, gaps: [21] }), {
      isOnline: false,
      seed,
      noiseM: 5,
      isBare: seed > 3,
    });
    await ride.go(`${5 * seed},0 1300,0`, { speedMps: 8, seconds });
    expect(ride.view.progressM).toBeLessThan(1001);
    expect(ride.view.wayBack).toMatchObject({ cause: 'gap', point: at(4000, 0) });
  }
});

test('a ferry across a gap lands on the start of the next stage, though that is also its end', async () => {
  const points = [...track('0,0 1000,0').points, ...track('4000,0 4500,0 4500,500 4000,0').points];
  const ride = scenario(track(LINE, { points, gaps: [21] }));
  await ride.go('0,0 1000,0');
  expect(ride.of('cue')).toEqual([]);
  await ride.go('4000,0 4050,0');
  expectNear(ride.view.progressM, 1050, 10);
});

test('a rider who goes straight through the tangle of a recorded rest is not held up by it', async () => {
  const tangle = (east) =>
    Array.from(
      { length: 80 },
      (_, turn) => `${east + 6 * Math.sin(turn * 2)},${6 * Math.cos(turn * 2)}`,
    ).join(' ');
  const ride = scenario(track(`0,0 ${tangle(500)} ${tangle(1000)}`));
  await ride.go('0,0 1000,0');
  await ride.stand(40);
  expect(alarms(ride)).toEqual([]);
  expect(ride.of('arrive')).toHaveLength(1);
});
