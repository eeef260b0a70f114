import { readFileSync } from 'node:fs';

import { lineOf } from '@core/geometry';
import { readGpx } from '@core/gpx';
import { finish } from '@core/job';
import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';
import { choose, expectCue, panMap, riderOn } from './support/riding';

test('a real GPX is ridden by geolocation, and a reload loses neither ride nor track', async ({
  app,
  page,
}) => {
  const file = sharedPath('gpx/ride-lezyne-town.gpx');
  const line = lineOf(finish(readGpx(readFileSync(file))));
  const rider = await riderOn(app, page);
  const figures = page.getByRole('group', { name: /km left$/ });
  async function ride(fromM, toM) {
    await rider.along(line, fromM, toM);
    await expect(figures).toHaveAccessibleName(`${((line.lengthM - toM) / 1000).toFixed(1)}\u00a0km left`);
  }

  await app.open({ at: line.points[0] });
  await app.importGpx(file);
  await app.tap('Start');
  await expect(app.text(/only in the foreground/)).toBeVisible();
  await ride(40, 400);

  const map = page.getByTestId('map').filter({ visible: true });
  await expect.poll(() => map.evaluate((canvas) => Boolean(canvas.map.getSource('route')))).toBe(true);
  await map.evaluate((canvas) => {
    canvas.sendings = 0;
    canvas.map.getSource('route').setData = () => (canvas.sendings += 1);
  });
  await ride(440, 1000);
  expect(await map.evaluate((canvas) => canvas.sendings)).toBe(0);
  expect(app.spoken.join()).toMatch(/In \d+ metres/);
  expect(app.spoken.join()).not.toMatch(/Off route/);

  await page.reload();
  await app.tap('Resume ride');
  await ride(1040, 1200);
  await choose(app, 'Stop');
  await app.tap('End ride');
  await expect(app.button('Discard')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('group', { name: /^Distance: 1\.[12]/ })).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Ride saved')).toBeVisible();
});

test('a simulated ride leaves its route, pauses, recentres and is marked in History', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.tap('Demo Route');
  await expect(app.text('Simulated ride')).toBeVisible();
  await app.setOffline(true);
  await page.getByRole('radio', { name: '5×' }).click();
  await app.tap('Leave route');
  await expectCue(page, 'Off route');

  await choose(app, 'Pause');
  await expectCue(page, 'Paused');
  await panMap(page);
  await app.tap('Recentre');
  await expect(app.button('Recentre')).toBeHidden();

  await app.tap('Resume');
  await choose(app, 'Stop');
  await app.tap('End ride');
  await app.tap('Save');
  await expect(page.getByRole('button', { name: /Simulated/ })).toBeVisible();
});
