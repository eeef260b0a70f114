import { useEffect, useRef, useState } from 'react';

import { distanceBetween } from '@core/geometry';
import type { LatLon } from '@core/model';

const GLIDE_MS = 600;
const GLIDES_BETWEEN_M = [2, 200];

/** Moves to each new place over a few frames. A jitter or a jump is taken at once, to spare the battery. */
export function useGlide({ lat, lon }: LatLon): LatLon {
  const [shown, setShown] = useState({ lat, lon });
  const latest = useRef(shown);
  useEffect(() => {
    const from = latest.current;
    const apartM = distanceBetween(from, { lat, lon });
    const isGliding = apartM > GLIDES_BETWEEN_M[0] && apartM < GLIDES_BETWEEN_M[1];
    const startedAt = performance.now();
    let frame = 0;
    const step = (): void => {
      const left = isGliding ? Math.max(0, 1 - (performance.now() - startedAt) / GLIDE_MS) : 0;
      latest.current = { lat: lat + (from.lat - lat) * left, lon: lon + (from.lon - lon) * left };
      setShown(latest.current);
      if (left > 0) frame = requestAnimationFrame(step);
    };
    if (apartM > 0) step();
    return () => cancelAnimationFrame(frame);
  }, [lat, lon]);
  return shown;
}
