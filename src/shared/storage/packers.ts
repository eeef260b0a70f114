import type { Instruction, LatLngEle, TrackPoint } from '@core/model';

import { joinColumns, packNumbers, unpackColumns } from './packedNumbers';

/** Turns a stretch of a list into the text of one chunk, and back. */
export interface Packer<Element> {
  /** As many as take a few milliseconds. */
  perChunk: number;
  pack(elements: Element[]): string;
  unpack(text: string): Element[];
}

/** Steps of about 1 cm, 5 cm in height, 1 ms, and 1 cm along the route. */
const SCALE = { degrees: 1e7, height: 20, seconds: 1000, metres: 100 };
const POINT_SCALES = [SCALE.degrees, SCALE.degrees, SCALE.height];

const column = <Element>(
  elements: Element[],
  pick: (element: Element) => number | undefined,
  scale = 1,
): string => packNumbers(elements.map(pick), scale);

const pointColumns = (points: LatLngEle[]): string[] => [
  column(points, ({ lat }) => lat, SCALE.degrees),
  column(points, ({ lon }) => lon, SCALE.degrees),
  column(points, ({ ele }) => ele, SCALE.height),
];

export const pointPacker: Packer<LatLngEle> = {
  perChunk: 4096,
  pack: (points) => joinColumns(pointColumns(points)),
  unpack(text) {
    const [lats, lons, heights] = unpackColumns(text, POINT_SCALES);
    return heights.map((ele, at) =>
      Number.isNaN(ele) ? { lat: lats[at], lon: lons[at] } : { lat: lats[at], lon: lons[at], ele },
    );
  },
};

export const encodeTrack = (track: TrackPoint[]): string =>
  joinColumns([...pointColumns(track), column(track, ({ t }) => t, SCALE.seconds)]);

/** Throws if the text is damaged. */
export function decodeTrack(text: string): TrackPoint[] {
  const [lats, lons, heights, times] = unpackColumns(text, [...POINT_SCALES, SCALE.seconds]);
  return heights.map((ele, at) =>
    Number.isNaN(ele)
      ? { lat: lats[at], lon: lons[at], t: times[at] }
      : { lat: lats[at], lon: lons[at], ele, t: times[at] },
  );
}

export const trackPacker: Packer<TrackPoint> = { perChunk: 4096, pack: encodeTrack, unpack: decodeTrack };

function numberIn(table: Map<string, number>, entry: string): number {
  if (!table.has(entry)) table.set(entry, table.size);
  return table.get(entry) ?? 0;
}

/** A line of JSON with the kinds of turn and the streets, each once, then four columns of numbers. */
export const instructionPacker: Packer<Instruction> = {
  perChunk: 512,
  pack(instructions) {
    const kinds = new Map<string, number>();
    const streets = new Map<string, number>();
    const columns = joinColumns([
      column(instructions, ({ index }) => index),
      column(instructions, ({ distanceFromStartM }) => distanceFromStartM, SCALE.metres),
      column(instructions, ({ street }) => numberIn(streets, street)),
      column(instructions, ({ index, distanceFromStartM, street, ...kind }) =>
        numberIn(kinds, JSON.stringify(kind)),
      ),
    ]);
    return `[[${[...kinds.keys()].join()}],${JSON.stringify([...streets.keys()])}]\n${columns}`;
  },
  unpack(text) {
    const [tables, columns] = text.split('\n');
    const [kinds, streets]: [Instruction[], string[]] = JSON.parse(tables);
    const [indexes, distances, streetOf, kindOf] = unpackColumns(columns, [1, SCALE.metres, 1, 1]);
    return indexes.map((index, at) => ({
      ...kinds[kindOf[at]],
      index,
      distanceFromStartM: distances[at],
      street: streets[streetOf[at]],
    }));
  },
};

export const jsonPacker: Packer<unknown> = {
  perChunk: 1024,
  pack: (elements) => JSON.stringify(elements),
  unpack: (text) => JSON.parse(text),
};
