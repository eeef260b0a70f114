import { startTransition, useEffect, useState } from 'react';

/** A page draws on the thread that renders, so the second render waits until the first has been drawn. */
export function useIsPastFirstFrame(): boolean {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPast(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPast;
}
