import { chooseLanguage, t } from '@shared/i18n';
import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';
import { auditLook, LOOKS } from './support/audit';
import { copyOf } from './support/records';
import { spareMapPainting } from './support/riding';
import { storeBeforeLaunch } from './support/storage';

const LONG_NAME = 'Feierabendrunde über den Rheindamm nach Schellenberg und zurück';
const mayTruncate = /^Feierabendrunde/;

const STORED = [
  ...copyOf('route-1', 'a', { name: LONG_NAME, distanceM: 128_400, gainM: 2140 }),
  ...copyOf('route-1', 'b', { source: 'gpx', hasElevation: false, createdAt: '2026-04-01T08:00:00.000Z' }),
  ...copyOf('ride-1', 'a', { name: LONG_NAME, distanceM: 128_400, gainM: 2140, movingTimeS: 25_000 }),
  ...copyOf('ride-1', 'b', { isSimulated: true, startedAt: '2026-04-01T08:00:00.000Z' }),
  ['v1/routes/index/torn', '{"summ'],
];

function failReads() {
  IDBObjectStore.prototype.getAllKeys = () => {
    throw new DOMException('The disk cannot be read.', 'UnknownError');
  };
}

for (const look of LOOKS)
  test.describe(look.name, () => {
    test.use(look.options);
    test.beforeEach(async ({ page }) => {
      chooseLanguage([look.options.locale]);
      await spareMapPainting(page);
    });

    test('Library, History and a ride are whole', async ({ app, page }) => {
      const audit = (name) => auditLook(page, look, name, { mayTruncate });
      await storeBeforeLaunch(page, Object.fromEntries(STORED));
      await app.open(look);
      await page.getByRole('tab').nth(1).click();
      await expect(app.text(LONG_NAME)).toBeVisible();
      await audit('library');
      await app.tap(`${t('library.rename')}: ${LONG_NAME}`);
      await audit('library-rename');
      await app.tap(t('common.cancel'));
      await page.getByRole('tab').nth(2).click();
      await expect(app.text(t('history.medals', { count: 1 }))).toBeVisible();
      await audit('history');
      await app.tap(mayTruncate);
      await expect(app.text('Brunnen')).toBeVisible();
      await audit('ride-detail');
    });

    if (!process.env.ALL_LOOKS && look.textScale === 1) return;

    test('Discover is whole', async ({ app, page }) => {
      await app.open(look);
      await app.tap(t('library.discover'));
      const route = app.button(/^Liechtensteiner Rheintalroute/);
      await expect(app.button(/ · /).first()).toBeVisible();
      await auditLook(page, look, 'discover');
      await app.button(/ · /).first().hover();
      while (!(await route.count())) await page.mouse.wheel(0, 200);
      await route.click();
      await page.getByRole('radio', { name: t('discover.stage') }).click();
      await auditLook(page, look, 'discover-stage');
      await app.tap(t('common.back'));
      await expect(route).toBeInViewport();
    });

    test('empty and failed lists, stages and a refused file are whole', async ({ app, page }) => {
      const audit = (name) => auditLook(page, look, name);
      await app.open(look);
      await page.getByRole('tab').nth(2).click();
      await expect(app.text(t('history.empty'))).toBeVisible();
      await audit('history-empty');
      await page.getByRole('tab').nth(1).click();
      await expect(app.text(t('library.empty'))).toBeVisible();
      await audit('library-empty');
      const broken = { name: 'tour.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from('<gpx/>') };
      await app.importGpx(broken, t('library.importGpx'));
      await expect(app.text(t('library.import.failed'))).toBeVisible();
      await audit('import-failed');
      await app.tap(t('common.close'));
      await app.importGpx(sharedPath('gpx/eurovelo-6.gpx'), t('library.importGpx'));
      await app.tap(new RegExp(`^${t('library.stages.title')}`));
      await page.getByRole('checkbox', { name: /^002/ }).click();
      await audit('stages');

      await page.addInitScript(failReads);
      await page.reload();
      await page.getByRole('tab').nth(1).click();
      await expect(app.text(t('library.couldNotList'))).toBeVisible();
      await audit('library-failed');

      await page.addInitScript(() => (IDBObjectStore.prototype.getAllKeys = () => ({})));
      await page.reload();
      await page.getByRole('tab').nth(1).click();
      await expect(app.text(t('common.loading'))).toBeVisible();
      await audit('library-loading');
    });
  });
