import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { bearingAt, distanceBetween, lineOf, pointAt, tileAt, tileKeyOf } from '@core/geometry';
import { sharedPath } from '@tools/sharedPath';
import { tiles, tilesOfBuild } from '@tools/standIn/tiles';

import { expect, test } from './support/app';

const READY = /^Ready offline: map, cues and street names/;

/** A recorded route as a bare track, so that its cues and street names must come from the tiles. */
function trackOf(id) {
  const reply = JSON.parse(readFileSync(sharedPath(`world/brouter/replies/${id}.geojson`), 'utf8'));
  const points = reply.features[0].geometry.coordinates.map(([lon, lat]) => ({ lat, lon }));
  const track = points.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('');
  const gpx = `<gpx version="1.1"><trk><name>${id}</name><trkseg>${track}</trkseg></trk></gpx>`;
  const file = { name: `${id}.gpx`, mimeType: 'application/gpx+xml', buffer: Buffer.from(gpx) };
  const line = lineOf({ points, gaps: [] });
  const turns = reply.features[0].properties.voicehints.filter(
    ([, command]) => command === 2 || command === 5,
  );
  return { id, file, line, turnsAtM: turns.map(([index]) => line.alongM[index]) };
}

const frontMap = (page) => page.getByTestId('map').filter({ visible: true }).last();

const drawn = (page) =>
  frontMap(page).evaluate(({ map }) => {
    const has = (layer) =>
      Boolean(map?.getLayer(layer) && map.queryRenderedFeatures({ layers: [layer] }).length);
    return {
      roads: has('road'),
      labels: has('road-name') || has('place-name'),
      route: ['route-line', 'route-head-line', 'route-ridden'].some(has),
    };
  });

const EVERYTHING = { roads: true, labels: true, route: true };

async function download(app, track) {
  await app.tab('Library');
  await app.importGpx(track.file);
  await app.tap('Download Offline');
  await app.tap('Download');
}

async function openSaved(app, track) {
  await app.tab('Library');
  await app.button(new RegExp(`^${track.id}, `)).click();
}

async function downloadWhole(app, track) {
  await download(app, track);
  await expect(app.text(READY)).toBeVisible({ timeout: 30_000 });
  await app.tap('Done');
  await app.tap('Back');
}

async function clearCache(app) {
  await app.tab('Settings');
  await app.tap('Clear cache');
  await expect(app.text('Map cache cleared')).toBeVisible();
  await app.tap('Close');
}

async function rideOffline(app, page, track) {
  const { line } = track;
  await app.moveTo(line.points[0]);
  await openSaved(app, track);
  await app.tap('Start');
  await expect(app.button('Ride menu')).toBeVisible();
  const middleTurnM = track.turnsAtM.find((atM) => atM > 0.4 * line.lengthM);
  for (const fromM of [0, middleTurnM - 150, line.lengthM - 200]) {
    let atM = fromM;
    const saidBefore = app.spoken.length;
    await expect(async () => {
      atM = Math.min(atM + 10, line.lengthM);
      await app.moveTo({ ...pointAt(line, atM), speedMps: 6, courseDeg: bearingAt(line, atM) });
      const { lat, lng } = await frontMap(page).evaluate(({ map }) => map.getCenter());
      expect(distanceBetween({ lat, lon: lng }, pointAt(line, atM))).toBeLessThan(60);
      expect(await drawn(page)).toEqual(EVERYTHING);
      expect(app.spoken.slice(saidBefore).join()).toMatch(/left|right|exit|destination|arrive/i);
    }).toPass({ intervals: [200], timeout: 30_000 });
  }
}

