import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';

test('dragging along the profile reads off the route, and a climb in the list marks its foot', async ({
  app,
  page,
}) => {
  await app.open();
  await app.importGpx(sharedPath('gpx/ride-lollipop-hills.gpx'));
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await profile.hover();
  const { x, y, width, height } = await profile.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(app.text(/^At 28\.\d\skm: \d+\sm, -?\d+\s%$/)).toBeVisible();
  await app.shot('profile');

  const climb = app.button(/climb, .* up, after/).first();
  const [, foot] = /after (.*)$/.exec(await climb.getAttribute('aria-label'));
  await climb.click();
  await expect(app.text(`At ${foot}:`)).toBeVisible();
});
