import { z } from 'zod';

import { listen } from '@tools/web/listen';

import { requestJson, requestText, withQuery } from '.';

let server;
const answer = async (listener) => (server = await listen(listener)).origin;
const schema = z.object({ ok: z.boolean() });

afterEach(() => server.close());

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
