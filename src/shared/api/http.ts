import type { z } from 'zod';

import { Problem } from '@core/model';

import { userAgentHeader } from './userAgent';

/** Parsing more would take more memory than a phone gives an app. */
const MAX_REPLY_LENGTH = 50_000_000;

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
    const body = await read(response);
    // On Android, an abort ends the reading with what has come so far, as if that were all.
    if (deadline.signal.aborted) throw new Error('Aborted while reading');
    return { status: response.status, body };
  } catch (cause) {
    if (cause instanceof Problem) {
      abort();
      throw cause;
    }
    // Expo's fetch reports an abort like any other failure, so only the signals tell them apart.
    if (signal?.aborted) throw new Problem('problem.cancelled');
    throw new Problem(deadline.signal.aborted ? 'problem.timeout' : 'problem.unreachable', {}, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function checkLength(length: number): void {
  if (length > MAX_REPLY_LENGTH) throw new Problem('problem.badReply');
}

async function textOf(response: Response): Promise<string> {
  const text = await response.text();
  checkLength(text.length);
  return text;
}

/** On Android only the stream tells of a connection that broke, and half a tile can read like a whole one. */
async function bytesOf({ body }: Response): Promise<ArrayBuffer> {
  const reader = body?.getReader();
  const pieces: { at: number; piece: Uint8Array }[] = [];
  let length = 0;
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    pieces.push({ at: length, piece: next.value });
    checkLength((length += next.value.length));
  }
  const bytes = new Uint8Array(length);
  for (const { at, piece } of pieces) bytes.set(piece, at);
  return bytes.buffer;
}

export const requestText = (request: HttpRequest): Promise<HttpReply<string>> => send(request, textOf);

export const requestBytes = (request: HttpRequest): Promise<HttpReply<ArrayBuffer>> => send(request, bytesOf);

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
