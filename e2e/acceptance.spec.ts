import { readFileSync } from 'node:fs';

import { lineOf, moveBy } from '@core/geometry';

import { expect, SELF_CONTAINED, test, VADUZ } from './support/app';
import { gpxOf, riderOn } from './support/riding';
import { fillableStorage } from './support/storage';

const gpx = (body) => ({
  name: 'ride.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(`<gpx version="1.1">${body}</gpx>`),
});
const TRACK =
  '<trk><name>Rhine</name><trkseg><trkpt lat="47.14" lon="9.52"/><trkpt lat="47.143" lon="9.52"/></trkseg></trk>';

async function planToSchaan(app, page) {
  await app.open();
  await page.getByLabel('Where to?').first().fill('Schaan');
  await app
    .button(/Schaan/)
    .first()
    .click();
  await app.tap('Calculate');
  await expect(variants(page)).toHaveCount(3);
}

const variants = (page) => page.getByRole('radio', { name: /^Route [ABC]/ });

const offset = (eastM, northM) => moveBy(moveBy(VADUZ, eastM, 90), northM, 0);

const lineThrough = (...corners) => lineOf({ points: corners.map((each) => offset(...each)), gaps: [] });

const SQUARE = lineThrough([0, 0], [2000, 0], [2000, 2000], [0, 2000], [0, 8]);

async function startSquare(app, page) {
  const rider = await riderOn(app, page);
  await app.open();
  await app.importGpx(gpxOf('Square', [SQUARE.points]));
  await app.tap('Start');
  await expect(page.getByTestId('cue')).toBeVisible();
  return rider;
}

test(
  '1. offline, the empty hint shows and the demo route gives cues',
  SELF_CONTAINED,
  async ({ app, page }) => {
    app.expectsNetworkFailures = true;
    await app.standIn.stop();
    await app.open();
    await app.setOffline(true);
    await expect(app.text('Plan, import or try demo')).toBeVisible();
    await app.tap('Demo Route');
    await expect(page.getByTestId('cue')).toBeVisible();
    await page.getByRole('radio', { name: '5×' }).click();
    await expect.poll(() => app.spoken.join(' ')).toMatch(/roundabout.*(left|right)/i);
    expect(app.buzzes.length).toBeGreaterThan(0);
  },
);

test('2. from here to an address gives A to C with distance, gain and time', async ({ app, page }) => {
  await planToSchaan(app, page);
  for (const card of await variants(page).all()) {
    await expect(card).toHaveAccessibleName(/\d\skm, ↑\s\d+\sm, .*\d+ min/);
  }
  await app.shot('route-ready');
});

test('4. three waypoints survive import, saving and export', SELF_CONTAINED, async ({ app, page }) => {
  const names = ['Café &amp; Bar', '007', 'Brücke'];
  await app.open();
  await app.importGpx(
    gpx(names.map((name) => `<wpt lat="47.141" lon="9.52"><name>${name}</name></wpt>`).join('') + TRACK),
  );
  await app.tap('Save');
  await expect(app.button('Saved')).toBeVisible();
  await page.reload();
  await app.tab('Library');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/^Export GPX/)]);
  const exported = readFileSync(await download.path(), 'utf8');
  expect([...exported.matchAll(/<wpt .*?<name>(.*?)<\/name>/gs)].map((match) => match[1])).toEqual(names);
});

test('5. a corrupt file gets its message and the app goes on', SELF_CONTAINED, async ({ app }) => {
  await app.open();
  await app.shot('map');
  await app.importGpx(gpx('<trk><trkseg><trkpt lat="91" lon="x"/></trkseg></trk>'));
  await expect(app.text('This file has no usable track')).toBeVisible();
});

test('6. leaving the route warns, then reroutes to the same destination', async ({ app, page }) => {
  await planToSchaan(app, page);
  await app.tap('Start');
  await expect(page.getByTestId('cue')).toBeVisible();
  const ends = () =>
    app.standIn.requestsTo('brouter').map(({ url }) => url.searchParams.get('lonlats').split('|').at(-1));
  const planned = ends().length;
  for (let second = 0; second < 60 && ends().length === planned; second++) {
    await app.moveTo({ lat: VADUZ.lat - second * 0.00009, lon: VADUZ.lon, speedMps: 10, courseDeg: 180 });
    await page.waitForTimeout(1000);
  }
  expect(ends().slice(planned)).toEqual([ends()[0]]);
  expect(app.spoken.join(' ')).toMatch(/off route/i);
  await app.shot('riding');
});

test(
  '11. with storage full, saving a route offers Retry and then saves it once',
  SELF_CONTAINED,
  async ({ app, page }) => {
    const setFull = await fillableStorage(page);
    await app.open();
    await app.importGpx(gpx(TRACK));
    await setFull(true);
    await app.tap('Save');
    await expect(app.text('Could not save route')).toBeVisible();
    await setFull(false);
    await app.button('Retry').last().click();
    await expect(app.button('Saved')).toBeVisible();
    await app.tap('Back');
    await app.tab('Library');
    await expect(app.text('1 saved route')).toBeVisible();
  },
);

test('settings take effect and outlast a reload', SELF_CONTAINED, async ({ app, page }) => {
  await app.open();
  await app.tab('Settings');
  await page.getByRole('switch', { name: /^Voice/ }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(app.text(/650\sft/)).toBeVisible();
  await app.tap(/^About/);
  await expect(app.text('does not replace traffic signs')).toBeVisible();
  await page.reload();
  await app.tab('Settings');
  await expect(page.getByRole('switch', { name: /^Voice/ })).not.toBeChecked();
  await app.shot('settings');
});

test.describe('on the local services', SELF_CONTAINED, () => {
  test.use({ usesLocalServices: true });

  test('3. a round trip of 30 km gives three loops in three directions', async ({ app, page }) => {
    await app.open();
    await app.tap('Plan');
    await page.getByRole('switch', { name: 'Round trip' }).click();
    await page.getByRole('radio', { name: /^30\skm/ }).click();
    await app.tap('Calculate');
    await expect(variants(page)).toHaveCount(3);
    const cards = await variants(page).evaluateAll((all) => all.map((card) => card.ariaLabel.split(', ')));
    expect(new Set(cards.map(([, direction]) => direction)).size).toBe(3);
    for (const [, , distance] of cards) expect(Math.abs(parseFloat(distance) - 30)).toBeLessThanOrEqual(6);
  });

  test('7. leaving a loop rejoins it ahead, not at the start', async ({ app, page }) => {
    const rider = await startSquare(app, page);
    await rider.along(lineThrough([0, 0], [200, 0], [200, 300]), 40, 440);
    await expect.poll(() => app.spoken.join(' ')).toMatch(/Rejoining the route/);
    await expect(page.getByRole('group', { name: /km left$/ })).toHaveAccessibleName(/^(6\.[4-9]|[78]\.\d)/);
  });

  test('10. a ride finished with Health on is in History, with one workout', async ({ app, page }) => {
    const workouts = [];
    page.on('console', (message) => message.text().startsWith('health cycling') && workouts.push(message));
    const rider = await startSquare(app, page);
    await rider.along(SQUARE, 40, 400);
    for (const label of ['Ride menu', 'Stop', 'End ride']) await app.tap(label);
    await page.getByRole('switch', { name: /^Save to Health/ }).click();
    await expect(page.getByRole('switch', { name: /^Save to Health/ })).toBeChecked();
    await app.tap('Save');
    await expect(app.text('Ride saved')).toBeVisible();
    await expect(app.button(/^Square/).first()).toBeVisible();
    await expect.poll(() => workouts.length).toBe(1);
  });
});
