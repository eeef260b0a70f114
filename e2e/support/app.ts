import { existsSync, writeSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { sharedPath } from '@tools/sharedPath';
import { startStandIn } from '@tools/standIn/server';
import { chromiumPath } from '@tools/web/chromium';

import { serveBuild } from './build';

export { expect };

export const VADUZ = { lat: 47.1392, lon: 9.5215 };

/** Marks a test that also holds with every service down, and so runs without `../shared`. */
export const SELF_CONTAINED = { tag: '@selfContained' };

const hasWorld = existsSync(sharedPath('world'));

/** Headless Chromium has no voice and no vibrator, so the page records both. */
function recordSignals() {
  window.speechSynthesis.speak = (utterance) => {
    window.recordSpoken(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event('end')), 50);
  };
  navigator.vibrate = (pattern) => Boolean(window.recordBuzz(pattern));
}

async function openApp(page, context, standIn, origin) {
  const cdp = await context.newCDPSession(page);
  const app = {
    standIn,
    origin,
    cdp,
    spoken: [],
    buzzes: [],
    /** Lets the browser's own "Failed to load resource" pass, for tests that break a service. */
    expectsNetworkFailures: false,
    /** Matches an error that the test causes on purpose. */
    expectedFault: null,
    async open({ at = VADUZ, textScale = 1, path = '/' } = {}) {
      if (at) {
        await context.grantPermissions(['geolocation', 'screen-wake-lock']);
        await app.moveTo(at);
      }
      await cdp.send('Page.enable');
      await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      await page.goto(origin + path);
      await expect(page.getByRole('tablist')).toBeAttached();
    },
    moveTo: ({ lat, lon, speedMps, courseDeg, accuracyM = 5, altitudeM }) =>
      cdp.send('Emulation.setGeolocationOverride', {
        latitude: lat,
        longitude: lon,
        accuracy: accuracyM,
        speed: speedMps,
        heading: courseDeg,
        altitude: altitudeM,
      }),
    async setOffline(isOffline) {
      app.expectsNetworkFailures = true;
      await context.setOffline(isOffline);
    },
    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    tap: (name) => app.button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    /** Text on the screen in front; screens beneath stay in the page. */
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    /** Picks a path, or `{ name, mimeType, buffer }`, through Import GPX. */
    async importGpx(file, label = 'Import GPX') {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.button(label).first().click(),
      ]);
      await chooser.setFiles(file);
    },
    shot: (name) => page.screenshot({ path: `test-results/shots/${name}.png` }),
  };
  await page.exposeFunction('recordSpoken', (text) => app.spoken.push(text));
  await page.exposeFunction('recordBuzz', (pattern) => app.buzzes.push(pattern));
  await page.addInitScript(recordSignals);
  return app;
}

export const test = base.extend({
  requirements: [
    async ({}, run, info) => {
      const lacksWorld = !hasWorld && !info.tags.includes(SELF_CONTAINED.tag);
      const missing = (!chromiumPath && 'Chromium') || (lacksWorld && '../shared');
      if (missing && process.env.CI) throw new Error(`Browser tests need ${missing}`);
      if (missing) writeSync(2, `Skipped without ${missing}: ${info.title}\n`);
      info.skip(Boolean(missing));
      await run();
    },
    { auto: true },
  ],

  /** Set with `test.use` to get the app of `npm run start:local`. */
  usesLocalServices: [false, { option: true }],

  app: async ({ page, context, usesLocalServices }, run) => {
    const standIn = await startStandIn();
    const site = await serveBuild(standIn.origin, usesLocalServices);
    const app = await openApp(page, context, standIn, site.origin);
    app.expectsNetworkFailures = !hasWorld;
    if (!hasWorld) await standIn.stop();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => {
      const isExpected = app.expectsNetworkFailures && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isExpected)
        faults.push(`${message.text()} ${message.location().url}`);
    });
    context.on('request', (request) => {
      if (!/^(data:|(blob:)?http:\/\/127\.0\.0\.1:)/.test(request.url()))
        faults.push(`left loopback: ${request.url()}`);
    });
    await run(app);
    await page.close();
    await Promise.all([standIn.stop(), site.close()]);
    expect(faults.filter((fault) => !app.expectedFault?.test(fault))).toEqual([]);
  },
});
