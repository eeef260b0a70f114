import type { z } from 'zod';

import { Problem } from '@core/model';

import { userAgentHeader } from './userAgent';

export interface HttpRequest {
  url: string;
  timeoutS: number;
  signal?: AbortSignal;
  /** Sent as a POST. */
  form?: Record<string, string>;
}

export interface HttpReply<Body> {
  status: number;
  body: Body;
}

export const withQuery = (url: string, query: Record<string, string>): string =>
  `${url}${url.includes('?') ? '&' : '?'}${new URLSearchParams(query).toString()}`;

async function send<Body>(
  { url, timeoutS, signal, form }: HttpRequest,
  read: (response: Response) => Promise<Body>,
): Promise<HttpReply<Body>> {
  const deadline = new AbortController();
  const abort = (): void => deadline.abort();
  const timer = setTimeout(abort, timeoutS * 1000);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      headers: { ...userAgentHeader, ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }) },
      body: form && new URLSearchParams(form).toString(),
      credentials: 'omit',
      signal: deadline.signal,
    });
    return { status: response.status, body: await read(response) };
  } catch (cause) {
    // Expo's fetch reports an abort like any other failure, so only the signals tell them apart.
    if (signal?.aborted) throw new Problem('problem.cancelled');
    throw new Problem(deadline.signal.aborted ? 'problem.timeout' : 'problem.unreachable', {}, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export const requestText = (request: HttpRequest): Promise<HttpReply<string>> =>
  send(request, (response) => response.text());

export const requestBytes = (request: HttpRequest): Promise<HttpReply<ArrayBuffer>> =>
  send(request, (response) => response.arrayBuffer());

export function successBody<Body>({ status, body }: HttpReply<Body>): Body {
  if (status === 429 || status === 503 || status === 504) throw new Problem('problem.busy', { status });
  if (status < 200 || status > 299) throw new Problem('problem.refused', { status });
  return body;
}

export function parseReply<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Problem('problem.badReply', {}, { cause });
  }
}

export const requestJson = async <Value>(request: HttpRequest, schema: z.ZodType<Value>): Promise<Value> =>
  parseReply(successBody(await requestText(request)), schema);
