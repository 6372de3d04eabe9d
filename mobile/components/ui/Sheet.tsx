import { lazy, type ReactElement, type ReactNode } from 'react';
import { WhenLoaded } from './WhenLoaded';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Nearly full height, for a search field with a list. The children then scroll by themselves. */
  tall?: boolean;
  /** A card over its parent that leaves the rest usable, as on the map. The title is only read aloud. */
  inline?: boolean;
  children: ReactNode;
}

// The only import of the sheet library, which brings Reanimated and the gesture handler with it.
const SheetPanel = lazy(() => import('./SheetPanel'));

export function Sheet(props: SheetProps): ReactElement | null {
  return props.open ? (
    <WhenLoaded>
      <SheetPanel {...props} />
    </WhenLoaded>
  ) : null;
}
