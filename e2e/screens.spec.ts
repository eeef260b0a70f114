import { chooseLanguage, t } from '@shared/i18n';
import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';
import { auditLook, LOOKS } from './support/audit';

const THREE_STOPS =
  'https://bikerouter.de/#lonlats=9.5215,47.1392;9.5094,47.166;9.5425,47.2184;9.52,47.21;9.56,47.2408';

const starting = (text) => new RegExp(`^${text}`);
const refusal = (body) => () => ({ status: 400, body });

/** Keeps a service's replies back until the returned function is called. */
function hold({ standIn: { services } }, name) {
  const working = services[name];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  services[name] = (request) => released.then(() => working(request));
  return release;
}

for (const look of LOOKS)
  test.describe(look.name, () => {
    test.use(look.options);
    test.beforeEach(({ app }) => {
      chooseLanguage([look.options.locale]);
      app.expectsNetworkFailures = true;
    });

    test('without a location, Settings, About and each state of planning are whole', async ({
      app,
      page,
    }) => {
      const audit = (name) => auditLook(page, look, name);
      const picker = page.getByRole('dialog');
      await app.open({ ...look, at: null });
      await expect(app.button(t('home.turnOn'))).toBeAttached();
      await audit('map-location-off');

      await app.tab(t('home.tabs.Settings'));
      await page.getByRole('radio', { name: t('settings.imperial') }).click();
      await app.tap(t('settings.farther', { cue: t('settings.cue.first') }));
      await expect(app.text(/^1.675\sft$/)).toBeVisible();
      await audit('settings');
      await app.tap(starting(t('settings.about.title')));
      await expect(app.text(t('settings.about.attention'))).toBeVisible();
      await audit('about');
      await app.tap(t('common.back'));

      await app.tab(t('home.tabs.Map'));
      await app.tap(t('home.plan'));
      await app.tap(starting(t('planner.destination')));
      app.standIn.services.photon = refusal('');
      await picker.getByRole('textbox').fill('Nowhere');
      await expect(app.button(t('common.retry'))).toBeVisible();
      await audit('search-failed');
      await app.tap(t('planner.onMap'));
      await audit('pin-picker');
      await picker.getByRole('button', { name: t('common.back') }).click();

      await picker.getByRole('textbox').fill(THREE_STOPS);
      app.standIn.services.brouter = refusal('via1-position not mapped in existing datafile');
      await app.tap(t('planner.reorder'));
      await app.tap(t('planner.calculate'));
      await expect(app.button(t('common.retry'))).toBeInViewport({ ratio: 1 });
      await audit('planner-failed');

      await page.getByRole('switch', { name: t('planner.roundTrip') }).click();
      await app.tap(t('planner.moreProfiles'));
      await app.setOffline(true);
      await expect(app.text(t('planner.offline'))).toBeInViewport();
      await expect(app.button(t('planner.calculate'))).toBeDisabled();
      await expect(app.button(t('planner.calculate'))).toBeInViewport({ ratio: 1 });
      await audit('planner-offline');
    });

    test('the Map and each state of Route Ready are whole', async ({ app, page }) => {
      const audit = (name) => auditLook(page, look, name);
      await app.open(look);
      await expect(app.button(t('home.locate'))).toBeVisible();
      await audit('map');
      await page.getByRole('textbox').fill('Triesenberg');
      const match = app.button(/^Triesenberg/).first();
      await expect(match).toBeVisible();
      await audit('search');
      await match.click();

      await app.tap(t('planner.calculate'));
      await expect(page.getByRole('radio', { name: /^Route C/ })).toBeAttached();
      await expect(app.text(t('weather.credit'))).toBeAttached();
      await expect(app.button(t('routeReady.start'))).toBeInViewport({ ratio: 1 });
      await audit('route-ready');
      await app.tap(t('routeReady.turns'));
      await expect(page.getByTestId('sheet').getByText(/Rathausgasse/)).toBeAttached();
      await audit('turns');
      await app.tap(t('common.close'));

      await app.tap(t('offline.download'));
      await audit('download-prompt');
      const releaseTiles = hold(app, 'tiles');
      await app.tap(t('offline.confirm'));
      await expect(page.getByTestId('sheet').getByRole('progressbar')).toBeAttached();
      if (process.env.ALL_LOOKS) await audit('download-running');
      releaseTiles();
      await expect(app.button(t('common.done'))).toBeAttached();
      await audit('download-done');
      const credits = await app.text(t('map.credits')).boundingBox();
      const sheet = await page.getByTestId('sheet').getByRole('heading').boundingBox();
      expect(credits.y + credits.height).toBeLessThan(sheet.y - 24);
      await app.tap(t('common.done'));

      await app.tap(t('common.back'));
      await app.tap(t('common.back'));
      await expect(app.button(t('home.openRoute'))).toBeVisible();
      await audit('map-with-route');
    });

    if (process.env.ALL_LOOKS)
      test('a dropped pin, a toast and a tour without weather are whole', async ({ app, page }) => {
        const audit = (name) => auditLook(page, look, name);
        app.standIn.services.forecast = refusal('');
        await app.open(look);
        await page.getByTestId('map').click({ position: { x: 100, y: 120 }, button: 'right' });
        await expect(app.button(t('home.pin.stop'))).toBeAttached();
        await audit('map-pin');
        await app.tap(t('common.close'));
        await page.getByRole('textbox').fill('https://maps.app.goo.gl/abcdefgh');
        await expect(page.getByTestId('toast')).toBeVisible();
        await audit('toast');
        await app.tap(t('common.close'));
        await app.importGpx(sharedPath('gpx/eurovelo-6.gpx'), t('home.importGpx'));
        await expect(app.text(t('weather.unavailable'))).toBeAttached();
        await audit('tour');
        await app.tap(t('offline.download'));
        await expect(app.button(t('offline.confirm'))).toBeEnabled();
        await audit('tour-over-limit');
      });
  });
