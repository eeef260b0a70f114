import { chooseLanguage } from '@shared/i18n';
import { expectNear, HAIRPINS, LINE, planned, scenario, SEEDS, track } from '@test/support/scenario';

import { cueText, directionText, instructionText, spokenDistance } from '../spokenText';

const toTurnM = (ride) => ride.of('cue').map(({ turnsAtM, riddenM }) => turnsAtM[0] - riddenM);
const loneTurn = planned(LINE, [[2000, 'left']]);

test('9a: a lone turn has three cues, on time, and standing at one adds none', async () => {
  for (const seed of SEEDS) {
    const ride = scenario(loneTurn, { seed });
    await ride.go('0,0 1800,0');
    await ride.stand(60, 5);
    await ride.go('to 2100,0');
    expect(toTurnM(ride)).toHaveLength(3);
    toTurnM(ride).forEach((inM, order) => expectNear(inM, [505, 205, 55][order], 10));
    expect(ride.said.map(({ text }) => text)).toEqual(
      [500, 200, 50].map((inM) => `In ${inM} metres, turn left`),
    );
    expect(ride.buzzes).toEqual(['ahead', 'ahead', 'turn']);
  }
});

test.each([0, 5])('9b: ten turns 120 m apart, with %d m of noise', async (noiseM) => {
  const turns = Array.from({ length: 10 }, (_, order) => [1000 + 120 * order, order % 2 ? 'right' : 'left']);
  for (const seed of SEEDS) {
    const ride = scenario(planned('0,0 2500,0', turns), { noiseM, seed });
    await ride.go('0,0 2200,0');
    expect(ride.of('cue').map(({ turnsAtM }) => turnsAtM[0])).toEqual([
      1000,
      1000,
      ...turns.map(([atM]) => atM),
    ]);
    ride.of('cue').forEach(({ text }, order) => {
      const trueM = toTurnM(ride)[order];
      expectNear(Number(/\d+/.exec(text)), trueM, Math.max(15, 0.2 * trueM));
    });
  }
});

test('9c: close turns are spoken and shown together', async () => {
  const ride = scenario(
    planned(LINE, [
      [1000, 'left'],
      [1025, 'right', { street: 'Au' }],
    ]),
  );
  await ride.go('0,0 960,0');
  expect(ride.view).toMatchObject({ next: { instruction: { type: 'left' } }, following: { type: 'right' } });
  await ride.go('to 1100,0');
  expect(ride.of('cue')).toHaveLength(3);
  expect(ride.of('cue')[2]).toMatchObject({
    text: 'In 50 metres, turn left, then turn right onto Au',
    turnsAtM: [1000, 1025],
  });
});

test('every turn of a long close run is named before it, and none ahead of an earlier one', async () => {
  const atM = [1000, 1020, 1030, 1035, 1080, 1125, 1130, 1175];
  const ride = scenario(
    planned(
      LINE,
      atM.map((each) => [each, 'left']),
    ),
  );
  await ride.go('0,0 1300,0');
  expect([...new Set(ride.of('cue').flatMap(({ turnsAtM }) => turnsAtM))]).toEqual(atM);
  for (const { turnsAtM, riddenM } of ride.of('cue'))
    expect(turnsAtM[0]).toBe(atM.find((each) => each > riddenM));
});

test('a sixth turn within thirty metres is named before it too', async () => {
  const atM = [1000, 1008, 1014, 1015, 1023, 1029];
  const ride = scenario(
    planned(
      LINE,
      atM.map((each) => [each, 'left']),
    ),
  );
  await ride.go('0,0 1100,0');
  const inTime = ride.of('cue').flatMap(({ turnsAtM, riddenM }) => turnsAtM.filter((each) => each > riddenM));
  expect([...new Set(inTime)]).toEqual(atM);
});

test.each([
  [100, ['In 200 metres you reach your destination.']],
  [880, ['In 110 metres you reach your destination.']],
  [970, []],
])('after a last turn at %d m of 1,000, the destination is announced once', async (atM, texts) => {
  const ride = scenario(planned('0,0 1000,0', [[atM, 'left']]));
  await ride.go('0,0 1000,0');
  const said = ride.said.map(({ text }) => text).filter((text) => !text.includes('turn left'));
  expect(said).toEqual([...texts, 'You have arrived.']);
});

test('9e: equal distances count once, the farther first', async () => {
  const ride = scenario(loneTurn, { settings: { cueDistancesM: [50, 50, 1000] } });
  await ride.go('0,0 2100,0');
  expect(ride.said.map(({ text }) => text)).toEqual(['In 1 kilometre, turn left', 'In 50 metres, turn left']);
});

test('voice and haptics each follow their setting', async () => {
  const quiet = scenario(loneTurn, { settings: { voice: false } });
  const still = scenario(loneTurn, { settings: { haptics: false } });
  for (const ride of [quiet, still]) await ride.go('0,0 2100,0');
  expect([quiet.said.length, quiet.buzzes.length, still.said.length, still.buzzes.length]).toEqual([
    0, 3, 3, 0,
  ]);
});

