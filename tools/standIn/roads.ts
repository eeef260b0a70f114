import { readFileSync } from 'node:fs';
import { inflateRawSync } from 'node:zlib';

import Flatbush from 'flatbush';
import createGraph, { type Graph, type Link, type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { METRES_PER_DEG, metresPerDegLon } from '@core/geometry';
import type { LatLngEle, LatLon } from '@core/model';

import { type OsmWay, readHighways } from './osmExtract';
import { sharedPath } from '../sharedPath';

/** What a metre costs, by `highway`. Other kinds are closed to bicycles. */
const COSTS = new Map(
  Object.entries({
    cycleway: 1,
    residential: 1.1,
    living_street: 1.1,
    unclassified: 1.1,
    tertiary: 1.2,
    secondary: 1.4,
    primary: 1.6,
    service: 1.5,
    track: 1.5,
    pedestrian: 3,
    path: 4,
    footway: 4,
  }),
);
/** Long segments get points this far apart, so that a position snaps to the road beside it. */
const MAX_STEP_M = 40;
const AVOIDED_COST = 2;
const LON_SCALE = metresPerDegLon(47.15);

interface Road {
  cost: number;
  way: OsmWay;
}

export type RoadNode = Node<LatLon>;

export interface RoadMap {
  nearest(position: LatLon): RoadNode;
  /** The nodes of the cheapest way, on which avoided nodes count double. */
  path(from: RoadNode, to: RoadNode, avoided: ReadonlySet<RoadNode>): RoadNode[];
  roadBetween(from: RoadNode, to: RoadNode): Road | undefined;
  withHeight(position: LatLon): LatLngEle;
}

const flatM = (from: LatLon, to: LatLon): number =>
  Math.hypot((to.lon - from.lon) * LON_SCALE, (to.lat - from.lat) * METRES_PER_DEG);

function buildGraph(): Graph<LatLon, Road> {
  const { nodes, ways } = readHighways(sharedPath('world/osm/liechtenstein.osm.pbf'));
  const graph = createGraph<LatLon, Road>();
  let addedId = 0;
  for (const way of ways) {
    const { highway, bicycle, access } = way.tags;
    const cost = bicycle === 'designated' ? 1 : COSTS.get(highway.replace('_link', ''));
    if (!cost || bicycle === 'no' || (access === 'private' && !bicycle)) continue;
    const road = { cost, way };
    let last: RoadNode | undefined;
    for (const id of way.nodeIds) {
      const to = nodes.get(id);
      if (!to) break;
      const from = last?.data ?? to;
      const steps = Math.max(1, Math.ceil(flatM(from, to) / MAX_STEP_M));
      for (let step = 1; step <= steps; step++) {
        const between = (axis: keyof LatLon): number => from[axis] + ((to[axis] - from[axis]) * step) / steps;
        const node = graph.addNode(step === steps ? id : --addedId, {
          lat: between('lat'),
          lon: between('lon'),
        });
        if (last) graph.addLink(last.id, node.id, road);
        last = node;
      }
    }
  }
  return graph;
}

/** Like BRouter, positions snap to the connected network and not to a stray way. */
function largestNetwork(graph: Graph<LatLon, Road>): RoadNode[] {
  const seen = new Set<RoadNode>();
  let largest: RoadNode[] = [];
  graph.forEachNode((first) => {
    if (seen.has(first)) return;
    const network = [first];
    seen.add(first);
    const visit = (next: RoadNode): void => {
      if (!seen.has(next)) network.push(next);
      seen.add(next);
    };
    for (const node of network) graph.forEachLinkedNode(node.id, visit, false);
    if (network.length > largest.length) largest = network;
  });
  return largest;
}

/** Interpolates in the SRTM tile, the only entry of its zip file. */
function readHeights(): (position: LatLon) => number {
  const zip = readFileSync(sharedPath('world/osm/N47E009.hgt.zip'));
  const grid = inflateRawSync(zip.subarray(30 + zip.readUInt16LE(26) + zip.readUInt16LE(28)));
  return ({ lat, lon }) => {
    const [row, column] = [Math.min(1199, (48 - lat) * 1200), (lon - 9) * 1200];
    const alongRow = (whole: number): number => {
      const at = 2 * (whole * 1201 + Math.floor(column));
      return grid.readInt16BE(at) * (1 - (column % 1)) + grid.readInt16BE(at + 2) * (column % 1);
    };
    return alongRow(Math.floor(row)) * (1 - (row % 1)) + alongRow(Math.floor(row) + 1) * (row % 1);
  };
}

function costOf({ data: { cost, way }, fromId }: Link<Road>, from: RoadNode): number {
  const isOneWay =
    way.tags.junction === 'roundabout' || (way.tags.oneway === 'yes' && !way.tags['oneway:bicycle']);
  // Against a one-way street the bicycle is pushed.
  return isOneWay && fromId !== from.id ? 20 : cost;
}

export function loadRoadMap(): RoadMap {
  const graph = buildGraph();
  const network = largestNetwork(graph);
  const index = new Flatbush(network.length);
  for (const { data } of network) index.add(data.lon * LON_SCALE, data.lat * METRES_PER_DEG);
  index.finish();
  const heightAt = readHeights();
  return {
    nearest: ({ lat, lon }) => network[index.neighbors(lon * LON_SCALE, lat * METRES_PER_DEG, 1)[0]],
    path: (first, last, avoided) =>
      aStar(graph, {
        heuristic: (from, to) => flatM(from.data, to.data),
        distance: (to, from, link) =>
          flatM(from.data, to.data) * costOf(link, from) * (avoided.has(to) ? AVOIDED_COST : 1),
      })
        .find(first.id, last.id)
        .reverse(),
    roadBetween: (from, to) => (graph.getLink(from.id, to.id) ?? graph.getLink(to.id, from.id))?.data,
    withHeight: (position) => ({ ...position, ele: Math.round(heightAt(position) * 4) / 4 }),
  };
}
