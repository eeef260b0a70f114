import { z } from 'zod';

import { listen } from '@tools/web/listen';

import { requestBytes, requestJson, requestText, withQuery } from '.';

let server;
const answer = async (listener) => (server = await listen(listener)).origin;
const schema = z.object({ ok: z.boolean() });

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

test('text stays text in a query and in a form', async () => {
  const url = await answer((request, response) => {
    response.write(`${request.headers['user-agent']}\n${request.url}\n`);
    request.pipe(response);
  });
  const text = 'a&b=c #ü';
  const { body } = await requestText({
    url: withQuery(`${url}/?key=1`, { q: text }),
    timeoutS: 5,
    form: { text },
  });
  const [agent, path, form] = body.split('\n');
  expect(agent).toMatch(/^BikeTurnByTurn\/\d/);
  expect(Object.fromEntries(new URL(path, url).searchParams)).toEqual({ key: '1', q: text });
  expect(new URLSearchParams(form).get('text')).toBe(text);
});

test.each([
  [429, '', 'problem.busy'],
  [406, '', 'problem.refused'],
  [200, '<html>', 'problem.badReply'],
  [200, '{"ok":"yes"}', 'problem.badReply'],
])('status %i with body "%s" is %s', async (status, body, code) => {
  const url = await answer((_, response) => response.writeHead(status).end(body));
  await expect(requestJson({ url, timeoutS: 5 }, schema)).rejects.toMatchObject({ code });
});

test('a reply that stalls half-way times out, and a cancelled one does not', async () => {
  const url = await answer((_, response) => response.write('{'));
  await expect(requestText({ url, timeoutS: 0.05 })).rejects.toMatchObject({ code: 'problem.timeout' });
  await expect(requestText({ url, timeoutS: 5, signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'problem.cancelled',
  });
});

test('bytes arrive whole, however they are cut, and a reply with none is empty', async () => {
  const url = await answer((request, response) => {
    if (request.url === '/none') return response.writeHead(204).end();
    response.write('ab', () => setTimeout(() => response.end('cde')));
  });
  expect(Buffer.from((await requestBytes({ url, timeoutS: 5 })).body).toString()).toBe('abcde');
  expect((await requestBytes({ url: `${url}/none`, timeoutS: 5 })).body.byteLength).toBe(0);
});

test.each([requestText, requestBytes])('a reply of over 50 MB is refused', async (request) => {
  const url = await answer((_, response) => response.end(Buffer.alloc(50_000_001, ' ')));
  await expect(request({ url, timeoutS: 60 })).rejects.toMatchObject({ code: 'problem.badReply' });
});

describe('on Android, where a body that breaks off reads as if it were complete', () => {
  beforeEach(() => {
    const { fetch: realFetch } = globalThis;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (...request) => {
      const response = await realFetch(...request);
      const [text, arrayBuffer] = [response.text.bind(response), response.arrayBuffer.bind(response)];
      return Object.assign(response, {
        text: () => text().catch(() => '{'),
        arrayBuffer: () => arrayBuffer().catch(() => new ArrayBuffer(1)),
      });
    });
  });

  test('half a tile is no tile', async () => {
    const url = await answer((_, response) => response.write('half', () => response.destroy()));
    await expect(requestBytes({ url, timeoutS: 5 })).rejects.toMatchObject({ code: 'problem.unreachable' });
  });

  test('a stall is still a timeout', async () => {
    const url = await answer((_, response) => response.write('{'));
    await expect(requestText({ url, timeoutS: 0.2 })).rejects.toMatchObject({ code: 'problem.timeout' });
  });
});
