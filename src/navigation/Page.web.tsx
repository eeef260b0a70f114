import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

/**
 * The browser's stack would take a covered screen out of the layout. Its map would then resize twice, and its
 * list would take all rows to have no height and draw every one. Tabs would be painted beneath each other.
 * This hides a screen that is not in front, and keeps its layout.
 */
export function Page({ children }: PropsWithChildren): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', contentVisibility }}
    >
      {children}
    </div>
  );
}

export const STACK_OPTIONS = { presentation: 'transparentModal' };
