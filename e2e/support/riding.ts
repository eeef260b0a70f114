import { bearingAt, moveBy, pointAt } from '@core/geometry';

import { expect } from './app';

const STEP_M = 40;
const SPEED_MPS = 8;

const pointXml = (tag, { lat, lon, ele, name }) =>
  `<${tag} lat="${lat}" lon="${lon}">${ele ? `<ele>${ele}</ele>` : ''}${name ? `<name>${name}</name>` : ''}</${tag}>`;

/** A file for `app.importGpx`, with a segment for each run of points. */
export function gpxOf(name, runs, waypoints = []) {
  const segments = runs.map(
    (run) => `<trkseg>${run.map((each) => pointXml('trkpt', each)).join('')}</trkseg>`,
  );
  const marks = waypoints.map((each) => pointXml('wpt', each));
  const xml = `<gpx version="1.1">${marks.join('')}<trk><name>${name}</name>${segments.join('')}</trk></gpx>`;
  return { name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(xml) };
}

function paintOnRequest(isMapDark) {
  window.isMapDark = isMapDark;
  const { prototype } = WebGL2RenderingContext;
  for (const name of ['drawElements', 'drawArrays', 'clear']) {
    const draw = prototype[name];
    prototype[name] = function (...values) {
      if (!window.isMapDark) draw.apply(this, values);
    };
  }
}

/** Painting maps in software takes most of a test's time. Only the full run of looks has them in its pictures. */
export const spareMapPainting = (page) => page.addInitScript(paintOnRequest, !process.env.ALL_LOOKS);

function noteFixes() {
  const { watchPosition, clearWatch } = Geolocation.prototype;
  window.watches = new Set();
  Geolocation.prototype.watchPosition = function (onFix, ...rest) {
    const hear = (position) => {
      onFix(position);
      window.heardLat = position.coords.latitude;
      window.onHeard?.();
    };
    const id = watchPosition.call(this, hear, ...rest);
    window.watches.add(id);
    return id;
  };
  Geolocation.prototype.clearWatch = function (id) {
    clearWatch.call(this, id);
    window.watches.delete(id);
    window.onHeard?.();
  };
}

function heardFix(lat) {
  window.isMapDark = true;
  return new Promise((resolve) => {
    window.onHeard = () => (window.heardLat === lat || window.watches.size === 0) && resolve();
    window.onHeard();
  });
}

/** Rides by the browser's geolocation, faster than the clock. Call it before the page opens. */
export async function riderOn(app, page) {
  // Taking over the clock of an open page would set its running animations back in time.
  await page.clock.install();
  await spareMapPainting(page);
  await page.addInitScript(noteFixes);
  let nowMs = 0;
  const rider = {
    async report(fix, afterS = STEP_M / SPEED_MPS) {
      nowMs = Math.max(nowMs + 1000 * afterS, (await page.evaluate(() => Date.now())) + 1000);
      await page.clock.setSystemTime(nowMs);
      await app.moveTo({ speedMps: SPEED_MPS, ...fix });
      await page.evaluate(heardFix, fix.lat);
    },
    /** After a fix the map is not painted. This paints it where it comes to rest. */
    showMap: () =>
      page
        .getByTestId('map')
        .last()
        .evaluate(async ({ map }) => {
          for (let tries = 0; tries < 40 && (map.isMoving() || !map.loaded()); tries += 1)
            await new Promise((resolve) => setTimeout(resolve, 50));
          window.isMapDark = false;
          map.redraw();
        }),
    /** Backwards if `toM` lies behind `fromM`. */
    async along(line, fromM, toM, { asideM = 0, ...fix } = {}) {
      const way = Math.sign(toM - fromM) || 1;
      for (let atM = fromM; way * (toM - atM) >= 0; atM += way * STEP_M) {
        const lineDeg = bearingAt(line, atM);
        const place = moveBy(pointAt(line, atM), asideM, lineDeg + 90);
        await rider.report({ ...place, courseDeg: (lineDeg + (way < 0 ? 180 : 0) + 360) % 360, ...fix });
      }
    },
    async stand(place, seconds) {
      for (let stoodS = 0; stoodS <= seconds; stoodS += 10)
        await rider.report({ ...moveBy(place, 0.5, stoodS * 9), speedMps: 0 }, 10);
    },
  };
  return rider;
}

/** Pans the riding map, as a finger would. */
export async function panMap(page) {
  const { x, y } = await page
    .getByRole('img', { name: /^(Your position|Dein Standort)/ })
    .last()
    .boundingBox();
  await page.mouse.move(x + 28, y + 28);
  await page.mouse.down();
  await page.mouse.move(x - 30, y + 10, { steps: 3 });
  await page.mouse.up();
}

export const expectCue = (page, text) => expect(page.getByTestId('cue')).toContainText(text);

export async function choose(app, menuItem) {
  await app.tap('Ride menu');
  await app.tap(menuItem);
}
