import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { MapColors } from '@shared/design';

import type { TileAddress } from './tileAddress.service';
import type { Expression } from '../types';

/** The one font that both the service's light and dark styles use, so every download holds it. */
export const LABEL_FONT = 'Noto Sans Regular';

/** From the bottom up. All but the backdrop lie between the roads and their names. */
const LINE_SLOTS = ['others', 'ridden', 'casing', 'route', 'overlay'] as const;

export type Slot = 'backdrop' | (typeof LINE_SLOTS)[number];

/** The app's layers are put before invisible ones, because Android adds them back in any order to a new style. */
export const slotId = (slot: Slot): string => `slot-${slot}`;

export const BASE_SOURCE = 'openmaptiles';
const MOTORWAYS = ['motorway', 'trunk'];
const MAIN_ROADS = ['primary', 'secondary'];
const STREETS = ['tertiary', 'minor', 'busway'];

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const byZoom = (...stops: (number | Expression)[]): Expression =>
  ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as Expression;

const classIn = (...classes: string[]): Expression => ['match', ['get', 'class'], classes, true, false];
const isLine: Expression = ['match', ['geometry-type'], ['LineString', 'MultiLineString'], true, false];
const isCycleway: Expression = [
  'any',
  ['==', ['get', 'subclass'], 'cycleway'],
  ['==', ['get', 'bicycle'], 'designated'],
];
const fadedInTunnels: Expression = ['case', ['==', ['get', 'brunnel'], 'tunnel'], 0.4, 1];

const from = (layer: string): { source: string; 'source-layer': string } => ({
  source: BASE_SOURCE,
  'source-layer': layer,
});

function roadWidth(casing: number): Expression {
  const byClass = (main: number, street: number, service: number): Expression => [
    'match',
    ['get', 'class'],
    [...MOTORWAYS, ...MAIN_ROADS],
    main + casing,
    STREETS,
    street + casing,
    service + casing,
  ];
  return byZoom(
    8,
    byClass(0.6, 0, 0),
    12,
    byClass(2.2, 0.8, 0),
    14,
    byClass(5, 3, 1.2),
    18,
    byClass(24, 17, 8),
  );
}

function groundLayers(colors: MapColors): LayerSpecification[] {
  const fill = (id: string, layer: string, color: string, filter?: Expression): LayerSpecification => ({
    id,
    type: 'fill',
    ...from(layer),
    ...(filter && { filter }),
    paint: { 'fill-color': color },
  });
  return [
    fill('town', 'landuse', colors.town, classIn('residential', 'commercial', 'industrial', 'retail')),
    fill('grass', 'landcover', colors.grass, classIn('grass', 'wetland')),
    fill('wood', 'landcover', colors.wood, classIn('wood')),
    {
      id: 'waterway',
      type: 'line',
      ...from('waterway'),
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: { 'line-color': colors.water, 'line-width': byZoom(10, 0.6, 18, 5) },
    },
    fill('water', 'water', colors.water),
    { ...fill('building', 'building', colors.building), minzoom: 14 },
    {
      id: 'border',
      type: 'line',
      ...from('boundary'),
      filter: ['==', ['get', 'admin_level'], 2],
      paint: { 'line-color': colors.border, 'line-width': 1.2, 'line-dasharray': [4, 2] },
    },
  ];
}

function wayLayers(colors: MapColors): LayerSpecification[] {
  const way = (
    id: string,
    filter: Expression,
    color: string | Expression,
    width: Expression,
    dashes?: number[],
  ): LayerSpecification => ({
    id,
    type: 'line',
    ...from('transportation'),
    filter: ['all', isLine, filter],
    layout: dashes ? {} : ROUND,
    paint: {
      'line-color': color,
      'line-width': width,
      'line-opacity': fadedInTunnels,
      ...(dashes && { 'line-dasharray': dashes }),
    },
  });
  const roads = classIn(...MOTORWAYS, ...MAIN_ROADS, ...STREETS, 'service');
  const roadColor: Expression = [
    'match',
    ['get', 'class'],
    MOTORWAYS,
    colors.motorway,
    MAIN_ROADS,
    colors.mainRoad,
    colors.street,
  ];
  return [
    way('ferry', classIn('ferry'), colors.cycleway, byZoom(10, 0.8, 18, 2), [3, 3]),
    { ...way('path', classIn('path'), colors.path, byZoom(13, 0.5, 18, 2.2), [2, 2]), minzoom: 13 },
    way('track', classIn('track'), colors.track, byZoom(12, 0.5, 18, 3.5), [4, 1.5]),
    way('road-casing', roads, colors.casing, roadWidth(1.4)),
    way('road', roads, roadColor, roadWidth(0)),
    way('rail', classIn('rail', 'transit'), colors.rail, byZoom(10, 0.6, 18, 3)),
    way('cycleway', ['all', classIn('path', 'track'), isCycleway], colors.cycleway, byZoom(12, 0.8, 18, 4.5)),
  ];
}

function labelLayers(colors: MapColors): LayerSpecification[] {
  const text = {
    'text-field': ['coalesce', ['get', 'name:latin'], ['get', 'name'], ['get', 'ref']] as Expression,
    'text-font': [LABEL_FONT],
  };
  const halo = { 'text-halo-color': colors.halo, 'text-halo-width': 1.6 };
  return [
    {
      id: 'road-name',
      type: 'symbol',
      ...from('transportation_name'),
      minzoom: 13,
      filter: ['all', isLine, ['!', classIn('aerialway')]],
      layout: { ...text, 'symbol-placement': 'line', 'text-size': byZoom(13, 11, 17, 14) },
      paint: { 'text-color': colors.label, ...halo },
    },
    {
      id: 'place-name',
      type: 'symbol',
      ...from('place'),
      maxzoom: 16,
      filter: classIn('country', 'city', 'town', 'village', 'suburb', 'hamlet'),
      layout: {
        ...text,
        'text-size': ['match', ['get', 'class'], ['city', 'town'], 16, ['country', 'village'], 14, 12],
        'text-padding': 8,
        'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 'town', 1, 'village', 2, 3],
      },
      paint: { 'text-color': colors.placeLabel, ...halo },
    },
  ];
}

const anchor = (slot: Slot): LayerSpecification => ({
  id: slotId(slot),
  type: 'background',
  layout: { visibility: 'none' },
});

/**
 * The app's own style for OpenMapTiles data. It names its tiles directly, so the map never reads the
 * service's TileJSON, whose weekly change would orphan every download. Without an address it is bare land.
 */
export function baseMapStyle(address: TileAddress | null, colors: MapColors): StyleSpecification {
  const land: LayerSpecification = {
    id: 'land',
    type: 'background',
    paint: { 'background-color': colors.land },
  };
  if (!address)
    return { version: 8, sources: {}, layers: [land, anchor('backdrop'), ...LINE_SLOTS.map(anchor)] };
  return {
    version: 8,
    glyphs: address.glyphTemplate,
    sources: { [BASE_SOURCE]: { type: 'vector', tiles: [address.tileTemplate], maxzoom: address.maxZoom } },
    layers: [
      land,
      anchor('backdrop'),
      ...groundLayers(colors),
      ...wayLayers(colors),
      ...LINE_SLOTS.map(anchor),
      ...labelLayers(colors),
    ],
  };
}
