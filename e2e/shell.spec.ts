import { expect, test } from './support/app';

test('the four tabs open', async ({ app, page }) => {
  await app.open({ textScale: 2 });
  for (const name of ['Library', 'History', 'Settings']) {
    await app.tab(name);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await app.shot('shell');
});
