import { readFileSync } from 'node:fs';

import { sharedPath } from '@tools/sharedPath';

import { expect, test } from './support/app';
import { copyOf } from './support/records';
import { storeBeforeLaunch } from './support/storage';

async function openWith(app, page, stored) {
  await storeBeforeLaunch(page, Object.fromEntries(stored));
  await app.open();
}

async function downloadOf(page, tap) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

const daysBack = (days) => new Date(Date.UTC(2026, 4, 30 - days, 12)).toISOString();

test('a library of 500 routes: swipe, Undo, rename, export and open', async ({ app, page }) => {
  const routes = Array.from({ length: 500 }, (_, number) =>
    copyOf('route-1', `r${number}`, { name: `Tour ${number}`, createdAt: daysBack(number) }),
  );
  await openWith(app, page, [...routes.flat(), ['v1/routes/index/torn', '{"summ']]);
  await app.tab('Library');
  await expect(app.text('500 saved routes')).toBeVisible();
  await expect(app.text('1 entry cannot be read.')).toBeVisible();
  expect(await app.button(/^Tour \d+,/).count()).toBeLessThan(20);

  const { x, y, width } = await app.button(/^Tour 1,/).boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 8 });
  await page.mouse.up();
  await expect(app.text('499 saved routes')).toBeVisible();
  await app.tap('Undo');

  await app.tap('Rename: Tour 1');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rhine & <Alps>');
  await app.tap('Save');
  const file = await downloadOf(page, () => app.tap('Export GPX: Rhine & <Alps>'));
  expect(file.name).toBe('Rhine & Alps.gpx');
  expect(file.text).toContain('<name>Rhine &amp; &lt;Alps&gt;</name>');

  await page.reload();
  await app.tab('Library');
  await app.tap(/^Rhine & <Alps>,/);
  await expect(app.button('Start')).toBeVisible();
});

test('a tour of 163 stages is imported, and three of them are saved', async ({ app, page }) => {
  await app.open();
  await app.tab('Library');
  await app.importGpx(sharedPath('gpx/eurovelo-6.gpx'));
  await app.tap(/^Choose stages/);
  await expect(app.button('Follow all 163 stages')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
  await page.getByRole('checkbox', { name: /^004/ }).click();
  await page.getByRole('checkbox', { name: /^002/ }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await app.tap('Follow stages 2–4');
  await expect(app.text('3 of 163 stages')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Saved')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^eurovelo-6 2–4,.* GPX$/)).toBeVisible();
});

test('a file that is cut off opens only after asking', async ({ app }) => {
  const buffer = readFileSync(sharedPath('gpx/brouter-web-route.gpx')).subarray(0, 15_000);
  await app.open();
  await app.tab('Library');
  await app.importGpx({ name: 'half.gpx', mimeType: 'application/octet-stream', buffer });
  await expect(app.text('This file is cut off')).toBeVisible();
  await app.tap('Open this part');
  await expect(app.button('Start')).toBeVisible();
});

test('History lists rides by date, shares one and deletes it after asking', async ({ app, page }) => {
  await openWith(app, page, [
    ...copyOf('ride-1', 'a', { name: 'Older', startedAt: daysBack(40) }),
    ...copyOf('ride-1', 'b', { name: 'Preview', startedAt: daysBack(0), isSimulated: true }),
    ...copyOf('ride-1', 'c', { startedAt: '2026-05-01T22:30:00.000Z' }),
  ]);
  await app.tab('History');
  await expect(app.button(/\skm, /)).toHaveText([
    /^Preview.*Simulated/,
    /^Home from work.*1 medal/,
    /^Older/,
  ]);

  await app.tap(/^Home from work/);
  await expect(app.text('Brunnen')).toBeVisible();
  const file = await downloadOf(page, () => app.tap('Share GPX'));
  expect(file.name).toBe('2026-05-02 Home from work.gpx');
  expect([file.text.match(/<trkseg>/g).length, file.text.match(/<time>/g).length]).toEqual([2, 3]);

  await app.tap('Delete ride');
  await app.tap('Delete');
  await expect(app.button(/\skm, /)).toHaveCount(2);
});
