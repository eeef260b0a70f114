import { useMemo, useState } from 'react';

import type { CameraMove, Insets, MapCamera } from '../types';
import { moveFor, type Size } from '../utils/camera.utils';

interface CameraControl {
  move: CameraMove | null;
  /** The rider has moved the map, which then stays put until the next camera. */
  letGo: () => void;
}

export function useCameraMove(camera: MapCamera | null, padding: Insets, size: Size): CameraControl {
  const [overruled, setOverruled] = useState<MapCamera | null>(null);
  const active = camera === overruled ? null : camera;
  const move = useMemo(() => active && moveFor(active, padding, size), [active, padding, size]);
  return { move, letGo: () => setOverruled(camera) };
}
