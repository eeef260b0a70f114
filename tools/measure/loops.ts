// Usage: node tools/run.mjs tools/measure/loops.ts --router URL [--km 30] [--bearing 0] [--lats A,B] [--lons A,B]
//        [--profile P] [--record FILE.jsonl]
import { appendFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { turnBetween } from '@core/geometry';
import { finish } from '@core/job';
import { ROUND_TRIP, ROUTING, type Variant } from '@core/model';
import { headingOfLoop, loopPoints, turnsBack } from '@core/planning';
import { createBRouter } from '@features/routing/services/brouter.service';
import { findVariants } from '@features/routing/services/variants.service';
import { explain } from '@shared/i18n';

const { values } = parseArgs({
  options: {
    router: { type: 'string', default: '' },
    profile: { type: 'string', default: 'trekking' },
    record: { type: 'string' },
    km: { type: 'string', default: '30' },
    bearing: { type: 'string', default: '0' },
    lats: { type: 'string', default: '49.43,49.48,49.53' },
    lons: { type: 'string', default: '8.30,8.42,8.54,8.66' },
  },
});

/** Appends one exchange, without the per-point tables that the app does not read. */
async function record(file: string, url: string, reply: Response): Promise<void> {
  const text = await reply.text();
  const slim = (key: string, value: unknown): unknown =>
    ['messages', 'times'].includes(key) ? undefined : value;
  const exchange = {
    query: new URL(url).search,
    status: reply.status,
    body: reply.ok ? JSON.parse(text) : text,
  };
  appendFileSync(file, `${JSON.stringify(exchange, slim)}\n`);
}

async function measureLoops(): Promise<void> {
  if (!values.router) throw new Error('Give the address of a BRouter with --router.');
  const roundTrip = { distanceKm: Number(values.km), firstBearingDeg: Number(values.bearing) };
  const starts = values.lons
    .split(',')
    .flatMap((lon) =>
      values.lats.split(',').map((lat) => ({ lat: Number(lat), lon: Number(lon), label: '' })),
    );
  let requests = 0;
  const send = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    requests++;
    const reply = await send(url, options);
    if (values.record) await record(values.record, String(url), reply.clone());
    return reply;
  };

  const totals = {
    asked: starts.length * ROUTING.alternatives,
    within: 0,
    inDirection: 0,
    withSpur: 0,
    requests: 0,
    mostRequests: 0,
  };
  for (const start of starts) {
    requests = 0;
    const variants: Variant[] = [];
    const request = { points: loopPoints(start, []), profile: values.profile, roundTrip };
    const notice = await findVariants(createBRouter(values.router), request, (variant) =>
      variants.push(variant),
    ).catch(explain);
    const loops = variants.map(({ route, bearingDeg = 0 }) => {
      const [isWithin, isSpurred] = [
        Math.abs(route.distanceM / 1000 / roundTrip.distanceKm - 1) <= ROUND_TRIP.tolerance,
        finish(turnsBack(route)),
      ];
      totals.within += Number(isWithin);
      totals.withSpur += Number(isSpurred);
      const driftDeg = Math.round(turnBetween(bearingDeg, headingOfLoop(route)));
      totals.inDirection += Number(Math.abs(driftDeg) <= ROUND_TRIP.apartDeg / 2);
      return `${(route.distanceM / 1000).toFixed(1)} km at ${bearingDeg}° (lies ${driftDeg}° off)${isSpurred ? ' SPUR' : ''}`;
    });
    totals.requests += requests;
    totals.mostRequests = Math.max(totals.mostRequests, requests);
    console.log(`${start.lat},${start.lon}: ${requests} requests; ${loops.join('; ')} ${notice ?? ''}`);
  }
  console.log(JSON.stringify(totals));
}

void measureLoops();
