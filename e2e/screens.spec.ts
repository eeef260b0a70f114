import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';

test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark', locale: 'de-DE' });

test('Map, Route Ready and Settings fit a small dark phone in German at twice the text size', async ({
  app,
  page,
}) => {
  async function check(name) {
    await app.shot(`small-${name}`);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)).map(({ id }) => id),
    ).toEqual([]);
  }
  await app.open({ textScale: 2 });
  const map = page.getByTestId('map');
  await expect
    .poll(() => map.evaluate((canvas) => canvas.map?.queryRenderedFeatures().length ?? 0))
    .toBeGreaterThan(10);
  await check('map');
  await app.tab('Optionen');
  await check('settings');
  await app.tab('Karte');
  await page.getByLabel('Wohin?').first().fill('Schaan');
  await app
    .button(/Schaan/)
    .first()
    .click();
  await app.tap(/^Berechnen|^Route berechnen/);
  await expect(page.getByRole('radio', { name: /^Route C/ })).toBeAttached();
  await expect(app.button('Start')).toBeInViewport({ ratio: 1 });
  await check('route-ready');
});
