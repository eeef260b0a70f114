import type { MapColors, Palette } from '@shared/design';

import { byZoom, ROUND, type Slot, slotId } from './baseMap.style';
import type { AppLayer, Expression } from '../types';

// None of these layers draws text: a source whose letters cannot be loaded is not drawn at all.
// Their filters only compare, because iOS turns them into predicates.

const kindIs = (kind: string): Expression => ['==', ['get', 'kind'], kind];
const shapeIs = (shape: string): Expression => ['==', ['geometry-type'], shape];
const EVERYTHING: Expression = ['has', 'kind'];

const stroke = (
  id: string,
  slot: Slot,
  color: string | Expression,
  width: number | Expression,
  filter: Expression = EVERYTHING,
): AppLayer & { type: 'line' } => ({
  id,
  type: 'line',
  beforeId: slotId(slot),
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
    beforeId: slotId('backdrop'),
    filter: ['all', kindIs('water'), ['any', shapeIs('Polygon'), shapeIs('MultiPolygon')]] as Expression,
    paint: { 'fill-color': colors.water },
  },
  stroke('backdrop-water', 'backdrop', colors.water, byZoom(10, 0.6, 18, 5), kindIs('water')),
  stroke('backdrop-path', 'backdrop', colors.path, byZoom(13, 0.3, 18, 2), kindIs('path')),
  stroke('backdrop-casing', 'backdrop', colors.casing, byZoom(12, 2, 14, 4, 18, 17), kindIs('road')),
  stroke('backdrop-road', 'backdrop', colors.street, byZoom(12, 0.6, 14, 2.4, 18, 15), kindIs('road')),
];

export const otherRouteLayers = (palette: Palette): AppLayer[] => [
  stroke('other-routes-casing', 'others', palette.outline, lineWidth(false, 2)),
  stroke('other-routes-line', 'others', palette.mutedLine, lineWidth(false)),
];

export const casedLine = (
  id: string,
  palette: Palette,
  isRiding: boolean,
  filter?: Expression,
): AppLayer[] => [
  stroke(`${id}-casing`, 'casing', palette.routeCasing, lineWidth(isRiding, 3), filter),
  stroke(
    `${id}-line`,
    'route',
    isRiding ? palette.ridingLine : palette.routeLine,
    lineWidth(isRiding),
    filter,
  ),
];

/** What is still to ride lies on top, so the way home stays bright where it shares the way out. */
export function routeLayers(
  palette: Palette,
  colors: MapColors,
  isRiding: boolean,
  firstBrightPiece: number,
): AppLayer[] {
  const pieces = (are: '<' | '>='): Expression =>
    ['all', kindIs('line'), [are, ['get', 'piece'], firstBrightPiece]] as Expression;
  const gap = stroke('route-gap', 'ridden', palette.textMuted, 3, kindIs('gap'));
  return [
    { ...gap, paint: { ...gap.paint, 'line-dasharray': [0.1, 2] } },
    stroke('route-ridden', 'ridden', colors.ridden, lineWidth(isRiding), pieces('<')),
    ...casedLine('route', palette, isRiding, pieces('>=')),
  ];
}

export const lineLayers = (isRiding: boolean): AppLayer[] => [
  stroke('lines', 'overlay', ['get', 'color'], lineWidth(isRiding)),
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
