import { SERVICES } from '@tools/standIn/server';

import { expect, test } from './support/app';
import { auditScreen } from './support/audit';

const type = (page, text) => page.getByRole('textbox', { name: 'Address or coordinates' }).fill(text);
const lastAsked = (app) => app.standIn.requestsTo('brouter').at(-1).url.searchParams;

test('points come by address, coordinates and pin, and failures keep them', async ({ app, page }) => {
  app.expectsNetworkFailures = true;
  await app.open();
  await app.tap('Plan');
  await expect(app.button('Calculate')).toBeDisabled();
  await app.shot('planner-empty');

  await app.tap(/^Destination/);
  app.standIn.services.photon = () => ({ status: 429, body: '' });
  await type(page, 'Weiherring 1');
  await expect(app.text('No results. The service is busy.')).toBeVisible();
  app.standIn.services.photon = SERVICES.photon;
  await app.tap('Retry');
  await expect(app.button(/^Weiherring 10,/)).toBeVisible();
  await auditScreen(page, 'planner-search');
  await app.tap(/^Weiherring 10,/);

  await app.tap('Add stop');
  await type(page, '47,166 9,5094');
  await app.tap(/Coordinates/);
  await app.tap('Add stop');
  await app.tap('Choose on map');
  await expect(async () => {
    await page
      .getByRole('dialog')
      .getByTestId('map')
      .click({ position: { x: 150, y: 250 } });
    await expect(app.button('Use this pin')).toBeEnabled({ timeout: 1000 });
  }).toPass();
  await expect
    .poll(() =>
      page
        .getByRole('dialog')
        .getByTestId('map')
        .evaluate(({ map }) => map.queryRenderedFeatures({ layers: ['road'] }).length),
    )
    .toBeGreaterThan(0);
  await app.shot('planner-pin');
  await app.tap('Use this pin');
  await app.tap('Reorder');
  await app.tap('Move Stop 2 up');
  await expect(app.button(/^Stop 2, 47.16600, 9.50940/)).toBeVisible();
  await page.getByRole('radio', { name: 'Cycle paths' }).click();

  app.standIn.services.brouter = () => ({
    status: 400,
    body: 'via1-position not mapped in existing datafile',
  });
  await app.tap('Calculate');
  await expect(app.text(/^Routing unavailable. There is no road or path near stop 1/)).toBeVisible();

  app.standIn.services.brouter = SERVICES.brouter;
  await app.tap('Retry');
  await expect(app.text(/has no “Cycle paths” profile/)).toBeVisible();
  expect(lastAsked(app).get('lonlats')).toMatch(
    /^9.5215,47.1392\|[\d.,]+\|9.5094,47.166\|9.542506,47.218484$/,
  );
});

test('a pasted link fills the Planner, and its route lists its turns and reverses', async ({ app, page }) => {
  await app.open({ at: null });
  const paste = (text) => page.getByRole('textbox', { name: 'Where to?' }).fill(text);
  await paste('https://maps.app.goo.gl/abc');
  await expect(app.text(/^This link cannot be read/)).toBeVisible();
  await app.tap('Close');

  await paste('https://bikerouter.de/#map=12/47/9/osm&lonlats=9.5094,47.166;9.56,47.2408&profile=cxb-gravel');
  await expect(page.getByRole('radio', { name: 'Gravel' })).toBeChecked();
  await app.tap('Calculate');
  await expect(app.text(/14.8\skm/)).toBeVisible();

  await app.tap('Turns');
  const turns = page.getByTestId('sheet');
  const arrival = turns.getByRole('button', { name: /destination, 14.8\skm$/ });
  await expect(async () => {
    await page.mouse.move(200, 700);
    await page.mouse.wheel(0, 5000);
    await expect(arrival).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await arrival.click();
  const centre = () =>
    page
      .getByTestId('map')
      .last()
      .evaluate(({ map }) => map.getCenter().lat);
  await expect.poll(centre).toBeCloseTo(47.2408, 3);
  await app.tap('Close');

  await app.tap('Reverse');
  await expect.poll(() => lastAsked(app).get('lonlats')).toBe('9.56,47.2408|9.5094,47.166');
  await expect(page.getByRole('heading', { name: /47\.16600, 9\.50940$/ })).toBeVisible();
});
