import { readFileSync } from 'node:fs';

import { bearingAt, lineOf, moveBy, pointAt } from '@core/geometry';

const STEP_M = 40;
const SPEED_MPS = 8;

export const demoRoad = lineOf({
  points: JSON.parse(readFileSync('assets/demo/route.json', 'utf8')).points,
  gaps: [],
});

/** Moves the browser's position and its clock, which must be installed before the page opens. */
export async function rideAlong(app, page, line, fromM, toM, asideM = 0) {
  for (let atM = fromM; atM <= toM; atM += STEP_M) {
    const courseDeg = bearingAt(line, atM);
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + (1000 * STEP_M) / SPEED_MPS);
    await app.moveTo({
      ...moveBy(pointAt(line, atM), asideM, courseDeg + 90),
      speedMps: SPEED_MPS,
      courseDeg,
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
