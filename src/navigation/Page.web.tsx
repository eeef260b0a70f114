import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';

const PAGE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  // The tabs switch this above the page, and every element that inherited it would be styled again.
  pointerEvents: 'auto',
};

/**
 * The browser's stack would take a covered screen out of the layout. Its map would then resize twice, and its
 * list would take all rows to have no height and draw every one. Tabs would be painted beneath each other.
 * This hides a screen that is not in front, and keeps its layout.
 */
export function Page({ children }: PropsWithChildren): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...PAGE, contentVisibility }}>{children}</div>;
}

export const STACK_OPTIONS = { presentation: 'transparentModal' };
