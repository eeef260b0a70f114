import type { MapColors, Palette } from '@shared/design';

import { BELOW_BASE_MAP, BELOW_LABELS, byZoom, ROUND } from './baseMap.style';
import type { AppLayer, Expression } from '../types';

// None of these layers draws text: a source whose letters cannot be loaded is not drawn at all.

const kindIs = (kind: string): Expression => ['==', ['get', 'kind'], kind];
const EVERYTHING: Expression = ['has', 'kind'];

const stroke = (
  id: string,
  color: string | Expression,
  width: number | Expression,
  filter: Expression = EVERYTHING,
  beforeId: string = BELOW_LABELS,
): AppLayer & { type: 'line' } => ({
  id,
  type: 'line',
  beforeId,
  filter,
  layout: ROUND,
  paint: { 'line-color': color, 'line-width': width },
});

const lineWidth = (isRiding: boolean, casing = 0): Expression =>
  byZoom(10, 4 + casing, 16, (isRiding ? 10 : 6) + casing);

/** Lies under the base map, so that it shows only where there are no tiles. */
export const backdropLayers = (colors: MapColors): AppLayer[] => [
  {
    id: 'backdrop-lake',
    type: 'fill',
    beforeId: BELOW_BASE_MAP,
    filter: ['match', ['geometry-type'], ['Polygon', 'MultiPolygon'], kindIs('water'), false],
    paint: { 'fill-color': colors.water },
  },
  stroke('backdrop-water', colors.water, byZoom(10, 0.6, 18, 5), kindIs('water'), BELOW_BASE_MAP),
  stroke('backdrop-path', colors.casing, byZoom(13, 0.5, 18, 3), kindIs('path'), BELOW_BASE_MAP),
  stroke('backdrop-casing', colors.casing, byZoom(12, 1.4, 14, 3.4, 18, 15), kindIs('road'), BELOW_BASE_MAP),
  stroke('backdrop-road', colors.street, byZoom(12, 0.6, 14, 2, 18, 13), kindIs('road'), BELOW_BASE_MAP),
];

export const otherRouteLayers = (palette: Palette): AppLayer[] => [
  stroke('other-routes-casing', palette.outline, lineWidth(false, 2)),
  stroke('other-routes-line', palette.mutedLine, lineWidth(false)),
];

function casedLine(id: string, palette: Palette, isRiding: boolean, filter: Expression): AppLayer[] {
  return [
    stroke(`${id}-casing`, palette.routeCasing, lineWidth(isRiding, 3), filter),
    stroke(`${id}-line`, isRiding ? palette.ridingLine : palette.routeLine, lineWidth(isRiding), filter),
  ];
}

/** What is still to ride lies on top, so the way home stays bright where it shares the way out. */
export function routeLayers(palette: Palette, isRiding: boolean, firstBrightPiece: number): AppLayer[] {
  const piece: Expression = ['get', 'piece'];
  return [
    {
      ...stroke('route-gap', palette.textMuted, 3, kindIs('gap')),
      paint: { 'line-color': palette.textMuted, 'line-width': 3, 'line-dasharray': [0.1, 2] },
    },
    stroke('route-ridden', palette.mutedLine, lineWidth(isRiding), [
      'all',
      kindIs('line'),
      ['<', piece, firstBrightPiece],
    ]),
    ...casedLine('route', palette, isRiding, ['all', kindIs('line'), ['>=', piece, firstBrightPiece]]),
  ];
}

/** The casing goes under the route's own line, so the two meet without a seam. */
export function routeHeadLayers(palette: Palette, isRiding: boolean): AppLayer[] {
  const [casing, line] = casedLine('route-head', palette, isRiding, EVERYTHING);
  return [{ ...casing, beforeId: 'route-line' }, line];
}

export const lineLayers = (isRiding: boolean): AppLayer[] => [
  stroke('lines', ['get', 'color'], lineWidth(isRiding)),
];

export const dotLayers = (palette: Palette): AppLayer[] => [
  {
    id: 'dots',
    type: 'circle',
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': byZoom(8, 3, 14, 6),
      'circle-stroke-color': palette.white,
      'circle-stroke-width': 1.5,
    },
  },
];
