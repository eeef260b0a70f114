import { chooseLanguage, t } from '@shared/i18n';

import { expect, test } from './support/app';
import { auditLook, auditScreen, LOOKS } from './support/audit';

for (const look of LOOKS)
  test.describe(look.name, () => {
    test.use(look.options);
    test.beforeEach(() => chooseLanguage([look.options.locale]));

    test('Map, Route Ready and Settings are whole', async ({ app, page }) => {
      await app.open(look);
      await auditScreen(page, `map-${look.name}`);
      await page.getByRole('tab').last().click();
      await auditLook(page, look, 'settings');
      await page.getByRole('tab').first().click();
      await page.getByRole('textbox').first().fill('Schaan');
      await app
        .button(/Schaan/)
        .first()
        .click();
      await app.tap(t('planner.calculate'));
      await expect(page.getByRole('radio', { name: /^Route C/ })).toBeAttached();
      await auditLook(page, look, 'route-ready');
    });
  });