test('8d: of a batch only the newest cue is spoken, and none that is out of date', async () => {
  const batchTo = (ride, fromM, toM) =>
    Array.from({ length: (toM - fromM) / 5 }, (_, order) =>
      ride.fix(fromM + 5 * order + 5, 0, { courseDeg: 90 }),
    );
  const ride = scenario(loneTurn, { settings: { cueDistancesM: [500, 80, 50] } });
  await ride.go('0,0 1905,0');
  await ride.feed(...batchTo(ride, 1905, 1955).reverse());
  expectNear(ride.view.progressM, 1955, 1);
  expect(ride.said.map(({ text }) => text)).toEqual(['In 500 metres, turn left', 'In 50 metres, turn left']);

  const late = scenario(loneTurn);
  await late.runner.feed(batchTo(late, 0, 10), late.t + 3600);
  await late.runner.feed(batchTo(late, 10, 1955), late.t + 3660);
  expect(late.of('cue')).toHaveLength(3);
  expect(late.said).toEqual([]);
});

test.each([false, true])(
  '10a, 10b: the last cue is early enough at speed (bare fixes: %s)',
  async (isBare) => {
    for (let phaseM = 0; phaseM < 40; phaseM += 2) {
      const route = planned('0,0 1200,0', [[1000 + phaseM, 'left']]);
      const [descent, sparse] = [scenario(route, { isBare }), scenario(route, { isBare })];
      await descent.go('0,0 1100,0', { speedMps: 15 });
      await sparse.go('0,0 1100,0', { speedMps: 8, seconds: 5 });
      expectNear(toTurnM(descent)[2], 85, 10);
      expectNear(toTurnM(sparse)[2], 52, 22);
    }
  },
);

test('10c, 11d: a roundabout says its exit, and a nameless fork has no "onto"', async () => {
  const turns = [
    [1000, 'roundabout', { exit: 2, street: 'Landstrasse' }],
    [1150, 'keep', { side: 'left' }],
  ];
  const ride = scenario(planned(LINE, turns));
  await ride.go('0,0 1200,0');
  expect(ride.said.slice(2).map(({ text }) => text)).toEqual([
    'In 50 metres, at the roundabout, take the second exit onto Landstrasse',
    'In 50 metres, keep left',
  ]);
});

test('11c: the hairpins of a bare line are never "turn round"', async () => {
  const ride = scenario(track(HAIRPINS));
  await ride.go(HAIRPINS, { speedMps: 2.5 });
  expect(new Set(ride.of('cue').map(({ text }) => /follow the bend/.test(text)))).toEqual(new Set([true]));
});

test('a climb is announced once, before its foot', async () => {
  const ride = scenario(track('0,0,400 2000,0,400 4000,0,520 5000,0,520'));
  await ride.go('0,0 1850,0 1700,0 4500,0');
  const climbs = ride.said.filter(({ text }) => text.startsWith('Climb'));
  expect(climbs).toMatchObject([
    { text: 'Climb in 300 metres: 2 kilometres at 6 percent.', isUrgent: false },
  ]);
});

test('street names that come in the middle of a turn repeat no cue', async () => {
  const ride = scenario(loneTurn);
  await ride.go('0,0 1850,0');
  const [turn, arrival] = loneTurn.instructions;
  await ride.runner.takeRefined({
    ...loneTurn,
    instructions: [{ ...turn, distanceFromStartM: 2002, street: 'Au' }, arrival],
  });
  await ride.runner.takeRefined(planned(LINE));
  await ride.go('to 2100,0');
  expect(ride.said.map(({ text }) => text.endsWith('onto Au'))).toEqual([false, false, true]);
});

describe('texts', () => {
  const turn = (type, more) => ({ type, side: null, street: '', ...more });
  afterEach(() => chooseLanguage(['en-GB']));

  test.each([
    ['en-GB', 'metric', ['50 metres', '200 metres', '1 kilometre', '1.5 kilometres', '23 kilometres']],
    ['en-US', 'imperial', ['175 feet', '650 feet', '0.6 miles', '0.9 miles', '14 miles']],
    ['de-DE', 'metric', ['50 Metern', '200 Metern', 'einem Kilometer', '1,5 Kilometern', '23 Kilometern']],
    ['de-DE', 'imperial', ['175 Fuß', '650 Fuß', '0,6 Meilen', '0,9 Meilen', '14 Meilen']],
  ])('distances in %s, %s', (tag, units, texts) => {
    chooseLanguage([tag]);
    expect([52, 204, 990, 1480, 23_100].map((metres) => spokenDistance(metres, units))).toEqual(texts);
  });

  test('German cues', () => {
    chooseLanguage(['de-AT']);
    const turns = [turn('sharp', { side: 'left' }), turn('roundabout', { exit: 8, street: 'L 1' })];
    expect(cueText(turns, 200, 'metric')).toBe(
      'In 200 Metern scharf links abbiegen, dann im Kreisverkehr Ausfahrt 8 nehmen auf L 1',
    );
    expect(cueText([turn('uturn')], 0, 'metric')).toBe('Jetzt wenden');
  });

  test('a street name stays text, and stays in a cue that ends at the destination', () => {
    const street = '{{turn}} $t(guidance.start) <b>';
    expect(instructionText(turn('left', { street }))).toBe(`Turn left onto ${street}`);
    expect(cueText([turn('left', { street })], 50, 'metric')).toBe(`In 50 metres, turn left onto ${street}`);
    expect(cueText([turn('left', { street: 'Au' }), turn('arrive')], 50, 'metric')).toBe(
      'In 50 metres, turn left onto Au, then reach your destination',
    );
  });

  test('directions are relative to the course where there is one', () => {
    expect([directionText(10, 100), directionText(280, 100), directionText(350, undefined)]).toEqual([
      'to your left',
      'behind you',
      'to the north',
    ]);
  });
});
