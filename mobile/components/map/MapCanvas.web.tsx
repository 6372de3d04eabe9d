import { lazy, Suspense, type ReactElement } from 'react';
import type { CanvasProps } from './canvasProps';

// The only import of Leaflet and the outlines.
const LeafletMap = lazy(() => import('./leaflet/LeafletMap'));

export function MapCanvas(props: CanvasProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
