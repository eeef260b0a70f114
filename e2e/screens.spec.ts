import { chooseLanguage, t } from '@shared/i18n';
import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';
import { auditLook, LOOKS } from './support/audit';

const starting = (text) => new RegExp(`^${text}`);
const refusal =
  (body = '') =>
  () => ({ status: 400, body });
const STOPS_LINK =
  'https://bikerouter.de/#lonlats=9.5215,47.1392;9.5094,47.166;9.5425,47.2184;9.52,47.21;9.56,47.2408';

for (const look of LOOKS)
  test.describe(look.name, () => {
    test.use(look.options);
    test.beforeEach(() => chooseLanguage([look.options.locale]));
    const auditor = (page, area) => async (state, options) => {
      if (process.env.SLOW) await page.waitForTimeout(900);
      await auditLook(page, look, `${area}-${state}`, options);
    };
    const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView({ block: 'start' }));

    test('home', async ({ app, page }) => {
      const audit = auditor(page, 'home');
      app.expectsNetworkFailures = true;
      await app.open(look);
      await audit('1empty');
      const search = page.getByRole('textbox');
      await search.fill('Landstrasse');
      await expect(app.button(/^Landstrasse/).first()).toBeVisible();
      await audit('2results');
      app.standIn.services.photon = refusal();
      await search.fill('Nowhere');
      await expect(app.button(t('common.retry'))).toBeVisible();
      await audit('3failed');
      await search.fill('https://maps.app.goo.gl/abcdefgh');
      await audit('4toast');
      await page.getByTestId('toast').getByRole('button').click();
      await page.getByTestId('map').click({ position: { x: 100, y: 120 }, delay: 900 });
      await audit('5pin');
      await app.tab(t('home.tabs.Settings'));
      await audit('6settings');
      await scrollTo(app.text(t('settings.units')));
      await audit('7settings');
      await scrollTo(app.text(t('settings.storage')));
      await audit('8settings');
      await app.tap(starting(t('settings.about.title')));
      await audit('9about');
    });

    test('planner', async ({ app, page }) => {
      const audit = auditor(page, 'planner');
      app.expectsNetworkFailures = true;
      await app.open({ ...look, at: null });
      await expect(app.button(t('home.turnOn'))).toBeAttached();
      await audit('1off');
      await app.tap(t('home.plan'));
      await audit('2empty');
      await app.tap(starting(t('planner.destination')));
      await audit('3search');
      await app.tap(t('planner.onMap'));
      await audit('4pin');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.back') })
        .click();
      await page.getByRole('dialog').getByRole('textbox').fill(STOPS_LINK);
      await audit('5stops');
      app.standIn.services.brouter = refusal('via1-position not mapped in existing datafile');
      await app.tap(t('planner.calculate'));
      await expect(app.button(t('common.retry'))).toBeVisible();
      await audit('6failed');
      await page.getByRole('switch').click();
      await app.tap(t('planner.moreProfiles'));
      await audit('7loop');
      await app.setOffline(true);
      await audit('8offline');
    });

    test('ready', async ({ app, page }) => {
      const audit = auditor(page, 'ready');
      app.expectsNetworkFailures = true;
      await app.open(look);
      await page.getByRole('textbox').fill('Triesenberg');
      await app
        .button(/^Triesenberg/)
        .first()
        .click();
      await app.tap(t('planner.calculate'));
      await expect(page.getByRole('radio', { name: /^Route B/ })).toBeAttached();
      await expect(app.text(t('routeReady.searching'))).toBeHidden();
      await audit('1variants');
      await scrollTo(page.getByRole('slider'));
      await audit('2profile');
      await scrollTo(app.text(t('weather.title')));
      await audit('3weather');
      await app.tap(t('offline.download'));
      await audit('4prompt');
      await app.tap(t('offline.confirm'));
      await audit('5running');
      await expect(app.button(t('common.done'))).toBeAttached({ timeout: 60000 });
      await audit('6done');
      await app.tap(t('common.done'));
      await scrollTo(app.button(t('routeReady.turns')));
      await audit('7actions');
      await app.tap(t('routeReady.turns'));
      await audit('8turns');
      await app.tap(t('common.close'));
      await app.tap(t('common.back'));
      await app.tap(t('common.back'));
      await audit('9loaded');
    });

    test('tour', async ({ app, page }) => {
      const audit = auditor(page, 'tour');
      app.expectsNetworkFailures = true;
      app.standIn.services.forecast = refusal();
      await app.open(look);
      await app.importGpx(sharedPath('gpx/eurovelo-19.gpx'), t('home.importGpx'));
      await expect(app.button(t('routeReady.start'))).toBeVisible();
      await audit('1top');
      await scrollTo(app.button(starting(t('routeReady.stages'))));
      await audit('2mid');
      await app.tap(starting(t('routeReady.stages')));
      await audit('3stages');
      await page.keyboard.press('Escape');
      await app.tap(t('offline.download'));
      await audit('4limit');
    });
  });