test('8. a downloaded route has its map and voice offline, also after a reload and a new tile address', async ({
  app,
  page,
}) => {
  test.slow();
  const track = trackOf('commute-alt0');
  await app.open({ at: track.line.points[0] });
  await downloadWhole(app, track);
  await clearCache(app);

  await app.setOffline(true);
  await app.standIn.stop();
  await rideOffline(app, page, track);
  expect(app.spoken.join()).toMatch(/ onto \w/);
  await app.shot('offline-ride');
  for (const button of ['Ride menu', 'Stop', 'End ride', 'Save']) await app.tap(button);
  await expect(page.getByRole('tablist')).toBeVisible();

  // Weeks later the app is opened once with a connection, and then cold without the service.
  app.standIn.services.tiles = tilesOfBuild('20260419_001001_pt');
  await app.standIn.restart();
  await app.setOffline(false);
  await page.reload();
  await expect.poll(async () => (await drawn(page)).roads).toBe(true);
  await clearCache(app);
  await app.standIn.stop();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await expect.poll(async () => (await drawn(page)).roads).toBe(true);
  await app.setOffline(true);
  await rideOffline(app, page, track);
  await app.shot('offline-ride-dark');
});

test('a download that loses the service says how far it reaches, and goes on after a reload', async ({
  app,
  page,
}) => {
  const track = trackOf('long-trekking-alt0');
  app.expectsNetworkFailures = true;
  await app.open();
  const lastTile = tileAt(track.line.points.at(-1), 13);
  app.standIn.services.tiles = (request) =>
    request.url.pathname.endsWith(`/${tileKeyOf(lastTile)}.pbf`) ? { status: 500, body: '' } : tiles(request);
  await download(app, track);
  await expect(app.text('Download failed')).toBeVisible({ timeout: 30_000 });
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  await app.shot('offline-failed');

  app.standIn.services.tiles = tiles;
  await page.reload();
  await app.tab('Library');
  await expect(app.text(/^Map to km \d+ of 21 · Map service unavailable/)).toBeVisible();
  await openSaved(app, track);
  await app.tap('Offline map');
  await app.tap('Retry');
  await expect(app.text(READY)).toBeVisible({ timeout: 30_000 });
  await app.tap('Done');

  // 19a, and an overview below the pack's first zoom.
  await app.tap('Back');
  await clearCache(app);
  await app.setOffline(true);
  await openSaved(app, track);
  await expect.poll(async () => (await drawn(page)).route).toBe(true);
  for (const zoom of [7, 10, 14, 16]) {
    const { lat, lon } = track.line.points.at(-1);
    await frontMap(page).evaluate(({ map }, view) => void map.jumpTo(view), { center: [lon, lat], zoom });
    await expect.poll(() => drawn(page)).toMatchObject(zoom < 10 ? { route: true } : EVERYTHING);
  }
});

test('deleting a route removes its pack alone, and a pack that the browser evicts says so', async ({
  app,
  page,
}) => {
  const [kept, deleted] = [trackOf('town-short'), trackOf('town-roundabouts')];
  const packs = () =>
    page.evaluate(async () => (await caches.keys()).filter((name) => name.includes('/pack/')));
  await app.open();
  await downloadWhole(app, kept);
  await downloadWhole(app, deleted);
  await app.tab('Settings');
  await expect(app.text(/^Routes: 2 · /)).toBeVisible();
  await app.tab('Library');
  await app.tap(`Delete: ${deleted.id}`);
  await expect.poll(packs, { timeout: 20_000 }).toHaveLength(1);

  await expect(app.text(READY)).toBeVisible();
  await page.evaluate((name) => caches.delete(name), (await packs())[0]);
  await page.reload();
  await app.tab('Library');
  await expect(app.text('No map yet · Tiles are missing')).toBeVisible();

  await app.tab('Settings');
  await app.tap('Clear downloads');
  await app.tap('Delete');
  await expect.poll(packs).toEqual([]);
});

test.describe('on local services', () => {
  test.use({ usesLocalServices: true });

  test('the map asks for nothing, and a download says why it cannot start', async ({ app, page }) => {
    await app.open();
    await app.importGpx(trackOf('town-short').file);
    await expect.poll(() => drawn(page)).toEqual({ roads: false, labels: false, route: true });
    await app.tap('Download Offline');
    await expect(app.text('This build runs on local services')).toBeVisible();
    await expect(app.button('Download')).toBeDisabled();
    expect(app.standIn.requestsTo('tiles')).toEqual([]);
  });
});
