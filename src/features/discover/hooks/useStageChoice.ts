import { useMemo, useState } from 'react';

import {
  type CourseStage,
  type StageEnds,
  stageOf,
  turnedEnds,
  wholeOf,
  withEndAt,
  withEndNear,
} from '@core/discover';
import type { LatLon } from '@core/model';

import type { OpenedRoute } from '../services/discoveredRoute.service';

interface Picks {
  of?: OpenedRoute;
  isReversed?: boolean;
  /** Missing for the whole route. */
  ends?: StageEnds;
}

export interface StageChoice {
  isWhole: boolean;
  isReversed: boolean;
  ends: StageEnds;
  courseM: number;
  leftOutM: number;
  stage: CourseStage;
  setWhole: (isWhole: boolean) => void;
  reverse: () => void;
  moveEnd: (end: keyof StageEnds, atM: number) => void;
  moveNearerEnd: (place: LatLon) => void;
}

/** Which part of an opened route to follow, and which way. Another route begins whole and outward. */
export function useStageChoice(opened: OpenedRoute | undefined): StageChoice | null {
  const [picks, setPicks] = useState<Picks>({});
  return useMemo(() => {
    if (!opened) return null;
    const { isReversed = false, ends: picked }: Picks = picks.of === opened ? picks : {};
    const [course, other] = isReversed ? [opened.back, opened.outward] : [opened.outward, opened.back];
    const { line } = course;
    const ends = picked ?? wholeOf(line);
    const pick = (next?: StageEnds): void => setPicks({ of: opened, isReversed, ends: next });
    return {
      isWhole: !picked,
      isReversed,
      ends,
      courseM: line.lengthM,
      leftOutM: opened.leftOutM,
      stage: stageOf(course, ends),
      setWhole: (isWhole) => pick(isWhole ? undefined : ends),
      reverse: () =>
        setPicks({
          of: opened,
          isReversed: !isReversed,
          ends: picked && turnedEnds(line, picked, other.line),
        }),
      moveEnd: (end, atM) => pick(withEndAt(line, ends, end, atM)),
      moveNearerEnd: (place) => pick(withEndNear(line, ends, place)),
    };
  }, [opened, picks]);
}
