import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Shows a change of its children after the rest of the screen has answered the tap that caused it. */
export const Lagging = ({ children }: PropsWithChildren): ReactNode => useDeferredValue(children);
