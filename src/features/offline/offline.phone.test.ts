import { bytesOf, reachOf } from '@core/offline';
import { resetWorld, templateOf, usedBytes, world } from '@test/fakes/offlineManager';
import {
  config,
  crossing,
  launchApp,
  records,
  routeOf,
  settled,
  stage,
  STYLE_URL,
} from '@test/support/offlineApp';

test('19a. three weeks and three tile addresses later, a cold start in flight mode has the map', async () => {
  let app = await launchApp();
  await app.download(stage);
  expect(app.status(stage)).toMatch(/^Ready offline: map, cues and street names · \d/);
  expect(bytesOf(app.packOf(stage.id))).toBe(usedBytes());
  expect([...world.regions.values()][0]).toMatchObject({ mapStyle: STYLE_URL, minZoom: 10, maxZoom: 16 });
  const { find, replace } = world.transforms[0];
  expect('http://127.0.0.1:1/planet'.replace(new RegExp(find), replace)).toBe(
    'http://127.0.0.1:1/planet/week1',
  );
  expect(templateOf('week1')).not.toMatch(new RegExp(find));

  world.build = 'week4';
  app = await launchApp();
  await app.download(crossing);
  app = await launchApp({ isOnline: false });
  await app.checkPack(stage.id);
  expect([app.packOf(stage.id).status, app.canDraw(stage), app.canDraw(crossing)]).toEqual([
    'done',
    true,
    true,
  ]);
  expect(await settled(app.savedRoutes.open(stage.id))).toMatchObject({
    isRefined: true,
    instructions: [{ type: 'arrive' }],
  });
});

test('once the last pack is gone, the next one and the map both take the new address', async () => {
  const app = await launchApp();
  await app.download(crossing);
  await app.removePack(crossing.id);
  world.build = 'week2';
  await app.download(crossing);
  expect([app.packOf(crossing.id).tileTemplate, app.canDraw(crossing)]).toEqual([templateOf('week2'), true]);
});

test('records that have outlived the tile database hold no address', async () => {
  await (await launchApp()).download(stage);
  resetWorld();
  world.build = 'week2';
  const app = await launchApp();
  await app.download(crossing);
  await app.checkPack(stage.id);
  expect([app.canDraw(crossing), app.status(stage)]).toEqual([true, 'No map yet · Tiles are missing']);
});

describe.each([
  ['19c. storage fills', 'Storage is full', () => (world.capacityBytes = usedBytes() + 50_100_000)],
  [
    'the disk drops writes without a word',
    'Download stalled',
    () => Object.assign(world, { capacityBytes: usedBytes(), hidesFullDisk: true }),
  ],
  ['the connection is lost', 'Connection lost', (app) => app.setOnline(false)],
  ['the service goes down', 'Map service unavailable', () => (world.isReachable = false)],
  ['nothing arrives', 'Download stalled', () => (world.isSilent = true)],
  ['the rider cancels', 'Paused', (app) => void app.cancelDownload(stage.id)],
  ['the app is killed', 'Interrupted', null],
])('when %s at 60 %%', (_, cause, breakIt) => {
  test('the pack is kept, says how far it reaches, and goes on from there after a restart', async () => {
    let app = await launchApp();
    const ended = app.begin(stage);
    await app.runUntil(stage, 0.59 * stage.distanceM);
    if (breakIt) {
      breakIt(app);
      await settled(ended);
      expect([...world.regions.values()].filter(({ run }) => run)).toEqual([]);
    }
    Object.assign(world, { capacityBytes: 8e9, isSilent: false });
    app = await launchApp();
    await app.checkPack(stage.id);
    expect(app.packOf(stage.id).status).toBe('failed');
    expect(app.status(stage)).toMatch(new RegExp(`^Map to km (29|34) of 49 · ${cause}$`));

    const kept = new Set(world.files.keys());
    world.requests = [];
    await app.download(stage);
    expect([app.packOf(stage.id).status, app.canDraw(stage), world.regions.size]).toEqual(['done', true, 10]);
    expect(world.requests.filter((key) => kept.has(key))).toEqual([]);
  });
});

test('an error that passes does not end the download, and a skipped 404 still reads as ready', async () => {
  world.isNotFound = (key) => key === 'font 7';
  let app = await launchApp();
  const ended = app.begin(stage);
  await app.runUntil(stage, 1);
  world.isReachable = false;
  await jest.advanceTimersByTimeAsync(10_000);
  world.isReachable = true;
  await settled(ended);
  app = await launchApp();
  await app.checkPack(stage.id);
  expect(app.packOf(stage.id).status).toBe('done');
});

test('a service that has no tile at all is never shown as ready', async () => {
  world.isNotFound = (key) => key.startsWith('tile ');
  const app = await launchApp();
  await app.download(crossing);
  expect(app.status(crossing)).toMatch(/^No map yet · /);
});

