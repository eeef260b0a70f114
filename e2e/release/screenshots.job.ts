import { lineOf } from '@core/geometry';

import { expect, test } from '../support/app';
import { rideAlong } from '../support/demoRoad';

test.use({ deviceScaleFactor: 1.5 });

async function keep(page, name) {
  const map = page.getByTestId('map').filter({ visible: true }).last();
  await expect.poll(() => map.evaluate((canvas) => canvas.map?.areTilesLoaded())).toBe(true);
  await page.waitForTimeout(2000);
  await page.screenshot({ path: `docs/screenshots/${name}.jpg`, quality: 82 });
}

test('the README’s screenshots', async ({ app, page }) => {
  const firstReply = page.waitForResponse(/brouter/, { timeout: 0 });
  await page.clock.install({ time: '2027-05-12T15:30:00Z' });
  await app.open();
  await keep(page, 'map');

  await page.getByLabel('Where to?').first().fill('Triesenberg');
  await app
    .button(/^Triesenberg/)
    .first()
    .click();
  await app.tap('Calculate');
  await expect(page.getByRole('radio', { name: /^Route B/ })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await keep(page, 'route-ready');

  const { coordinates } = (await (await firstReply).json()).features[0].geometry;
  const line = lineOf({ points: coordinates.map(([lon, lat]) => ({ lat, lon })), gaps: [] });
  await app.tap('Start');
  await app.tap('Close');
  await rideAlong(app, page, line, 0, 320);
  await keep(page, 'riding');

  await page.emulateMedia({ colorScheme: 'dark' });
  await rideAlong(app, page, line, 360, 1800);
  await keep(page, 'climbing');
});
