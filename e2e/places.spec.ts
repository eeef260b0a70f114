import { readSharedJson } from '@test/support/sharedData';

import { expect, test } from './support/app';
import { gpxOf } from './support/riding';

const busy = () => ({ status: 504, type: 'text/html', body: '<html></html>' });

const commute = () =>
  readSharedJson('world/brouter/replies/commute-alt0.geojson').features[0].geometry.coordinates;

async function openCommute(app) {
  const points = commute().map(([lon, lat]) => ({ lat, lon }));
  await app.open({ at: points[0] });
  await app.importGpx(gpxOf('To work', [points]));
}

test('9. water loaded once appears at once offline, after a restart', async ({ app, page }) => {
  const water = app.button(/^Water, At .* off route/).first();
  await openCommute(app);
  await app.tap('Save');
  expect(app.standIn.requestsTo('overpass')).toHaveLength(0);
  await app.tap('Show POIs');
  await expect(app.text('Tap a place to ride via it.')).toBeVisible();
  const firstWater = await water.getAttribute('aria-label');

  await page.reload();
  await app.tab('Library');
  await app.setOffline(true);
  await app
    .button(/^To work/)
    .first()
    .click();
  await expect(app.text('Weather unavailable')).toBeVisible();
  await app.tap('Show POIs');
  await expect(water).toHaveAttribute('aria-label', firstWater);
  expect(app.standIn.requestsTo('overpass')).toHaveLength(1);

  // 22b
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await page.getByRole('checkbox', { name: 'Toilets' }).click();
  await expect(app.text('These places are not downloaded')).toBeVisible();
});

test('failed places and weather say so and recover, and a place becomes a side trip', async ({
  app,
  page,
}) => {
  const { services } = app.standIn;
  const working = { ...services };
  Object.assign(services, { overpass: busy, forecast: busy });
  app.expectsNetworkFailures = true;
  await openCommute(app);
  await expect(app.text('Weather unavailable. The service is busy.')).toBeVisible();
  services.forecast = working.forecast;
  await app.tap('Retry');
  await expect(app.text('Weather data by Open-Meteo.com')).toBeVisible();

  await app.tap('Show POIs');
  await expect(app.text('Places may be missing. The service is busy.')).toBeVisible();
  services.overpass = working.overpass;
  await app.tap('Retry');
  await app
    .button(/^Water, At /)
    .first()
    .click();
  await expect(page.getByLabel('Stop 1: Water').last()).toBeAttached();
});

test('the ride menu lists the weather and the places ahead', async ({ app }) => {
  await openCommute(app);
  await app.tap('Start');
  await app.tap('Ride menu');
  await app.tap('Weather');
  await expect(app.text(/\d:\d\d.* · Here/)).toBeVisible();
  await expect(app.text(/\d:\d\d.* · [\d.]+\skm ahead/)).toBeVisible();
  await expect(app.text('Weather data by Open-Meteo.com')).toBeVisible();
  await app.button('Close').last().click();
  await app.tap('Ride menu');
  await app.tap('POIs');
  await expect(app.button(/^Water, .* ahead · .* off route/).first()).toBeVisible();
});

test('a discovered route is followed backwards as a stage', async ({ app, page }) => {
  await app.open();
  await app.tap('Discover Routes');
  await app.tap(/^Liechtensteiner Rheintalroute \(35\), Regional · 26/);
  await expect(app.button(/^Follow route \(25\.5\skm/)).toBeVisible();
  await page.getByRole('radio', { name: 'Stage' }).click();
  const tapped = await page
    .getByTestId('map')
    .filter({ visible: true })
    .evaluate(async ({ map }) => {
      while (map.isMoving()) await map.once('moveend');
      const { x, y } = map.project([9.505, 47.18]);
      return { x, y };
    });
  await page.getByTestId('map').filter({ visible: true }).click({ position: tapped });
  await expect(app.button(/^Follow route \(1\d\.\d\skm/)).toBeVisible();
  await page.getByRole('switch', { name: 'Reverse' }).click();
  await app.tap(/^Follow route \(1\d\.\d\skm/);
  await expect(page.getByRole('heading', { name: /^Liechtensteiner Rheintalroute \(35\), / })).toBeVisible();
  await expect(app.button('Start')).toBeVisible();
});
