import { useMemo, useState } from 'react';

import { distanceBetween } from '@core/geometry';

import type { CameraMove, Insets, MapCamera } from '../types';
import { moveFor, type Size } from '../utils/camera.utils';

/** The followed rider stands still on the screen, so a long glide would show them in the wrong place. */
const GLIDES_UP_TO_M = 200;

interface CameraControl {
  move: CameraMove | null;
  /** The rider has moved the map, which then stays put until the next camera. */
  letGo: () => void;
}

const isLeap = (from: MapCamera | null, to: MapCamera | null): boolean =>
  to?.kind === 'follow' &&
  (from?.kind !== 'follow' || distanceBetween(from.center, to.center) > GLIDES_UP_TO_M);

export function useCameraMove(camera: MapCamera | null, padding: Insets, size: Size): CameraControl {
  const [latest, setLatest] = useState({ camera, isInstant: false, isOverruled: false });
  if (camera !== latest.camera)
    setLatest({ camera, isInstant: isLeap(latest.camera, camera), isOverruled: false });
  const move = useMemo(() => {
    if (!latest.camera || latest.isOverruled) return null;
    return { ...moveFor(latest.camera, padding, size), ...(latest.isInstant && { duration: 0 }) };
  }, [latest, padding, size]);
  return { move, letGo: () => setLatest((known) => ({ ...known, isOverruled: true })) };
}
