import fc from 'fast-check';

import { finish } from '@core/job';
import { GPX, Problem } from '@core/model';
import { explain } from '@shared/i18n';
import { at, through } from '@test/support/plane';
import { sampleStamp } from '@test/support/sampleRecords';

import { readGpx, readGpxFixes, routeFromGpx } from '.';

const pointsXml = (points, tag = 'trkpt') =>
  points
    .map(
      ({ lat, lon, ele }) => `<${tag} lat="${lat}" lon="${lon}">${ele ? `<ele>${ele}</ele>` : ''}</${tag}>`,
    )
    .join('\n');
const track = (name, ...segments) =>
  `<trk><name>${name}</name>${segments.map((points) => `<trkseg>${pointsXml(points)}</trkseg>`).join('')}</trk>`;
const gpx = (body) => `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${body}\n</gpx>\n`;
const segment = (xml) => gpx(`<trk><trkseg>${xml}</trkseg></trk>`);
const east = (fromM, toM, stepM = 100) =>
  through(
    [
      [fromM, 0, 400],
      [toM, 0, 410],
    ],
    stepM,
  );

const read = (file) => finish(readGpx(Buffer.from(file)));
const routeOf = (file) =>
  finish(routeFromGpx(Buffer.from(file), sampleStamp(), { fallbackName: 'File', profile: 'trekking' })).route;

function messageFor(file) {
  try {
    read(file);
  } catch (error) {
    expect(error).toBeInstanceOf(Problem);
    return explain(error);
  }
}

// Several slices long, so that every construct also meets a cut.
const LINE = east(0, 4000, 10);
const CLEAN = gpx(
  `<wpt lat="47.001" lon="8.001"><name>Café &amp; Bäckerei</name><desc>Öffnet um 7</desc></wpt>\n${track('Zürich', LINE)}`,
);
const cleanContent = read(CLEAN);

