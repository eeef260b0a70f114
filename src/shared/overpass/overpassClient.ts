import PQueue from 'p-queue';
import { z } from 'zod';

import type { Job } from '@core/job';
import { type Bounds, Problem } from '@core/model';
import { parseReply, requestText, successBody } from '@shared/api';

const QUERY_TIMEOUT_S = 25;
/** The server may hold a request in its own queue for 15 s before it starts on it. */
const REPLY_TIMEOUT_S = QUERY_TIMEOUT_S + 20;
const PAUSE_AFTER_429_MS = 30_000;

const replySchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

/** Answers Overpass QL statements with the elements that they print. */
export type Overpass = (statements: string, signal?: AbortSignal) => Promise<unknown[]>;

export const overpassBox = ([west, south, east, north]: Bounds): string =>
  `(${[south, west, north, east].map((deg) => deg.toFixed(7)).join(',')})`;

export function* readElements<Element>(elements: unknown[], schema: z.ZodType<Element>): Job<Element[]> {
  const read: Element[] = [];
  for (const element of elements) {
    const { data } = schema.safeParse(element);
    if (data) read.push(data);
    yield;
  }
  // One odd element costs only itself, but a reply of nothing else must not pass for "none here".
  if (read.length === 0 && elements.length > 0) throw new Problem('problem.badReply');
  return read;
}

/**
 * The operators allow one request at a time and ask for a pause after a 429. A signal therefore cancels only
 * a request that has not been sent: the server would go on working on it beside the next.
 */
export function createOverpass(url: string): Overpass {
  const queue = new PQueue({ concurrency: 1 });
  let pausedUntilMs = 0;

  async function ask(statements: string, signal?: AbortSignal): Promise<unknown[]> {
    const pauseMs = Math.min(pausedUntilMs - Date.now(), PAUSE_AFTER_429_MS);
    if (pauseMs > 0) await new Promise((resume) => setTimeout(resume, pauseMs));
    if (signal?.aborted) throw new Problem('problem.cancelled');
    const data = `[out:json][timeout:${QUERY_TIMEOUT_S}];${statements}`;
    const reply = await requestText({ url, timeoutS: REPLY_TIMEOUT_S, form: { data } });
    if (reply.status === 429) pausedUntilMs = Date.now() + PAUSE_AFTER_429_MS;
    const { elements, remark } = parseReply(successBody(reply), replySchema);
    // A query that ran out of time or memory still has status 200, with some or none of its elements.
    if (remark?.includes('error')) throw new Problem('problem.timeout');
    return elements;
  }

  return (statements, signal) => queue.add(() => ask(statements, signal), { throwOnTimeout: true });
}
