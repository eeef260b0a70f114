import fc from 'fast-check';

import { Problem } from '@core/model';

import { coordinatesText, linkIn, readCoordinates, readRouteLink } from './index';

const seeded = { seed: 3, numRuns: 300 };

describe('pasted coordinates', () => {
  test.each([
    '47.1392, 9.5215',
    '47.1392,9.5215',
    ' (47.1392  9.5215)\n',
    '47.1392; 9.5215',
    '47,1392 9,5215',
    '47,1392, 9,5215',
    '47,1392,9,5215',
    '47.1392° N, 9.5215° E',
    'N 47.1392 O 9.5215',
    '47.1392n9.5215e',
    '9.5215E 47.1392N',
    `47°08'21.1"N 9°31'17.4"E`,
    '47° 8′ 21.1″ N, 9° 31′ 17.4″ E',
    'N47° 08.352 E009° 31.290',
  ])('%s is Vaduz', (text) => {
    expect(readCoordinates(text)).toEqual({
      lat: expect.closeTo(47.1392, 4),
      lon: expect.closeTo(9.5215, 4),
    });
  });

  test.each(['-33.9, -70.6', '−33.9 −70.6', '33.9S 70.6W', `S 33°54' W 70°36'`])(
    '%s is south and west',
    (text) => {
      expect(readCoordinates(text)).toEqual({ lat: expect.closeTo(-33.9), lon: expect.closeTo(-70.6) });
    },
  );

  test.each(['', 'Landstrasse 12', '9490 12', '47.1392', 'N 47 S 9', `47°61' 9°10'`, '12 Elm St, 5'])(
    '"%s" is left to the address search',
    (text) => expect(readCoordinates(text)).toBeUndefined(),
  );

  test('what the app writes, it reads', () => {
    const deg = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
    fc.assert(
      fc.property(deg(90), deg(180), (lat, lon) => {
        const read = readCoordinates(coordinatesText({ lat, lon }));
        expect(read).toEqual({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
      }),
      seeded,
    );
  });
});

describe('route links', () => {
  const [A, B, C] = [
    { lat: 47.1, lon: 9.5 },
    { lat: 47.2, lon: 9.52 },
    { lat: -47.3, lon: -9.54 },
  ];
  const OSM = 'https://www.openstreetmap.org';

  test.each([
    [
      'https://brouter.de/brouter-web/#map=12/47.15/9.5/standard&lonlats=9.5,47.1;9.52,47.2;-9.54,-47.3',
      [A, B, C],
    ],
    ['https://bikerouter.de/#map=9/47/9/osm&lonlats=9.5%2C47.1%7C9.52%2C47.2', [A, B]],
    ['Ride this: bikerouter.de/#lonlats=9.5,47.1|9.52,47.2. See you!', [A, B]],
    ['https://brouter.m11n.de/#map=1/2/3&amp;lonlats=9.5,47.1,d;9.52,47.2,Hut', [A, { ...B, label: 'Hut' }]],
    [`${OSM}/directions?engine=fossgis_osrm_bike&route=47.1%2C9.5%3B47.2%2C9.52#map=13/1/2`, [A, B]],
    [`${OSM}/directions?route=%3B47.2%2C9.52`, [{ query: '' }, B]],
    [`${OSM}/directions?route=47.1%2C9.5%3B`, [A, { query: '' }]],
    [`${OSM}/directions?from=47.1%2C+9.5&to=St%C3%A4dtle+1`, [A, { query: 'Städtle 1' }]],
    ['http://osm.org/?mlat=47.1&mlon=9.5#map=17/1/2', [A]],
    ['geo:47.1,9.5', [A]],
    ['Meet at geo:47.1, 9.5 at six', [A]],
    ['GEO:-47.3,-9.54,450;u=10?z=15', [C]],
    ['geo:0,0?q=47.2,9.52(Caf%C3%A9 (old))', [{ ...B, label: 'Café (old)' }]],
    ['geo:47.1,9.5?q=Bakery', [{ ...A, label: 'Bakery' }]],
    ['geo:0,0?q=Vaduz+castle', [{ query: 'Vaduz castle' }]],
  ])('%s', (link, places) => {
    expect(linkIn(link)).toBeDefined();
    expect(readRouteLink(link).places).toEqual(places);
  });

  test.each([
    ['cxb-gravel', 'gravel'],
    ['trekking-noferries', 'trekking-noferries'],
    ['fastbike-verylowtraffic', 'fastbike-lowtraffic'],
    ['car-fast', undefined],
    ['shortest', undefined],
  ])('the profile %s becomes %s, and points of interest become waypoints', (name, profile) => {
    const link = readRouteLink(
      `https://bikerouter.de/#lonlats=9.5,47.1;9.52,47.2&profile=${name}&pois=9.5,47.1,Tap`,
    );
    expect(link).toMatchObject({ profile, waypoints: [{ ...A, name: 'Tap' }] });
  });

  test.each([
    ['https://maps.app.goo.gl/abc', 'unknown'],
    ['https://www.komoot.com/tour/1', 'unknown'],
    ['https://openstreetmap.org.example.com/?mlat=1&mlon=2', 'unknown'],
    ['https://brouter.de/brouter-web/#map=12/47.15/9.5/standard', 'empty'],
    [`${OSM}/#map=13/47.1/9.5`, 'empty'],
    ['geo:0,0', 'empty'],
    ['https://bikerouter.de/#lonlats=9.5,47.1;9.52', 'broken'],
    ['https://bikerouter.de/#lonlats=9.5,47.1;9.52,', 'broken'],
    [`${OSM}/directions?route=47.1%2C9.5%3B47.2%2C`, 'broken'],
    ['geo:91,9', 'broken'],
    ['geo:%E0%A4%A', 'broken'],
    [`https://bikerouter.de/#lonlats=${'9.5,47.1;'.repeat(101)}`, 'tooMany'],
  ])('link %# is explained', (link, reason) => {
    expect(() => readRouteLink(link)).toThrow(`planner.link.${reason}`);
  });

  test.each([
    'St. Luzi-Strasse 3',
    'Hauptstr.12/3',
    'Frankfurt a.M./Oder',
    'Geo Museum',
    'St.Gallen/Bruggen',
  ])('"%s" is no link', (text) => {
    expect(linkIn(text)).toBeUndefined();
  });

  test('a damaged link gives places on the earth or a message', () => {
    const starts = fc.constantFrom(
      'geo:',
      'geo:0,0?q=',
      `${OSM}/directions?route=`,
      'https://brouter.de/#lonlats=',
    );
    const rest = fc.string({ unit: fc.constantFrom(...'0123456789.,;|%&=()-?# a\n') });
    fc.assert(
      fc.property(starts, rest, (start, tail) => {
        let places = [];
        try {
          places = readRouteLink(start + tail).places;
        } catch (error) {
          return error instanceof Problem;
        }
        return places.every(({ lat = 0, lon = 0 }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      }),
      seeded,
    );
  });
});
