import type { LatLon } from '@core/model';

const MAX_LENGTH = 80;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const HEMISPHERE = '([NSEOW])?';
const ANGLE = new RegExp(
  String.raw`^${HEMISPHERE} ?([-+])?${NUMBER}(?: ?°(?: ?${NUMBER} ?(?:'(?: ?${NUMBER} ?"?)?)?)?)? ?${HEMISPHERE}$`,
);
/** Clearest first, because a comma may also be a decimal sign. */
const SEPARATORS = [/ ?[;/] ?|, /g, / /g, /,/g];

interface Angle {
  deg: number;
  hemisphere?: string;
}

function readAngle(text: string): Angle | undefined {
  const [whole, before, sign, degrees, minutes = '0', seconds = '0', after] = ANGLE.exec(text.trim()) ?? [];
  if (!whole || (before && after)) return undefined;
  const [deg, min, sec] = [degrees, minutes, seconds].map((part) => Number(part.replace(',', '.')));
  if (min >= 60 || sec > 60) return undefined;
  const hemisphere: string | undefined = before ?? after;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { deg: (deg + min / 60 + sec / 3600) * (isNegative ? -1 : 1), hemisphere };
}

const isLatitude = ({ hemisphere }: Angle): boolean => hemisphere === 'N' || hemisphere === 'S';

function pair(first?: Angle, second?: Angle): LatLon | undefined {
  if (!first || !second) return undefined;
  if (!first.hemisphere && !second.hemisphere) return { lat: first.deg, lon: second.deg };
  if (!first.hemisphere || !second.hemisphere || isLatitude(first) === isLatitude(second)) return undefined;
  return isLatitude(first) ? { lat: first.deg, lon: second.deg } : { lat: second.deg, lon: first.deg };
}

/**
 * Reads a position as maps and receivers write it: decimal, or with minutes and seconds; with signs or
 * compass letters. Latitude comes first unless letters say otherwise. The result may lie off the earth.
 */
export function readCoordinates(pasted: string): LatLon | undefined {
  const text = pasted
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[NSEOW]/g, ' $& ')
    .replace(/[\s()[\]]+/g, ' ')
    .trim();
  // Two bare whole numbers are more likely a postcode and a house number.
  if (text.length > MAX_LENGTH || /^\d+[ /]\d+$/.test(text)) return undefined;
  for (const separator of SEPARATORS) {
    for (const { index, 0: gap } of text.matchAll(separator)) {
      const position = pair(readAngle(text.slice(0, index)), readAngle(text.slice(index + gap.length)));
      if (position) return position;
    }
  }
  return undefined;
}

export const coordinatesText = ({ lat, lon }: LatLon): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
