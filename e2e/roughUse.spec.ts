import { writeFile } from 'node:fs/promises';

import { seededRandom } from '@tools/measure/noise';
import { sharedPath } from '@tools/sharedPath';
import { SERVICES } from '@tools/standIn/server';

import { expect, test } from './support/app';
import { demoRoad } from './support/demoRoad';
import { randomHand } from './support/randomHand';
import { gpxOf, riderOn } from './support/riding';
import { fillableStorage, storedValues } from './support/storage';

const SEEDS = (process.env.ROUGH_SEEDS ?? '1,2').split(',').map(Number);
const STEPS = Number(process.env.ROUGH_STEPS ?? 70);
const STEPS_BETWEEN_CALMS = 35;
const FAULT_TITLE = 'This screen could not be shown';

const { points } = demoRoad;
const ROAD_FILE = gpxOf('Road', [points]);
const fileOf = (text) => ({ ...ROAD_FILE, buffer: Buffer.from(text) });
const FILES = [
  ROAD_FILE,
  fileOf(ROAD_FILE.buffer.subarray(0, 3000)),
  fileOf('<html>'),
  sharedPath('gpx/gpxstudio-tracks-segments.gpx'),
];

const spinners = (page) =>
  page.locator('[role=progressbar]:not([aria-valuenow]), [aria-busy=true]').filter({ visible: true });

/** The installed clock fakes animation frames, but sizes are reported only with a real one. */
const nextPaint = (page) =>
  page.evaluate(() => new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body)));

/** What a rider, the network and the storage can do, each with its weight. */
async function mishapsOf(app, page, random) {
  const hand = randomHand(page, random, { spares: /^(Discard ride|Delete ride|Turn on)$/ });
  const rider = await riderOn(app, page);
  const setFull = await fillableStorage(page);
  let atM = 0;
  let asideM = 0;

  async function ride() {
    await rider.along(demoRoad, atM, atM + 80, { asideM });
    atM = (atM + 120) % 3000;
  }
  async function reload() {
    await app.setOffline(false);
    await page.reload();
    await expect(page.getByRole('tablist', { includeHidden: true })).toBeAttached();
  }
  function breakService() {
    const name = hand.pick(Object.keys(SERVICES));
    const reply = hand.pick([{ status: 500 }, { status: 429 }, { type: 'text/html' }]);
    app.standIn.services[name] = () => ({ body: '<html>Busy</html>', ...reply });
    return name;
  }
  async function calm() {
    Object.assign(app.standIn.services, SERVICES);
    await Promise.all([app.setOffline(false), setFull(false)]);
  }
  const goOffline = () => app.setOffline(true);
  const fillStorage = () => setFull(true);
  const stray = () => (asideM = asideM ? 0 : 90);
  const weights = [
    [36, hand.tap],
    [8, ride],
    [3, hand.scroll],
    [3, hand.touchMap],
    [3, calm],
    ...[stray, reload, goOffline, fillStorage, breakService].map((mishap) => [1, mishap]),
  ];
  const deck = weights.flatMap(([weight, mishap]) => Array(weight).fill(mishap));
  return { pick: hand.pick, draw: () => hand.pick(deck), ride, reload, calm };
}

const journaledRides = async (page) =>
  (await storedValues(page, /^v1\/journal\/.*tail/)).map(({ notes }) => notes);

async function saveWaitingRides(app, page, reload) {
  while ((await journaledRides(page)).length > 0) {
    await reload();
    await expect(app.button(/^(End and save|Discard)$/)).toBeVisible();
    if (await app.button('End and save').isVisible()) await app.tap('End and save');
    await app.tap('Save');
    await expect(app.text('Ride saved')).toBeVisible();
  }
}

for (const seed of SEEDS) {
  const startsRiding = seed % 2 === 1;
  test(`rough use ${startsRiding ? 'from mid-ride' : 'from the Map'} breaks nothing, seed ${seed}`, async ({
    app,
    page,
  }, info) => {
    test.setTimeout(120_000 + 2000 * STEPS);
    app.expectsNetworkFailures = true;
    const { pick, draw, ride, reload, calm } = await mishapsOf(app, page, seededRandom(seed));
    await app.open({ at: points[0] });
    if (startsRiding) {
      await app.importGpx(ROAD_FILE);
      await app.tap('Start');
      await expect(page.getByTestId('cue')).toBeVisible();
      await ride();
    }
    page.on('filechooser', (chooser) => chooser.setFiles(pick(FILES)).catch(() => {}));
    const done = [];
    const riddenM = new Map();
    try {
      for (let step = 1; step <= STEPS; step++) {
        const mishap = draw();
        done.push(`${mishap.name} ${(await mishap()) ?? ''}`);
        await nextPaint(page);
        await page.waitForTimeout(120);
        expect(await page.getByText(FAULT_TITLE).count()).toBe(0);
        for (const { id, distanceM } of await journaledRides(page)) {
          riddenM.set(id, Math.max(distanceM, riddenM.get(id) ?? 0));
        }
        if (step % STEPS_BETWEEN_CALMS === 0) {
          await calm();
          await expect(spinners(page)).toHaveCount(0, { timeout: 60_000 });
        }
      }
      await calm();
      await saveWaitingRides(app, page, reload);
    } finally {
      await writeFile(info.outputPath('steps.txt'), done.join('\n'));
    }
    const saved = (await storedValues(page, /^v1\/rides\/index\//)).map(({ summary }) => summary);
    for (const [id, distanceM] of riddenM) {
      expect(saved.find((ride) => ride.id === id)?.distanceM).toBeGreaterThanOrEqual(distanceM);
    }
    if (startsRiding) expect(Math.max(...riddenM.values())).toBeGreaterThan(0);
  });
}
