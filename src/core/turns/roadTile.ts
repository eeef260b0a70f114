import { type VectorTileFeature, VectorTileLayer } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { METRES_PER_DEG, metresPerDegLon, type Tile, tileCorner, wrapDeg } from '@core/geometry';
import type { Job } from '@core/job';
import type { LatLon } from '@core/model';

/** Metres east and north of a tile's north-west corner. */
export interface Spot {
  x: number;
  y: number;
}

export interface Way {
  spots: Spot[];
  box: [west: number, south: number, east: number, north: number];
  /** How much of a road it is, from 0 for steps and footways. */
  rank: number;
  /** 1 along its spots, -1 against them, else 0. */
  oneWay: number;
  name: string;
}

/** The lines of a vector tile in the OpenMapTiles schema. They are no graph: ways meet only by distance. */
export interface RoadTile {
  ways: Way[];
  /** The named ones again, from a layer of their own. */
  streets: Way[];
  spotOf: (place: LatLon) => Spot;
}

/** Only the highest zoom has every way and every name. */
export const ROAD_ZOOM = 14;

export const RANK = {
  footway: 0,
  path: 1,
  track: 2,
  service: 3,
  minor: 4,
  tertiary: 5,
  secondary: 6,
  primary: 7,
  trunk: 8,
  motorway: 8,
};

const RANKS = new Map<unknown, number>([
  ...Object.entries(RANK),
  ['steps', RANK.footway],
  ['cycleway', RANK.track],
  ['busway', RANK.service],
  ['ferry', RANK.path],
]);

const LINE_STRING = 2;
const FIELD = { layer: 3, layerName: 1 };

/** Leaves the other layers unread: in a city, their texts are most of the tile. */
function findLayer(bytes: Uint8Array, wanted: string): VectorTileLayer | undefined {
  const tile = new PbfReader(bytes);
  for (let field = tile.nextField(); field; field = tile.nextField()) {
    if (field !== FIELD.layer) continue;
    const layerBytes = tile.readBytes();
    const layer = new PbfReader(layerBytes);
    let layerField = layer.nextField();
    while (layerField && layerField !== FIELD.layerName) layerField = layer.nextField();
    if (layerField && layer.readString() === wanted) return new VectorTileLayer(new PbfReader(layerBytes));
  }
  return undefined;
}

function addWays(ways: Way[], feature: VectorTileFeature, sizeM: Spot): void {
  const { class: wayClass, subclass, oneway, name, ref } = feature.properties;
  if (feature.type !== LINE_STRING || !RANKS.has(wayClass)) return;
  const rank = RANKS.get(subclass) ?? RANKS.get(wayClass) ?? 0;
  const [eastM, northM] = [sizeM.x / feature.extent, -sizeM.y / feature.extent];
  for (const spots of feature.loadGeometry()) {
    const box: Way['box'] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let index = 0; index < spots.length; index++) {
      const x = (spots[index].x *= eastM);
      const y = (spots[index].y *= northM);
      if (x < box[0]) box[0] = x;
      if (y < box[1]) box[1] = y;
      if (x > box[2]) box[2] = x;
      if (y > box[3]) box[3] = y;
    }
    ways.push({ spots, box, rank, oneWay: Number(oneway ?? 0), name: String(name ?? ref ?? '') });
  }
}

function* readWays(bytes: Uint8Array, layerName: string, sizeM: Spot): Job<Way[]> {
  const layer = findLayer(bytes, layerName);
  const ways: Way[] = [];
  for (let index = 0; layer && index < layer.length; index++) {
    yield;
    addWays(ways, layer.feature(index), sizeM);
  }
  return ways;
}

export function* readRoadTile(bytes: Uint8Array, tile: Tile): Job<RoadTile> {
  const origin = tileCorner(tile);
  const opposite = tileCorner({ ...tile, x: tile.x + 1, y: tile.y + 1 });
  const lonScale = metresPerDegLon((origin.lat + opposite.lat) / 2);
  const spotOf = ({ lat, lon }: LatLon): Spot => ({
    x: wrapDeg(lon - origin.lon) * lonScale,
    y: (lat - origin.lat) * METRES_PER_DEG,
  });
  const sizeM = { x: spotOf(opposite).x, y: -spotOf(opposite).y };
  const ways = yield* readWays(bytes, 'transportation', sizeM);
  return { ways, streets: yield* readWays(bytes, 'transportation_name', sizeM), spotOf };
}
