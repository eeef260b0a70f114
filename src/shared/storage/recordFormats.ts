import { z } from 'zod';

import type { Ride, RideSummary, Route, RouteSummary } from '@core/model';

import { instructionPacker, jsonPacker, type Packer, pointPacker, trackPacker } from './packers';

export interface RecordFormat<Item extends Summary, Summary> {
  /** Checks an index entry, which holds every field that is not in `lists`. */
  summary: z.ZodType<Summary>;
  /** The fields that can grow. They are kept in chunks, and read only when the record is opened. */
  lists: {
    [Field in keyof Item]?: Item[Field] extends (infer Element)[] ? Packer<Element> | Packer<unknown> : never;
  };
}

const date = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const common = { id: z.string(), name: z.string(), distanceM: z.number(), gainM: z.number() };

export const routeFormat: RecordFormat<Route, RouteSummary> = {
  summary: z.looseObject({
    ...common,
    createdAt: date,
    updatedAt: date,
    source: z.enum(['planned', 'gpx', 'discovered', 'demo', 'roundtrip']),
    profile: z.string(),
    durationS: z.number(),
    hasElevation: z.boolean(),
  }),
  lists: {
    points: pointPacker,
    instructions: instructionPacker,
    gaps: jsonPacker,
    waypoints: jsonPacker,
    vias: jsonPacker,
    climbs: jsonPacker,
    stages: jsonPacker,
  },
};

export const rideFormat: RecordFormat<Ride, RideSummary> = {
  summary: z.looseObject({
    ...common,
    startedAt: date,
    endedAt: date,
    movingTimeS: z.number(),
    savedToHealth: z.boolean(),
    isSimulated: z.boolean(),
    medals: z.array(z.string()),
  }),
  lists: { track: trackPacker, gaps: jsonPacker, medalPlaces: jsonPacker },
};
