import { toPosition } from '@core/geometry';
import { Problem, type RoutePoint, ROUTING } from '@core/model';
import { type HttpReply, requestText, successBody, withQuery } from '@shared/api';
import type { RouteOptions, Router } from '@shared/ports';
import { newStamp } from '@shared/utils';

import { readReply, refusalIn } from './brouter.parser';
import { distinctRoutes, isPlanning, runFor } from './plannedRoute.utils';
import { type ProfileChoice, substituteFor } from './profile.utils';

const BUSY_RETRIES = 2;
const BUSY_PAUSE_MS = 500;
/** A passing server fault looks like a missing profile, so that finding must not last. */
const MISSING_PROFILE_MS = 10 * 60_000;

type Query = Record<string, string>;

function queryFor(points: RoutePoint[], index: number, { headingDeg }: RouteOptions): Query {
  // The server takes -1 as a direction, and fails on a fraction.
  const hasHeading = headingDeg !== undefined && Number.isFinite(headingDeg) && headingDeg >= 0;
  return {
    lonlats: points.map((point) => toPosition(point).map((deg) => Number(deg.toFixed(6)))).join('|'),
    alternativeidx: String(index),
    format: 'geojson',
    timode: '2',
    ...(hasHeading && { heading: String(Math.round(headingDeg) % 360) }),
  };
}

const isBusy = ({ status, body }: HttpReply<string>): boolean =>
  status === 503 || refusalIn(body)?.code === 'problem.busy';

/** For a well-formed request, this is how the server says that it has no such profile. */
const lacksProfile = ({ status, body }: HttpReply<string>): boolean => status === 500 && body.trim() === '';

export function createBRouter(url: string): Router {
  const missingUntilMs = new Map<string, number>();
  let latest: Promise<unknown> = Promise.resolve();

  /** A full server kills its oldest request, so planning takes turns. A rider on the road never waits. */
  function sendInTurn(query: Query, options: RouteOptions): Promise<HttpReply<string>> {
    options.onRequest?.();
    const request = { url: withQuery(url, query), timeoutS: ROUTING.timeoutS, signal: options.signal };
    const reply = isPlanning(options) ? latest.then(() => requestText(request)) : requestText(request);
    latest = reply.catch(() => undefined);
    return reply;
  }

  async function send(query: Query, options: RouteOptions): Promise<HttpReply<string>> {
    for (let retries = 0; ; retries++) {
      const reply = await sendInTurn(query, options);
      if (!isBusy(reply) || retries === BUSY_RETRIES) return reply;
      if (isPlanning(options)) await new Promise((resume) => setTimeout(resume, BUSY_PAUSE_MS));
    }
  }

  async function sendWithProfile(
    query: Query,
    { name, variables }: ProfileChoice,
    options: RouteOptions,
  ): Promise<HttpReply<string> & { profile: string }> {
    const substitute = substituteFor(name);
    if (substitute && Date.now() < (missingUntilMs.get(name) ?? 0)) {
      return sendWithProfile(query, substitute, options);
    }
    const reply = await send({ ...query, profile: name, ...variables }, options);
    if (!substitute || !lacksProfile(reply)) return { ...reply, profile: name };
    const second = await sendWithProfile(query, substitute, options);
    if (!lacksProfile(second)) missingUntilMs.set(name, Date.now() + MISSING_PROFILE_MS);
    return second;
  }

  return {
    route: (points, wanted, alternatives, options = {}) =>
      distinctRoutes(alternatives, options, async (index) => {
        if (points.length < 2) throw new Problem('routing.tooFewPoints');
        const query = queryFor(points, index, options);
        const { profile, ...reply } = await sendWithProfile(query, { name: wanted }, options);
        const text = refusalIn(reply.body) ? reply.body : successBody(reply);
        const request = { points, profile, stamp: newStamp(), isLoop: options.isLoop };
        const route = await runFor(options, readReply(text, request));
        return profile === wanted ? route : { ...route, missingProfile: wanted };
      }),
  };
}
