import { Problem } from '@core/model';

import {
  chooseLanguage,
  distanceQuantity,
  durationText,
  explain,
  heightQuantity,
  language,
  quantityText,
} from '.';
import { textsIn } from './resources';

const distance = (metres, units) => quantityText(distanceQuantity(metres, units)).replace('\u00a0', ' ');

const entriesOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : entriesOf(text, `${path}${key}.`),
  );

afterEach(() => chooseLanguage(['en-GB']));

test.each([
  [0, '0 m', '0 ft'],
  [23, '25 m', '80 ft'],
  [204, '200 m', '650 ft'],
  [996, '1.0 km', '0.6 mi'],
  [99_960, '100 km', '62.1 mi'],
  [6_090_000, '6,090 km', '3,784 mi'],
])('%i metres read as %s or %s', (metres, metric, imperial) => {
  expect([distance(metres, 'metric'), distance(metres, 'imperial')]).toEqual([metric, imperial]);
});

test('rounding leaves neither "-0" nor "60 min"', () => {
  expect(heightQuantity(-0.2, 'metric').value).toBe('0');
  expect(durationText(7190)).toBe('2 h 0 min');
  expect(durationText(383.55 * 3600)).toBe('384 h');
});

test("the first of the device's languages that the app speaks is taken", () => {
  chooseLanguage(['fr-FR', 'de-AT', 'en-US']);
  expect([language(), distance(1500, 'metric')]).toEqual(['de', '1,5 km']);
  chooseLanguage(['fr-FR']);
  expect(language()).toBe('en');
});

test('outside text in a message stays text', () => {
  const cause = '<b>& $t(common.save) {{status}}';
  expect(explain(new Error(cause))).toBe(`Something went wrong: ${cause}`);
  expect(explain(new Problem('problem.refused', { status: 406 }))).toContain('HTTP 406');
});

test('both languages have the same texts with the same blanks', () => {
  const blanksIn = (name) =>
    entriesOf(textsIn(name)).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]);
  expect(Object.fromEntries(blanksIn('de'))).toEqual(Object.fromEntries(blanksIn('en')));
});
