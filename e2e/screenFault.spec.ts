import { expect, SELF_CONTAINED, test } from './support/app';

/** The riding screen formats the arrival time on every fix; cues do not. */
const breakClock = (page, isBroken) =>
  page.evaluate((broken) => {
    window.soundFormat ??= Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format');
    const faulty = {
      configurable: true,
      get() {
        throw new Error('Broken on purpose');
      },
    };
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', broken ? faulty : window.soundFormat);
  }, isBroken);

test(
  'a render error shows a way out, and guidance and recording go on',
  SELF_CONTAINED,
  async ({ app, page }) => {
    app.expectedFault = /Broken on purpose/;
    await app.open();
    await app.tap('Demo Route');
    await page.getByRole('radio', { name: '20×' }).click();
    await breakClock(page, true);
    await expect(app.text('Guidance and recording go on.')).toBeVisible();
    await app.shot('screen-fault');
    const spokenBefore = app.spoken.length;
    await expect.poll(() => app.spoken.length).toBeGreaterThan(spokenBefore + 1);

    await app.tap('Go to the map');
    await breakClock(page, false);
    await app.tap('Back to your ride');
    await expect(page.getByTestId('cue')).toBeVisible();

    await breakClock(page, true);
    await expect(app.button('Stop the ride')).toBeVisible();
    await breakClock(page, false);
    await app.tap('Stop the ride');
    await app.tap('Save');
    await expect(app.text('Ride saved')).toBeVisible();
  },
);
