import { lazy, type ReactElement } from 'react';
import { WhenLoaded } from '@/components/ui/WhenLoaded';
import type { CanvasProps } from './canvasProps';

// The only import of Leaflet and the outlines.
const LeafletMap = lazy(() => import('./leaflet/LeafletMap'));

export function MapCanvas(props: CanvasProps): ReactElement {
  return (
    <WhenLoaded>
      <LeafletMap {...props} />
    </WhenLoaded>
  );
}
