import { useDeferredValue } from 'react';

/** False at first. The render in which it turns true runs in slices, which a tap can interrupt. */
export const useIsPastFirstFrame = (): boolean => useDeferredValue(true, false);
