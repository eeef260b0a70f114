import { lineOf, pointAt } from '@core/geometry';
import { chooseLanguage, t } from '@shared/i18n';

import { expect, test } from './support/app';
import { auditLook, LOOKS } from './support/audit';
import { demoRoad } from './support/demoRoad';
import { expectCue, gpxOf, panMap, riderOn, spareMapPainting } from './support/riding';
import { fillableStorage } from './support/storage';

const WAYPOINT = { ...pointAt(demoRoad, 900), name: 'Aussichtspunkt am Binnenkanal bei Bendern' };
const RUNS = [demoRoad.points.slice(0, 67), demoRoad.points.slice(86)];
const GAP_AT_M = lineOf({ points: RUNS[0], gaps: [] }).lengthM;
const RIDING = { isRiding: true, mayTruncate: /^Aussichtspunkt/ };
/** The least of the road ahead that must show between the cue and the rider, about 50 m. */
const ROAD_AHEAD_PX = 60;

async function expectRoadAhead(page, name) {
  const roadPx = async () => {
    const cue = await page.getByTestId('cue').boundingBox();
    const rider = await page
      .getByRole('img', { name: t('map.rider') })
      .last()
      .boundingBox();
    const dashboard = await page.getByTestId('dashboard').boundingBox();
    const riderY = rider.y + rider.height / 2;
    return riderY + 20 < dashboard.y ? riderY - cue.y - cue.height : 0;
  };
  await expect.poll(roadPx, { message: name }).toBeGreaterThan(ROAD_AHEAD_PX);
}

async function setOff(app, page, look) {
  const rider = await riderOn(app, page);
  await app.open({ ...look, at: demoRoad.points[0] });
  await app.importGpx(gpxOf('Feierabendrunde', RUNS, [WAYPOINT]), t('home.importGpx'));
  await app.tap(t('routeReady.start'));
  async function audit(name, text) {
    await expect(app.text(text)).toBeVisible();
    await expectRoadAhead(page, name);
    if (process.env.ALL_LOOKS) await rider.showMap();
    await auditLook(page, look, `ride-${name}`, RIDING);
  }
  return { rider, audit };
}

for (const look of LOOKS)
  test.describe(look.name, () => {
    test.use(look.options);
    test.slow(look.views.length > 1);
    test.beforeEach(() => chooseLanguage([look.options.locale]));

    test('every riding state is whole and leaves the road in view', async ({ app, page }) => {
      const { rider, audit } = await setOff(app, page, look);
      await app.tap(t('common.close'));
      await rider.along(demoRoad, 0, 200);
      await audit('turn', 'Doktor Albert');
      await rider.along(demoRoad, 240, 560);
      await rider.along(demoRoad, 520, 360);
      await audit('wrong-way', t('ride.sign.wrongWay.title'));
      await rider.along(demoRoad, 400, 680);
      await rider.along(demoRoad, 720, 720, { accuracyM: 80 });
      await audit('weak-signal', t('ride.weakSignal'));

      if (process.env.ALL_LOOKS) {
        await rider.stand(pointAt(demoRoad, 740), 50);
        await audit('auto-paused', t('ride.autoPaused'));
      }

      app.expectsNetworkFailures = true;
      app.standIn.services.brouter = () => ({ status: 503, body: '' });
      await rider.along(demoRoad, 760, 960);
      await rider.along(demoRoad, 1000, 1120, { asideM: 70 });
      await audit('routing-failed', t('guidance.routingUnavailable'));
      await app.setOffline(true);
      await rider.along(demoRoad, 1160, GAP_AT_M + 200);
      await audit('gap', t('ride.inGap'));
      await rider.along(demoRoad, GAP_AT_M + 240, 2700);
      await rider.showMap();
      await panMap(page);
      await audit('climb', t('ride.destination'));
      await app.tap(t('ride.recentre'));
      await rider.along(demoRoad, 2740, 3100);
      await audit('arrived', t('ride.sign.arrived.title'));
    });

    test('the menu, its panels, the pause and a summary that cannot be saved are whole', async ({
      app,
      page,
    }) => {
      const fill = await fillableStorage(page);
      const { rider, audit } = await setOff(app, page, look);
      const open = async (key, text, closeKey) => {
        await app.tap(t('ride.menu'));
        await app.tap(t(`ride.${key}`));
        await expect(app.text(text)).toBeVisible();
        await auditLook(page, look, `ride-${key}`, RIDING);
        await app.button(t(closeKey)).last().click();
      };
      await rider.along(demoRoad, 0, 200);
      await app.tap(t('ride.menu'));
      await auditLook(page, look, 'ride-menu', RIDING);
      await app.tap(t('ride.pause'));
      await audit('paused', t('ride.sign.paused.hint'));
      await open('weather', 'Open-Meteo', 'common.close');
      await open('places', t('pois.tapToAdd'), 'common.close');
      await open('changeStops', t('ride.routeEnd'), 'common.back');

      await page.reload();
      await expect(app.text(t('ride.interrupted'))).toBeVisible();
      await auditLook(page, look, 'ride-offer');
      await app.tap(t('ride.saveSoFar'));
      await fill(true);
      await app.tap(t('common.save'));
      await expect(app.text(t('ride.saveFailed'))).toBeInViewport();
      await auditLook(page, look, 'ride-summary');
    });

    if (!process.env.ALL_LOOKS && look.textScale === 1) return;

    test('the demo leaves the road in view', async ({ app, page }) => {
      await spareMapPainting(page);
      await app.open(look);
      await app.tap(t('home.demo'));
      await expectCue(page, 'Sankt Luzi');
      await expectRoadAhead(page, 'demo');
      await auditLook(page, look, 'ride-demo', RIDING);
    });

    if (!process.env.ALL_LOOKS) return;

    for (const [name, at, textKey] of [
      ['searching', null, 'ride.sign.searching.title'],
      ['far', { lat: 47.05, lon: 9.1 }, 'ride.offline'],
    ])
      test(`a start is whole: ${name}`, async ({ app, page }) => {
        await app.open({ ...look, at });
        await app.importGpx(gpxOf('Feierabendrunde', RUNS), t('home.importGpx'));
        await app.setOffline(true);
        await app.tap(t('routeReady.start'));
        await expect(app.text(t(textKey))).toBeVisible();
        await auditLook(page, look, `ride-${name}`, RIDING);
      });
  });
