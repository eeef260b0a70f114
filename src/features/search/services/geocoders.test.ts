import { readFileSync } from 'node:fs';

import { chooseLanguage, explain } from '@shared/i18n';
import { answerFetchWith } from '@test/support/serviceFetch';
import { describeWithShared, sharedPath } from '@test/support/sharedData';
import { photon } from '@tools/standIn/photon';

import { localGeocoder } from './localGeocoder.service';
import { createPhoton } from './photon.service';

const geocoder = createPhoton('http://127.0.0.1/photon/api');
const labelsFor = async (text) => (await geocoder.search(text)).map(({ label }) => label);
const feature = (properties, lon = 9.5) => ({ geometry: { coordinates: [lon, 47] }, properties });
const answerWith = (...features) => answerFetchWith(() => ({ body: JSON.stringify({ features }) }));

afterEach(() => {
  jest.restoreAllMocks();
  chooseLanguage(['en']);
});

test('the text stays text, the language is one that Photon knows, and the position is rounded', async () => {
  const spy = answerWith();
  chooseLanguage(['de-CH']);
  await geocoder.search(' B&B #1 ', { near: { lat: 47.139234, lon: 9.521567 } });
  await geocoder.search('  ');
  expect(spy.mock.calls.map(([url]) => Object.fromEntries(new URL(url).searchParams))).toEqual([
    { q: 'B&B #1', limit: '8', lang: 'de', lat: '47.14', lon: '9.52' },
  ]);
});

test('labels come from whatever fields there are; pieces of one street and broken entries are left out', async () => {
  const street = { name: 'Ring', city: 'Au', postcode: '1;2;3' };
  answerWith(
    feature(street),
    feature(street, 9.501),
    feature(street, 11),
    feature({ name: 'Au', city: 'Au', state: 'Tirol', country: 'Austria' }),
    feature({ name: 'Bakery', street: 'Ring', housenumber: '2', postcode: '9490', city: 'Au' }),
    feature({}),
    { geometry: null },
  );
  expect(await labelsFor('x')).toEqual([
    'Ring, Au',
    'Ring, Au',
    'Au, Tirol, Austria',
    'Bakery, Ring 2, 9490 Au',
  ]);
});

test.each([
  [{ status: 400, body: '{"lang":[{"message":"no"}]}' }, /HTTP 400/],
  [{ status: 429, body: '' }, /busy/],
  [{ body: '<html>' }, /cannot be read/],
])('%j is explained', async (reply, message) => {
  answerFetchWith(() => reply);
  expect(await geocoder.search('Vaduz').catch(explain)).toMatch(message);
});

test('the local version matches its list without regard to case or accents', async () => {
  expect(await localGeocoder.search('STADT vad')).toMatchObject([
    { label: expect.stringMatching(/^Städtle/) },
  ]);
  expect(await localGeocoder.search('Paris')).toEqual([]);
});

describeWithShared('Photon replies', () => {
  test.each([
    ['photon-empty', undefined],
    ['photon-search-address', '10 Avenue Gambetta, 75020 Paris, France'],
    ['photon-search-paris', 'Paris, Île-de-France, France'],
  ])('%s', async (name, label) => {
    answerFetchWith(() => ({ body: readFileSync(sharedPath(`replies/${name}.json`)) }));
    expect((await labelsFor('x'))[0]).toBe(label);
  });

  test('the stand-in finds an address of the region', async () => {
    answerFetchWith(photon);
    expect((await geocoder.search('dorfstr 24 triesen'))[0]).toEqual({
      label: 'Dorfstrasse 24, Triesen, Liechtenstein',
      lat: 47.107692,
      lon: 9.526155,
    });
  });
});
