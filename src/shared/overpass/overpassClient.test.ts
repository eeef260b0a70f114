import { createOverpass } from '.';

const json = (body, status = 200) => new Response(JSON.stringify(body), { status });
const NOTHING = { elements: [] };

let fetchSpy;
beforeEach(() => {
  jest.useFakeTimers();
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => json(NOTHING));
});
afterEach(() => {
  jest.useRealTimers();
  fetchSpy.mockRestore();
});

const sentQueries = () => fetchSpy.mock.calls.map(([, { body }]) => new URLSearchParams(body).get('data'));

test('requests go in turn, even after a cancel, and a cancelled one that waits is never sent', async () => {
  const overpass = createOverpass('http://127.0.0.1/');
  const cancel = new AbortController();
  let answerFirst;
  fetchSpy.mockReturnValueOnce(new Promise((resolve) => (answerFirst = resolve)));
  const all = Promise.allSettled([
    overpass('a;', cancel.signal),
    overpass('b;', cancel.signal),
    overpass('c;'),
  ]);
  cancel.abort();
  await jest.advanceTimersByTimeAsync(1000);
  expect(fetchSpy).toHaveBeenCalledTimes(1);
  answerFirst(json(NOTHING));
  expect((await all).map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(sentQueries()).toEqual(['[out:json][timeout:25];a;', '[out:json][timeout:25];c;']);
});

test('after a 429 the next request waits for 30 s', async () => {
  const overpass = createOverpass('http://127.0.0.1/');
  fetchSpy.mockResolvedValueOnce(json({}, 429));
  await expect(overpass('a;')).rejects.toThrow('problem.busy');
  const next = overpass('b;');
  await jest.advanceTimersByTimeAsync(29_000);
  expect(fetchSpy).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  await expect(next).resolves.toEqual([]);
});

test.each([
  ['a page of HTML', new Response('<html></html>'), 'problem.badReply'],
  ['a partial answer', json({ elements: [{}], remark: 'runtime error: out of memory' }), 'problem.timeout'],
  ['a refusal', json({}, 406), 'problem.refused'],
])('%s is a failure', async (_, reply, code) => {
  fetchSpy.mockResolvedValueOnce(reply);
  await expect(createOverpass('http://127.0.0.1/')('a;')).rejects.toThrow(code);
});
