import { Suspense, useDeferredValue, type ReactElement, type ReactNode } from 'react';

/** Shows a `lazy` part as soon as it has loaded. After a plain fallback, React would hold it back for 300 ms. */
export function WhenLoaded({ children }: { children: ReactNode }): ReactElement {
  return <Suspense>{useDeferredValue(true, false) && children}</Suspense>;
}
