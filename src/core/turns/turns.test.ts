import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';
import { gaussian, seededRandom } from '@tools/measure/noise';

import { instructionsFromHints, turnsFromShape } from '.';

const line = (points, gaps = []) => lineOf({ points, gaps });
const turnsOf = (points, gaps = []) => finish(turnsFromShape(line(points, gaps)));
const brief = ({ type, distanceFromStartM }) => [type, Math.round(distanceFromStartM)];
const corners = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

const HAIRPINS = corners('0,0 200,0 200,20 0,20 0,40 200,40 200,60 0,60 0,80 200,80 200,100 0,100');

describe('cues from a shape', () => {
  test.each([2, 20, 100])('a square corner with points every %i m gives one cue there', (stepM) => {
    const [turn, ...others] = turnsOf(through(corners('0,0 500,0 500,500'), stepM));
    expect([turn.type, turn.side, others]).toEqual(['left', 'left', []]);
    expect(Math.abs(turn.distanceFromStartM - 500)).toBeLessThan(5);
  });

  test.each([3, 12, 120])('a wide arc in %i pieces gives none', (pieces) => {
    const angles = Array.from({ length: pieces + 1 }, (_, piece) => (piece * Math.PI) / 2 / pieces);
    const arc = angles.map((angle) => at(150 * Math.sin(angle), 150 - 150 * Math.cos(angle)));
    expect(turnsOf([at(-300, 0), ...arc, at(150, 450)])).toEqual([]);
  });

  test('a noisy straight recording with a stop at a café gives none', () => {
    for (let seed = 1; seed <= 20; seed++) {
      const random = seededRandom(seed);
      const points = Array.from({ length: 400 }, (_, step) =>
        at(5 * step + 2 * gaussian(random), 2 * gaussian(random)),
      );
      const cafe = Array.from({ length: 60 }, () => {
        const [angle, radiusM] = [100 * gaussian(random), Math.min(8, 5 * Math.abs(gaussian(random)))];
        return at(1000 + radiusM * Math.cos(angle), radiusM * Math.sin(angle));
      });
      points.splice(200, 0, ...cafe);
      expect(turnsOf(points).map(brief)).toEqual([]);
    }
  });

  test.each([2, 10, Infinity])('each hairpin is one bend, with points every %d m', (stepM) => {
    const bends = turnsOf(through(HAIRPINS, stepM)).map(({ type, side, isBend }) => [type, side, isBend]);
    expect(bends).toEqual(['left', 'right', 'left', 'right', 'left'].map((side) => ['sharp', side, true]));
  });

  test.each([5, Infinity])(
    'the far end of an out-and-back is one U-turn, with points every %d m',
    (stepM) => {
      expect(turnsOf(through(corners('0,0 3000,0 0,0'), stepM)).map(brief)).toEqual([['uturn', 3000]]);
    },
  );

  test.each([3, Infinity])('overshooting a corner is one plain turn, with points every %d m', (stepM) => {
    const turns = turnsOf(through(corners('0,0 515,0 500,0 500,-500'), stepM));
    expect(turns).toMatchObject([{ type: 'right' }]);
    expect(turnsOf(through(corners('0,0 500,0 500,15 500,0 1000,0'), stepM))).toEqual([]);
  });

  test('a switchback is a U-turn to its side', () => {
    expect(turnsOf(through(corners('0,0 500,0 0,110')))).toMatchObject([{ type: 'uturn', side: 'left' }]);
  });

  test('close turns to different sides stay separate', () => {
    const turns = turnsOf(through(corners('0,0 1000,0 1000,25 2000,25'), 5));
    expect(turns.map(brief)).toEqual([
      ['left', 1000],
      ['right', 1025],
    ]);
  });

  test('a gap is no turn', () => {
    expect(turnsOf(through(corners('0,0 1000,0 1000,9000 0,9000')), [2])).toEqual([]);
  });

  test('a mirrored line has the same cues to the other side', () => {
    const corner = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }));
    const property = fc.property(fc.array(corner, { minLength: 2, maxLength: 9 }), (drawn) => {
      const mirrored = turnsOf(
        through(
          drawn.map(([east, north]) => [-east, north]),
          40,
        ),
      );
      const other = { left: 'right', right: 'left' };
      const expected = mirrored.map(({ index, side }) => [index, other[side] ?? null]);
      expect(turnsOf(through(drawn, 40)).map(({ index, side }) => [index, side])).toEqual(expected);
    });
    fc.assert(property, { seed: 11 });
  });
});

describe('cues from a router', () => {
  const road = line(through(corners('0,0 1000,0'), 100));

  test('hairpins without hints give only the arrival', () => {
    expect(instructionsFromHints(line(through(HAIRPINS)), [], []).map(({ type }) => type)).toEqual([
      'arrive',
    ]);
  });

  test('a gentle fork is cued, a roundabout has its exit, and unknown hints are dropped', () => {
    const hints = [
      [1, 9, 0, 0, 15],
      [2, 14, -2],
      [3, 16, 0],
      [4, 100, 0],
      [99, 2, 0],
    ];
    expect(instructionsFromHints(road, hints, [])).toMatchObject([
      { index: 1, type: 'keep', side: 'right', street: '' },
      { index: 2, type: 'roundabout', side: 'left', exit: 2 },
      { index: 10, type: 'arrive' },
    ]);
  });

  test('a stop beside the road comes before the turn that leaves it', () => {
    const instructions = instructionsFromHints(
      road,
      [[3, 15, 0]],
      [{ ...at(300, 70), kind: 'stop', label: 'Café' }],
    );
    expect(instructions.map(brief)).toEqual([
      ['stop', 300],
      ['uturn', 300],
      ['arrive', 1000],
    ]);
    expect(instructions[0].street).toBe('Café');
  });
});
