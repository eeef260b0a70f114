import { readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { PbfReader } from 'pbf';

import { boundsOf, type Line, nearestOnLine, padBounds, type Tile, tileKeyOf, tilesIn } from '@core/geometry';
import { sharedPath } from '@tools/sharedPath';

const MARGIN_M = 700;
const PATHS = ['path', 'track', 'service'];
const ROADS = ['trunk', 'primary', 'secondary', 'tertiary', 'minor'];

function kindOf(layer: string, wayClass: string): string | undefined {
  if (layer.startsWith('water')) return 'water';
  if (ROADS.includes(wayClass)) return 'road';
  return PATHS.includes(wayClass) && layer === 'transportation' ? 'path' : undefined;
}

function featuresIn(tile: Tile, layerName: string): Feature[] {
  const bytes = readFileSync(sharedPath(`world/tiles/${tileKeyOf(tile)}.pbf`));
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index).toGeoJSON(tile.x, tile.y, tile.z),
  );
}

function partsNear(line: Line, geometry: Geometry): Position[][] {
  const { type } = geometry;
  const isNear = ([lon, lat]: Position): boolean => nearestOnLine(line, { lat, lon }).offM < MARGIN_M;
  const parts =
    type === 'LineString'
      ? [geometry.coordinates]
      : type === 'MultiLineString' || type === 'Polygon'
        ? geometry.coordinates
        : [];
  return parts
    .filter((part) => part.some(isNear))
    .map((part) => part.map((position) => position.map((deg) => Number(deg.toFixed(5)))));
}

/** The roads, paths and water around a line. A named road comes a second time, to carry its label. */
export function backdropAround(line: Line): FeatureCollection {
  const features: Feature[] = [];
  for (const tile of tilesIn(padBounds(boundsOf(line.points), MARGIN_M), 14)) {
    for (const layer of ['water', 'waterway', 'transportation', 'transportation_name']) {
      for (const { geometry, properties } of featuresIn(tile, layer)) {
        const kind = kindOf(layer, properties?.class);
        const coordinates = partsNear(line, geometry);
        if (!kind || coordinates.length === 0) continue;
        if (layer !== 'water' && geometry.type === 'Polygon') continue;
        features.push({
          type: 'Feature',
          properties: { kind, name: layer === 'transportation_name' ? properties?.name : undefined },
          geometry: { type: layer === 'water' ? 'Polygon' : 'MultiLineString', coordinates },
        });
      }
    }
  }
  return { type: 'FeatureCollection', features };
}
