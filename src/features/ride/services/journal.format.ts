import { z } from 'zod';

import { type Path, POI_CATEGORIES, type TrackPoint } from '@core/model';
import { decodeTrack, encodeTrack } from '@shared/storage';

export const JOURNAL_PREFIX = 'v1/journal/';
export const POINTS_PER_PAGE = 300;

export const pageKey = (rideId: string, page: number): string => `${JOURNAL_PREFIX}${rideId}/page.${page}`;

/** Tails take turns in two places, so one that is half written never replaces the last good one. */
export const tailKey = (rideId: string, serial: number): string =>
  `${JOURNAL_PREFIX}${rideId}/tail.${serial % 2}`;

export const routeKeyPrefix = (rideId: string): string => `${rideId}.`;

const pageSchema = z.object({ points: z.string().transform(decodeTrack), gaps: z.array(z.number()) });

const tailSchema = z.object({
  serial: z.number(),
  pageCount: z.number(),
  openPage: pageSchema,
  notes: z.object({
    id: z.string(),
    name: z.string(),
    routeId: z.string().optional(),
    isSimulated: z.boolean(),
    isFinished: z.boolean(),
    startedAtS: z.number(),
    notedAtS: z.number(),
    distanceM: z.number(),
    movingTimeS: z.number(),
    medalPlaces: z.array(
      z.object({ id: z.string(), category: z.enum(POI_CATEGORIES), name: z.string().optional() }),
    ),
  }),
  guidance: z.object({ routeKey: z.string(), snapshot: z.record(z.string(), z.unknown()) }).nullable(),
});

export type StoredTail = z.input<typeof tailSchema>;
export type Tail = z.output<typeof tailSchema>;

export function packPage(track: Path<TrackPoint>, from: number, to: number): StoredTail['openPage'] {
  const gaps: number[] = [];
  // From the end, so that the cost does not grow with the ride.
  for (let at = track.gaps.length - 1; track.gaps[at] >= from; at--) {
    if (track.gaps[at] < to) gaps.unshift(track.gaps[at] - from);
  }
  return { points: encodeTrack(track.points.slice(from, to)), gaps };
}

function parse<Parsed>(schema: z.ZodType<Parsed>, text: string | null): Parsed | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** Both give null for a record that is missing or damaged. */
export const parsePage = (text: string | null): Path<TrackPoint> | null => parse(pageSchema, text);
export const parseTail = (text: string | null): Tail | null => parse(tailSchema, text);
