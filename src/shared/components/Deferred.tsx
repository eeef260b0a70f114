import type { ReactNode } from 'react';

import { useIsPastFirstFrame } from '@shared/hooks';

interface DeferredProps {
  /** Stands in for the children until they are ready. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Mounts its children after what is around it has been shown, in slices that a tap can interrupt. */
export function Deferred({ placeholder = null, children }: DeferredProps): ReactNode {
  return useIsPastFirstFrame() ? children : placeholder;
}
