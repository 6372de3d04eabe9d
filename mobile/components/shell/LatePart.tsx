import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useIsOnline } from '@/services/connectivity';
import { reportError } from '@/services/crashReports';

const delayMs = 150;

type Part = { default: ComponentType };

/** A part that must not hold up the first screen. If the connection drops first, it is fetched on reconnect. */
export function LatePart({ load }: { load: () => Promise<Part> }): ReactElement | null {
  const [loaded, setLoaded] = useState<Part>();
  const online = useIsOnline();
  useEffect(() => {
    const timer = setTimeout(() => load().then(setLoaded, reportError), delayMs);
    return () => clearTimeout(timer);
  }, [load, online]);
  return loaded ? <loaded.default /> : null;
}
