import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';

import { PbfReader } from 'pbf';

import type { LatLon } from '@core/model';

export interface OsmWay {
  tags: Record<string, string>;
  nodeIds: number[];
}

/** Reads the fields of one message with the given readers, and skips the rest. */
function read(bytes: Uint8Array, readers: Record<number, (reader: PbfReader) => unknown>): void {
  new PbfReader(bytes).readFields((field, _, reader) => void readers[field]?.(reader), null);
}

function readDeltas(reader: PbfReader): number[] {
  let sum = 0;
  return reader.readPackedSVarint().map((delta) => (sum += delta));
}

function* dataBlocks(file: Buffer): Generator<Uint8Array> {
  for (let at = 0; at < file.length;) {
    const blobAt = at + 4 + file.readUInt32BE(at);
    let [type, size] = ['', 0];
    read(file.subarray(at + 4, blobAt), {
      1: (r) => (type = r.readString()),
      3: (r) => (size = r.readVarint()),
    });
    at = blobAt + size;
    const blocks: Uint8Array[] = [];
    read(file.subarray(blobAt, at), { 3: (r) => blocks.push(inflateSync(r.readBytes())) });
    if (type === 'OSMData') yield* blocks;
  }
}

/** The highways of an OpenStreetMap PBF file with dense nodes at the default granularity. */
export function readHighways(path: string): { nodes: Map<number, LatLon>; ways: OsmWay[] } {
  const nodes = new Map<number, LatLon>();
  const ways: OsmWay[] = [];

  function readNodes(bytes: Uint8Array): void {
    let [ids, lats, lons]: number[][] = [];
    read(bytes, {
      1: (r) => (ids = readDeltas(r)),
      8: (r) => (lats = readDeltas(r)),
      9: (r) => (lons = readDeltas(r)),
    });
    ids.forEach((id, index) => nodes.set(id, { lat: lats[index] / 1e7, lon: lons[index] / 1e7 }));
  }

  function readWay(bytes: Uint8Array, strings: string[]): void {
    let [keys, values, nodeIds]: number[][] = [[], [], []];
    read(bytes, {
      2: (r) => (keys = r.readPackedVarint()),
      3: (r) => (values = r.readPackedVarint()),
      8: (r) => (nodeIds = readDeltas(r)),
    });
    if (!keys.some((key) => strings[key] === 'highway')) return;
    ways.push({
      nodeIds,
      tags: Object.fromEntries(keys.map((key, at) => [strings[key], strings[values[at]]])),
    });
  }

  for (const block of dataBlocks(readFileSync(path))) {
    const strings: string[] = [];
    read(block, {
      1: (table) => read(table.readBytes(), { 1: (r) => strings.push(r.readString()) }),
      2: (group) =>
        read(group.readBytes(), {
          2: (r) => readNodes(r.readBytes()),
          3: (r) => readWay(r.readBytes(), strings),
        }),
    });
  }
  return { nodes, ways };
}
