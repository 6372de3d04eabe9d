import type { ReactNode } from 'react';

/** A phone's navigator hides covered screens by itself; see the web twin. */
export const stackPresentation: 'card' | 'transparentModal' = 'card';

export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return children;
}
