import { distanceBetween, lineOf, moveBy, pointAt } from '@core/geometry';

import { expect, test, VADUZ } from './support/app';
import { choose, expectCue, gpxOf, riderOn } from './support/riding';

async function pickAddress(app, page, text) {
  await page.getByRole('textbox').last().fill(text);
  await app
    .button(new RegExp(`^${text}\\b`))
    .first()
    .click();
}

const askedPoints = (app) =>
  app.standIn
    .requestsTo('brouter')
    .at(-1)
    .url.searchParams.get('lonlats')
    .split('|')
    .map((pair) => ({ lon: +pair.split(',')[0], lat: +pair.split(',')[1] }));

const NORTH = moveBy(VADUZ, 1500, 0);
const outAndBack = lineOf({ points: [VADUZ, NORTH, VADUZ], gaps: [] });

async function startOutAndBack(app, page) {
  const rider = await riderOn(app, page);
  await app.open();
  await app.importGpx(gpxOf('There and back', [outAndBack.points]));
  await app.tap('Start');
  await rider.along(outAndBack, 0, 200);
  return rider;
}

test('the menu changes destination and stops, skips a stop and routes back to the start', async ({
  app,
  page,
}) => {
  const left = page.getByRole('group', { name: /m left$/ });
  const rider = await startOutAndBack(app, page);

  await choose(app, 'Change Destination/Stops');
  await expect(app.button('Update route')).toBeDisabled();
  await app.tap(/End of the route/);
  await pickAddress(app, page, 'Schaan');
  await app.tap('Add stop');
  await pickAddress(app, page, 'Triesen');
  await app.button('Back').last().click();
  await expect(app.text('Discard these changes?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Update route');
  await expect(left).toHaveAccessibleName(/^1\d\.\d\skm/);
  const [here, stop, destination] = askedPoints(app);
  expect(distanceBetween(here, pointAt(outAndBack, 200))).toBeLessThan(5);
  expect([stop.lat < VADUZ.lat, destination.lat > NORTH.lat]).toEqual([true, true]);

  await choose(app, 'Skip next stop');
  await expect(page.getByRole('alert').filter({ hasText: 'Stop skipped: Triesen' })).toBeVisible();
  await expect(left).toHaveAccessibleName(/^[34]\.\d\skm/);
  expect(askedPoints(app)).toEqual([here, destination]);

  await app.tap('Ride menu');
  await expect(app.button('Skip next stop')).toBeHidden();
  const { brouter } = app.standIn.services;
  app.standIn.services.brouter = () => ({ status: 503, body: '' });
  app.expectsNetworkFailures = true;
  await app.tap('Route Back to Start');
  await app.tap('Route back');
  await expect(app.text('Routing unavailable')).toBeVisible();
  await expect(left).toHaveAccessibleName(/^[34]\.\d\skm/);
  app.standIn.services.brouter = brouter;
  await app.tap('Retry');
  await expect(left).toHaveAccessibleName(/^\d+\sm/);
  expect(distanceBetween(askedPoints(app)[1], VADUZ)).toBeLessThan(5);

  await app.setOffline(true);
  await rider.along(outAndBack, 240, 400);
  await choose(app, 'Route Back to Start');
  await app.tap('Route back');
  await expect(app.text(/^Following your track back to the start: 400\sm/)).toBeVisible();
});

test('a place tapped on the way back is a stop only then, and a rest there earns a medal', async ({
  app,
  page,
}) => {
  const well = { ...moveBy(pointAt(outAndBack, 400), 10, 90), type: 'node', id: 1 };
  const elements = [{ ...well, tags: { amenity: 'drinking_water', name: 'Old well' } }];
  app.standIn.services.overpass = () => ({ body: JSON.stringify({ elements }) });
  const rider = await startOutAndBack(app, page);

  await choose(app, 'Settings');
  await page.getByRole('switch', { name: /^Medals/ }).click();
  await app.tap('Back to your ride');
  await choose(app, 'POIs');
  await expect(app.button(/^Old well/)).toHaveText([/200\sm ahead/, /2\.4\skm ahead/]);
  await app
    .button(/^Old well/)
    .last()
    .click();
  await rider.along(outAndBack, 240, 2480);
  expect(app.spoken.join()).not.toMatch(/reached your stop|skipped|Off route/);
  await expectCue(page, /120\smOld well/);

  await rider.along(outAndBack, 2520, 2600);
  await rider.stand(well, 80);
  await rider.report({ ...well, speedMps: 0 }, 40);
  await expect(app.text('Medal earned: Old well')).toBeVisible();
  await choose(app, 'Stop');
  await app.tap('End ride');
  await expect(page.getByRole('heading', { name: 'Medals' })).toBeVisible();
  await app.tap('Save');
  await app.tap(/^There and back, .*1 medal/);
  await expect(app.text('Old well')).toBeVisible();
});
