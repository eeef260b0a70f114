import type { MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { useEffect, useRef } from 'react';

const HOLD_MS = 500;

type PointerEvent = MapMouseEvent | MapTouchEvent;

interface LongPress {
  begin: (event: PointerEvent) => void;
  cancel: () => void;
  fire: (event: PointerEvent) => void;
  /** Tells the click that ends a long press from a tap. */
  hasFired: () => boolean;
}

/** The browser's map has no long press. A right click counts as one. */
export function useLongPress(onLongPress: (event: PointerEvent) => void): LongPress {
  const press = useRef<{ timer?: ReturnType<typeof setTimeout>; hasFired: boolean }>({ hasFired: false });
  useEffect(() => () => clearTimeout(press.current.timer), []);
  const cancel = (): void => clearTimeout(press.current.timer);
  const fire = (event: PointerEvent): void => {
    cancel();
    if (!press.current.hasFired) onLongPress(event);
    press.current.hasFired = true;
  };
  const begin = (event: PointerEvent): void => {
    cancel();
    press.current = { timer: setTimeout(() => fire(event), HOLD_MS), hasFired: false };
  };
  return { begin, cancel, fire, hasFired: () => press.current.hasFired };
}
