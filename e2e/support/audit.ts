import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { layoutFaults } from './layoutFaults';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };
const MODAL = '[aria-modal=true]';
const SETTLE_TRIES = 15;
const SETTLE_STEP_MS = 400;

const EVERY_VIEW = [SMALL, USUAL].flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme })),
);

const look = (language, textScale, views) => ({
  name: `${language}-x${textScale}`,
  language,
  textScale,
  views,
  /** For `test.use`. */
  options: { locale: language === 'de' ? 'de-DE' : 'en-GB', ...views[0] },
});

/**
 * Language and text size need a page load each, so a look is a test; its views change on the live page.
 * The two hardest run by default, and all sixteen with ALL_LOOKS=1.
 */
export const LOOKS = process.env.ALL_LOOKS
  ? ['en', 'de'].flatMap((language) => [1, 2].map((textScale) => look(language, textScale, EVERY_VIEW)))
  : [
      look('de', 2, [{ viewport: SMALL, colorScheme: 'dark' }]),
      look('en', 1, [{ viewport: SMALL, colorScheme: 'light' }]),
    ];

async function axeFaults(page, isRiding) {
  // Legacy mode spares axe a second page, which takes longer than the check.
  const { violations } = await new AxeBuilder({ page })
    .include((await page.locator(MODAL).count()) > 0 ? MODAL : 'html')
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { 'color-contrast-enhanced': { enabled: isRiding } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`),
    );
}

/**
 * Saves a picture of the screen in front and checks its names, targets, contrast and layout.
 * `mayTruncate` matches texts from riders and maps that are allowed to end in an ellipsis.
 */
export async function auditScreen(page, name, { isRiding = false, mayTruncate } = {}) {
  const measure = () => page.evaluate(layoutFaults, { targetPx: isRiding ? 56 : 48, mayTruncate });
  let faults = await measure();
  // Sheets and toasts may still be sliding in.
  for (let tries = 0; faults.length > 0 && tries < SETTLE_TRIES; tries += 1) {
    await page.waitForTimeout(SETTLE_STEP_MS);
    faults = await measure();
  }
  faults.push(...(await axeFaults(page, isRiding)));
  await page.screenshot({ path: `test-results/shots/${name}.png` });
  expect.soft(faults, name).toEqual([]);
}

/** Audits the screen in each view of a look, and leaves the page in the first. */
export async function auditLook(page, { name: lookName, views }, name, options) {
  for (const { viewport, colorScheme } of views.toReversed()) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resume) => requestAnimationFrame(() => setTimeout(resume))));
    await auditScreen(page, `${name}-${lookName}-${viewport.width}-${colorScheme}`, options);
  }
}
