import { readFileSync } from 'node:fs';

import { pointAt } from '@core/geometry';

import { expect, SELF_CONTAINED, test } from './support/app';
import { demoRoad } from './support/demoRoad';
import { riderOn } from './support/riding';
import { storeBeforeLaunch } from './support/storage';

// All that 0.1.0 had stored 800 m into a ride; never regenerated. Map data © OpenStreetMap contributors.
const DEVICE = JSON.parse(readFileSync('test/fixtures/formatOneDevice.json', 'utf8'));

test(
  'a device with format 1 resumes its ride and keeps rides, routes, places and settings',
  SELF_CONTAINED,
  async ({ app, page }) => {
    await storeBeforeLaunch(page, DEVICE);
    const rider = await riderOn(app, page);
    await page.clock.setSystemTime('2027-01-06T08:05:00Z');
    await app.open({ at: pointAt(demoRoad, 800) });
    await app.setOffline(true);
    await app.tap('Resume ride');
    await expect(page.getByTestId('cue')).toBeVisible();
    await rider.along(demoRoad, 840, 1080);
    await expect(page.getByRole('group', { name: /km left$/ })).toHaveAccessibleName(/^2\.0\skm/);
    for (const label of ['Ride menu', 'Stop', 'End ride', 'Save']) await app.tap(label);
    await expect(app.button(/^To work, .*, 1\.[01]\skm/)).toBeVisible();
    await expect(app.button(/^To work, .*, 410\sm/)).toBeVisible();

    await app.tab('Settings');
    await expect(page.getByRole('switch', { name: /^Haptics/ })).not.toBeChecked();
    await app.tab('Library');
    await app.button(/^To work, .*3\.1\skm/).click();
    await app.tap('Show POIs');
    await expect(app.button(/^Water, At .* off route/).first()).toBeVisible();
  },
);
