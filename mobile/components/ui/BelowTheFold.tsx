import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children after the top of the screen has shown, in slices that a touch can interrupt. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
