import { lineOf } from '@core/geometry';

import { expect, test } from '../support/app';
import { riderOn } from '../support/riding';

const CLIMBING = { speedMps: 4 };

test.use({ deviceScaleFactor: 1.5 });

test('the README’s screenshots', async ({ app, page }) => {
  const firstReply = page.waitForResponse(/brouter/, { timeout: 0 });
  const rider = await riderOn(app, page);
  await page.clock.setSystemTime('2027-05-12T15:30:00Z');
  async function keep(name) {
    await page.waitForTimeout(2000);
    await rider.showMap();
    await page.screenshot({ path: `docs/screenshots/${name}.jpg`, quality: 82 });
  }
  await app.open();
  await keep('map');

  await page.getByLabel('Where to?').first().fill('Triesenberg');
  await app
    .button(/^Triesenberg/)
    .first()
    .click();
  await app.tap('Calculate');
  await expect(page.getByRole('radio', { name: /^Route B/ })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await keep('route-ready');

  const { coordinates } = (await (await firstReply).json()).features[0].geometry;
  const line = lineOf({ points: coordinates.map(([lon, lat]) => ({ lat, lon })), gaps: [] });
  await app.tap('Start');
  await app.tap('Close');
  await rider.along(line, 0, 320, CLIMBING);
  await keep('riding');

  await page.emulateMedia({ colorScheme: 'dark' });
  await rider.along(line, 360, 720, CLIMBING);
  await keep('climbing');
});