test('a download stops at 200 MB, and the estimate for the next has learnt the size of tiles', async () => {
  world.tileBytes = 1_000_000;
  const app = await launchApp();
  expect((await settled(app.expectedPackSize(stage))).stopsAtM).toBeNull();
  await app.download(stage);
  expect(app.status(stage)).toMatch(/^Map to km \d+ of 49 · 200 MB limit reached$/);
  expect(usedBytes()).toBeLessThan(240e6);
  expect(
    (
      await settled(
        app.expectedPackSize(
          routeOf('far', [
            [0, 0],
            [300_000, 0],
          ]),
        ),
      )
    ).stopsAtM,
  ).toBeLessThan(200_000);
});

test('Retry after the limit goes on from there, and stops again after another 200 MB', async () => {
  world.tileBytes = 2_000_000;
  const reached = [];
  for (let app = await launchApp(); app.packOf(stage.id)?.status !== 'done' && reached.length < 9;) {
    const before = usedBytes();
    app = await launchApp();
    await app.download(stage);
    expect(usedBytes() - before).toBeLessThan(300e6);
    reached.push(reachOf(app.packOf(stage.id)));
  }
  expect(reached.length).toBeGreaterThan(1);
  expect(reached.at(-1)).toBeCloseTo(stage.distanceM, -1);
  expect(new Set(world.requests).size).toBe(world.requests.length);
});

test('records that cannot be read for a while cost no download its tiles', async () => {
  await (await launchApp()).download(stage);
  world.build = 'week2';
  records.isUnreadable = true;
  const app = await launchApp();
  records.isUnreadable = false;
  await app.download(crossing);
  expect([app.packOf(stage.id).status, app.canDraw(stage), app.canDraw(crossing)]).toEqual([
    'done',
    true,
    true,
  ]);
});

test('a damaged record costs neither the other downloads nor the map', async () => {
  let app = await launchApp();
  await settled(Promise.all([app.begin(stage), app.begin(crossing)]));
  records.entries.set('v1/pack/stage', '{"routeId":"sta');
  records.entries.set('v1/tileAddress', '{"styleU');
  app = await launchApp();
  await app.checkPack(crossing.id);
  expect([app.packOf(stage.id), app.packOf(crossing.id).status, app.canDraw(crossing)]).toEqual([
    undefined,
    'done',
    true,
  ]);
});

test('18a. the service is not called from the background, nor again after each dead spot', async () => {
  const app = await launchApp({ appState: 'background' });
  expect(fetch).not.toHaveBeenCalled();
  app.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  world.build = 'week2';
  [false, true].forEach(app.setOnline);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.address().tileTemplate).toBe(templateOf('week1'));
});

test('a first launch without a connection gets its map when the connection comes', async () => {
  const app = await launchApp({ isOnline: false });
  app.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.address().tileTemplate).toBe(templateOf('week1'));
});

test('19d. removing one of two overlapping packs and clearing the cache leaves the other whole', async () => {
  const app = await launchApp();
  await settled(Promise.all([app.begin(stage), app.begin(crossing)]));
  await app.removePack(stage.id);
  await require('./services/packDriver').packDriver.clearBrowsingCache();
  await app.checkPack(crossing.id);
  expect([app.packOf(stage.id), app.canDraw(stage)]).toEqual([undefined, false]);
  expect([app.packOf(crossing.id).status, app.canDraw(crossing)]).toEqual(['done', true]);
  await app.removeAllPacks();
  expect(usedBytes()).toBe(0);
});

test('a pack that the device has lost part of says so, and Retry mends it', async () => {
  const app = await launchApp();
  await app.download(stage);
  world.regions.delete('pack-4');
  await app.checkPack(stage.id);
  expect(app.status(stage)).toBe('Map to km 19 of 49 · Tiles are missing');
  await app.download(stage);
  expect([app.packOf(stage.id).status, world.regions.size]).toEqual(['done', 10]);
});

test('removing a pack while it downloads leaves nothing, nor does a route deleted just before a crash', async () => {
  let app = await launchApp();
  await app.download(crossing);
  void app.begin(stage);
  await app.runUntil(stage, 1);
  await settled(app.removePack(stage.id));
  await app.savedRoutes.remove(crossing.id);
  app = await launchApp();
  expect([app.packOf(stage.id), app.packOf(crossing.id), world.regions.size]).toEqual([
    undefined,
    undefined,
    0,
  ]);
});

test('a route that cannot be saved gets no pack', async () => {
  const app = await launchApp();
  await settled(app.startDownload(stage, async () => false));
  expect([app.packOf(stage.id), world.regions.size]).toEqual([undefined, 0]);
});

test('on local services nothing is requested', async () => {
  config.usesLocalServices = true;
  await launchApp();
  await expect(require('@features/map').fetchTile({ z: 14, x: 1, y: 1 })).rejects.toThrow(
    'map.noTileService',
  );
  expect(fetch).not.toHaveBeenCalled();
});
