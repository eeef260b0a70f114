import fc from 'fast-check';

import { actionOfLink, linkTo } from './actionLinks.utils';
import { signOf } from './face.utils';
import { createLiveStatus } from './liveStatus.service';
import { createLocalLiveStatus } from './localLiveStatus.service';
import { createGlancePacer } from './pacer.utils';

const glance = (metres, street = 'Landstrasse') => ({
  turn: { type: 'left', side: 'left' },
  headline: `${metres} m`,
  detail: `Turn left onto ${street}`,
  distanceLeft: '9 km',
  arrival: '12:00',
});

describe('the pace of live status', () => {
  const sentSeconds = (seconds, glanceAt) => {
    const isDue = createGlancePacer();
    return [...Array(seconds).keys()].filter((second) => isDue(glanceAt(second), second * 1000));
  };

  it('is one update in 5 s between turns', () => {
    expect(sentSeconds(16, (second) => glance(900 - second))).toEqual([0, 5, 10, 15]);
  });

  it('18a: shows each turn at once, and still averages one update in 5 s over an hour', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 600 }), (turnEveryS) => {
        const sent = sentSeconds(3600, (second) => glance(second, Math.floor(second / turnEveryS)));
        expect(sent.length).toBeLessThanOrEqual(3600 / 5 + 1);
        expect(sent.filter((second) => second % turnEveryS === 0)).toHaveLength(Math.ceil(3600 / turnEveryS));
        expect(Math.max(...sent.slice(1).map((second, index) => second - sent[index]))).toBeLessThanOrEqual(
          10,
        );
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('repeats an unchanged glance only to keep it from going stale', () => {
    expect(sentSeconds(70, () => glance(200))).toEqual([0, 30, 60]);
  });

  it('goes on when the clock is set back', () => {
    const isDue = createGlancePacer();
    isDue(glance(900), 3_600_000);
    expect([isDue(glance(890), 0), isDue(glance(800), 10_000)]).toEqual([true, true]);
  });
});

describe('live status', () => {
  it('shows nothing before a ride or after its end', async () => {
    const status = createLocalLiveStatus();
    await status.update(glance(1));
    await Promise.all([status.begin(glance(2)), status.end(), status.update(glance(3, 'Austrasse'))]);
    expect(status.shown).toEqual([glance(2), null]);
  });

  it('keeps the other surfaces going when one fails', async () => {
    const fail = () => {
      throw new Error('refused');
    };
    const sound = { show: jest.fn(), clear: jest.fn() };
    const status = createLiveStatus([{ prepare: fail, show: fail, clear: fail }, sound]);
    await status.begin(glance(2));
    await status.end();
    expect([sound.show.mock.calls, sound.clear.mock.calls]).toEqual([[[glance(2)]], [[]]]);
  });

  it('points each sign to the side of its turn', () => {
    for (const side of ['left', 'right'])
      for (const type of [side, 'slight', 'keep', 'sharp'])
        expect(signOf({ type, side }).symbol).toContain(side);
    expect(signOf({ type: 'roundabout', side: 'right' }).symbol).toBe('arrow.counterclockwise');
  });
});

describe('links', () => {
  it.each(['start', 'stop', 'follow'])('know %s', (action) => {
    for (const url of [linkTo(action), `BikeTBT:///${action}/`, `biketbt:${action}?discard=1`])
      expect(actionOfLink(url)).toBe(action);
  });

  it.each([
    'biketbt://',
    'biketbt://discard',
    'biketbt://stop/discard',
    'biketbt://constructor',
    'https://example.org/stop',
    'other://biketbt://stop',
  ])('take no action from %s', (url) => expect(actionOfLink(url)).toBeNull());
});
