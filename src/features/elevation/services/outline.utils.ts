import { climbAhead, gradePctBetween, heightAt, type Heights, topOf } from '@core/elevation';
import type { Climb, Route } from '@core/model';
import type { PaletteColor } from '@shared/design';

import { gradeColor } from './climbText.utils';

export interface Frame {
  width: number;
  height: number;
  /** Kept free above the highest point, for labels or a marker. */
  headroom: number;
}

/** A stretch of a route's profile as SVG paths. Its cost depends on the frame, not on the route. */
export interface Outline extends Frame {
  ridge: string;
  ground: string;
  slopes: [color: PaletteColor, path: string][];
  /** The climbs that show. */
  climbs: Climb[];
  lowM: number;
  highM: number;
  xOf: (atM: number) => number;
  yOf: (eleM: number) => number;
}

const COLUMN_WIDTH = 2;

/** Flat country must not be drawn as mountains. */
const MIN_RANGE_M = 60;

/** Colours change no more often than this, so that a climb reads as sections and not as stripes. */
const SECTION = { minM: 100, minColumns: 8 };

function colorOn(heights: Heights, climb: Climb, atM: number, columnM: number): PaletteColor {
  const sections = Math.floor(climb.lengthM / Math.max(SECTION.minM, SECTION.minColumns * columnM));
  if (sections < 2) return gradeColor(climb.avgGradePct);
  const sectionM = climb.lengthM / sections;
  const section = Math.max(0, Math.min(sections - 1, Math.floor((atM - climb.startM) / sectionM)));
  const fromM = climb.startM + section * sectionM;
  return gradeColor(gradePctBetween(heights, fromM, fromM + sectionM));
}

export function outlineOf(route: Route, heights: Heights, fromM: number, toM: number, frame: Frame): Outline {
  const { width, height, headroom } = frame;
  const count = Math.max(1, Math.round(width / COLUMN_WIDTH));
  const columnM = (toM - fromM) / count;
  const columns = Array.from({ length: count + 1 }, (_, column) => {
    const atM = fromM + column * columnM;
    const ahead = climbAhead(route, atM - columnM / 2);
    // A column that is kilometres wide would miss the summit within it.
    const hasTop = ahead && ahead.toTopM < columnM;
    const climb = ahead && ahead.toFootM < columnM && column > 0 ? ahead.climb : null;
    return { atM, climb, eleM: heightAt(heights, hasTop ? topOf(ahead.climb) : atM) };
  });
  const elevations = columns.map(({ eleM }) => eleM);
  const lowM = Math.min(...elevations);
  const highM = Math.max(lowM + MIN_RANGE_M, ...elevations);
  const plinth = height / 10;
  const xOf = (atM: number): number => (width * (atM - fromM)) / (toM - fromM || 1);
  const yOf = (eleM: number): number =>
    headroom + ((height - headroom - plinth) * (highM - eleM)) / (highM - lowM);
  const corners = columns.map(({ atM, eleM }) => `${xOf(atM).toFixed(1)} ${yOf(eleM).toFixed(1)}`);
  const ridgeOver = (first: number, last: number): string => `M${corners.slice(first, last + 1).join('L')}`;
  const groundUnder = (first: number, last: number): string =>
    `${ridgeOver(first, last)}V${height}H${xOf(columns[first].atM).toFixed(1)}Z`;

  const colors = columns.map(
    ({ climb, atM }) => climb && colorOn(heights, climb, atM - columnM / 2, columnM),
  );
  const slopes = new Map<PaletteColor, string>();
  let first = 0;
  colors.forEach((color, column) => {
    if (color === colors[column + 1]) return;
    if (color) slopes.set(color, (slopes.get(color) ?? '') + groundUnder(first, column));
    first = column;
  });
  const climbs = [...new Set(columns.flatMap(({ climb }) => climb ?? []))];
  const paths = { ridge: ridgeOver(0, count), ground: groundUnder(0, count), slopes: [...slopes] };
  return { ...frame, ...paths, climbs, lowM, highM, xOf, yOf };
}

export interface SummitLabel {
  climb: Climb;
  left: number;
}

/** Labels the biggest climbs first, and leaves out those whose label would touch another. */
export function summitLabels({ climbs, width, xOf }: Outline, labelWidth: number): SummitLabel[] {
  const labels: SummitLabel[] = [];
  for (const climb of [...climbs].sort((a, b) => b.ascentM - a.ascentM)) {
    const left = Math.max(0, Math.min(width - labelWidth, xOf(topOf(climb)) - labelWidth / 2));
    if (labels.every((label) => Math.abs(label.left - left) > labelWidth + 2)) labels.push({ climb, left });
  }
  return labels;
}