describe('the same file, saved another way', () => {
  test('the clean one', () => {
    expect(cleanContent).toMatchObject({
      name: 'Zürich',
      points: LINE,
      waypoints: [{ lat: 47.001, lon: 8.001, name: 'Café & Bäckerei', desc: 'Öffnet um 7' }],
      isCutOff: false,
    });
  });

  const decoy = '<trkpt lat="1" lon="1"></trkpt></trkseg></gpx><!ENTITY';
  const declared = (encoding) => CLEAN.replace('UTF-8', encoding);
  test.each([
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['one line', CLEAN.replaceAll('\n', '')],
    ['single quotes', CLEAN.replaceAll('"', "'")],
    [
      'loose spacing',
      CLEAN.replace(/ (lat|lon)="(.*?)"/g, '\n\t$1 = " $2 " ').replace(/(<\/?(ele|trkpt))>/g, '$1 >\n '),
    ],
    ['longitude first', CLEAN.replace(/(lat=".*?") (lon=".*?")/g, '$2 $1')],
    ['decimal commas', CLEAN.replace(/(lat="|lon="|<ele>)(\d+)\./g, '$1$2,')],
    ['a prefix', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1ns0:')],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['blank lines first', `\n\n ${CLEAN}`],
    ['a plain doctype', CLEAN.replace('<gpx', '<!DOCTYPE gpx>\n<?xml-stylesheet href="a.xsl"?>\n<gpx')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    [
      'character references',
      CLEAN.replaceAll('ü', '&#252;').replaceAll('é', '&#xE9;').replaceAll('<ele>4', '<ele>&#52;'),
    ],
    ['a bare ampersand', CLEAN.replace('&amp;', '&')],
    ['CDATA', CLEAN.replace('&amp;', '<![CDATA[&]]>').replace(/<ele>(.*?)</g, '<ele><![CDATA[$1]]><')],
    ['comments that hold tags', CLEAN.replaceAll('<ele>', `<!-- ${decoy} <ele>1</ele> --><ele>`)],
    ['CDATA that holds tags', CLEAN.replaceAll('</ele>', `</ele><cmt><![CDATA[${decoy}<!--]]></cmt>`)],
    ['a long comment', CLEAN.replace('<trkseg>', `<trkseg><!--${decoy.repeat(2000)}-->`)],
    ['an embedded photo', CLEAN.replace('</desc>', `</desc><src>${'QUJD'.repeat(50_000)}</src>`)],
    [
      'long extensions in a point',
      CLEAN.replace('</ele>', `</ele><extensions>${'<a:b>1</a:b>'.repeat(5000)}</extensions>`),
    ],
    ['the name after the points', CLEAN.replace(/(<name>Zürich<\/name>)([^]*)(<\/trk>)/, '$2$1$3')],
    ['Latin-1', Buffer.from(declared('ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le').swap16()],
  ])('%s', (_, file) => expect(read(file)).toEqual(cleanContent));

  test('wherever a slice ends', () => {
    const file = gpx(track('<![CDATA[Zü<trk>]]>🚲<!-- -->', east(0, 200)));
    const expected = read(file);
    for (let shift = 0; shift < file.length; shift++) {
      expect(read(file.replace('<gpx', `${' '.repeat(8192 - shift)}<gpx`))).toEqual(expected);
    }
  });
});

describe('points', () => {
  const good = pointsXml(east(0, 100));

  test('invalid ones are dropped and counted', () => {
    const bad = ['lat="91" lon="8"', 'lat="47" lon="181"', 'lat="north" lon="8"', 'lat="" lon=""', 'lon="8"'];
    const odd = ['lat="0x10" lon="8"', 'lat="NaN" lon="8"', 'lat="47abc" lon="8"', 'lat="0" lon="0"'];
    const content = read(segment([...bad, ...odd].map((position) => `<trkpt ${position}/>`).join('') + good));
    expect(content).toMatchObject({ validPoints: 2, droppedPoints: 9, points: east(0, 100) });
  });

  test('0, 0 is a position on a line that leads there', () => {
    expect(read(segment('<trkpt lat="0" lon="0"/><trkpt lat="0" lon="0.01"/>')).validPoints).toBe(2);
  });

  test('an empty, impossible or foreign height is unknown, and 0 is sea level', () => {
    const heights = [
      '<ele/>',
      '<ele>-32768</ele>',
      '<extensions><x:ele>5</x:ele></extensions>',
      '<ele>0</ele>',
    ];
    const { points } = read(segment(heights.map((ele) => `<trkpt lat="47" lon="8">${ele}</trkpt>`).join('')));
    expect(points.map(({ ele }) => ele)).toEqual([undefined, undefined, undefined, 0]);
  });

  test('20c: the track is used before the route, unless it has no valid point', () => {
    const route = `<rte><name>Route</name>${pointsXml(east(0, 500), 'rtept')}</rte>`;
    expect(read(gpx(route + track('Track', east(0, 100))))).toMatchObject({ name: 'Track', validPoints: 2 });
    expect(read(gpx(track('Track', [{ lat: 91, lon: 8 }]) + route))).toMatchObject({
      name: 'Route',
      validPoints: 6,
    });
  });

  test('times are UTC unless they name a zone', () => {
    const times = ['1970-01-01T00:00:05', '1970-01-01T02:00:06.5+02:00', 'noon'];
    const file = segment(
      times.map((time) => `<trkpt lat="47" lon="8"><time>${time}</time></trkpt>`).join(''),
    );
    expect(finish(readGpxFixes(Buffer.from(file))).map(({ t }) => t)).toEqual([5, 6.5]);
    expect(() => finish(readGpxFixes(Buffer.from(CLEAN)))).toThrow('gpx.noTimes');
  });
});

describe('tours', () => {
  test.each([0, -50_000])('20a: segments after a one-point stub at %d m are one route', (stubM) => {
    const route = routeOf(
      gpx(track('', [at(stubM, 0)], east(0, 5000), east(5010, 10_010), east(10_020, 15_020))),
    );
    expect(route).toMatchObject({ name: 'File', gaps: [], stages: [], instructions: [{ type: 'arrive' }] });
    expect(route.distanceM).toBeCloseTo(15_020, 0);
    expect(route.points[0].lon).toBe(8);
  });

  test('20b: tracks are stages, and the gap between them has no length, gain or cue', () => {
    const second = through(
      [
        [10_000, 30_000, 900],
        [0, 30_000, 900],
      ],
      100,
    );
    const route = routeOf(gpx(track('Monday', east(0, 10_000)) + track('Empty') + track('Tuesday', second)));
    expect(route.stages.map(({ name }) => name)).toEqual(['Monday', 'Tuesday']);
    expect(route).toMatchObject({ gaps: [101], instructions: [{ type: 'arrive' }] });
    expect(Math.abs(route.distanceM - 20_000)).toBeLessThan(60);
    expect(route.gainM).toBeCloseTo(10);
  });

  test('gaps up to 200 m are joined', () => {
    expect(read(gpx(track('', east(0, 100), east(299, 399), east(600, 700)))).gaps).toEqual([4]);
  });

  test('20e: five points 5 km apart are too coarse', () => {
    expect(routeOf(gpx(track('', east(0, 20_000, 5000)))).isCoarse).toBe(true);
    expect(routeOf(CLEAN).isCoarse).toBe(false);
  });
});

describe('faulty files', () => {
  const nested = (depth) => '<a>'.repeat(depth) + '</a>'.repeat(depth);
  test.each([
    ['nothing', '', 'empty'],
    ['a web page', '<html><body><p>Please log in<br></body></html>', 'not a GPX file'],
    [
      'a photo',
      Buffer.from(Array.from({ length: 50_000 }, (_, index) => (index * index * 31 + index) % 251)),
      'not a GPX file',
    ],
    ['no points', gpx('<trk><trkseg/></trk>'), 'no track or route points'],
    ['waypoints only', gpx('<wpt lat="47" lon="8"/>'), 'only waypoints'],
    ['invalid points only', segment('<trkpt lat="91" lon="8"/>'), 'valid latitude'],
    ['a beginning only', CLEAN.slice(0, CLEAN.indexOf('<trkpt') + 20), 'cut off'],
    ['an unclosed quote', CLEAN.replace('lat="47" ', 'lat="47 '), 'damaged'],
    ['entities', CLEAN.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'), 'entities'],
    ['deep nesting', CLEAN.replace('<trk>', `${nested(100_000)}<trk>`), '100 levels'],
    ['deep nesting in a point', CLEAN.replace('</ele>', `</ele>${nested(500)}`), '100 levels'],
  ])('%s', (_, file, cause) => {
    expect(messageFor(file)).toMatch(new RegExp(`^This file has no usable track\\. .*${cause}`));
  });

  test('20c: over 20 MB is refused at the first step', () => {
    expect(() => readGpx(new Uint8Array(GPX.maxBytes + 1)).next()).toThrow('gpx.tooLarge');
  });

  test('a file that is cut off says so, and keeps every point before the cut', () => {
    const from = CLEAN.indexOf('<trkpt', 10_000);
    const whole = CLEAN.slice(0, from).split('</trkpt>').length - 1;
    for (let length = from; length < CLEAN.indexOf('</trkpt>', from) + 8; length++) {
      const { points, isCutOff } = read(CLEAN.slice(0, length));
      expect(isCutOff).toBe(true);
      expect(points.slice(0, whole)).toEqual(LINE.slice(0, whole));
      expect(LINE[points.length - 1]).toMatchObject(points.at(-1));
    }
  });

  test('seeded mutations give a sound route or a message', () => {
    const sample = gpx(
      `<!-- c --><wpt lat="47" lon="8"><name><![CDATA[A]]></name></wpt><rte>${pointsXml(east(0, 100), 'rtept')}</rte>` +
        track('B &amp; C', east(0, 200), east(900, 1000)) +
        track('D', east(1100, 1300)),
    );
    const marks = [
      '<',
      '>',
      '"',
      '&',
      '/',
      '<!--',
      '<![CDATA[',
      '<?',
      '<!DOCTYPE [',
      '<trk>',
      '</trkseg>',
      '<__proto__>',
      '<#text>',
      '<:@>',
      '-',
      'e9',
      '\0',
      '',
    ];
    const edit = fc.tuple(fc.nat(sample.length), fc.nat(30), fc.constantFrom(...marks));
    const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const file = edits.reduce(
        (text, [from, cut, mark]) => text.slice(0, from) + mark + text.slice(from + cut),
        sample,
      );
      if (messageFor(file)) return;
      const { points, distanceM, gainM, instructions } = routeOf(file);
      expect(points.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)).toBe(true);
      expect([distanceM, gainM].every(Number.isFinite)).toBe(true);
      expect(instructions.at(-1).type).toBe('arrive');
    });
    fc.assert(property, { seed: 5, numRuns: 600 });
  });
});
