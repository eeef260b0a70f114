import { useMemo, useState } from 'react';

import { distanceBetween } from '@core/geometry';
import type { LatLon } from '@core/model';
import type { MapLine } from '@features/map';

/** A longer step is a jump, and the map does not glide over it. */
const LONGEST_STEP_M = 30;

function middleOfStep(from: LatLon | null, to: LatLon): LatLon {
  if (!from || distanceBetween(from, to) > LONGEST_STEP_M) return to;
  return { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
}

/** The rider glides from fix to fix. A line from the middle of that step stays under their mark throughout. */
export function useWayBackLine(rider: LatLon | null, target: LatLon | undefined): MapLine[] {
  const here = target ? rider : null;
  const [step, setStep] = useState({ from: null as LatLon | null, to: here });
  if (step.to !== here) setStep({ from: step.to, to: here });
  return useMemo(() => {
    if (!step.to || !target) return [];
    const points = [middleOfStep(step.from, step.to), target];
    return [{ id: 'wayBack', path: { points, gaps: [] }, color: 'pinEnd' }];
  }, [step, target]);
}
