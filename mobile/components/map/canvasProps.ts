import type { Area, Pin } from '@petri/contract/map';
import type { Viewport } from '@/hooks/map';

/** What the phone's map and its web twin both take. */
export interface CanvasProps {
  /** The map moves whenever this is a new object. */
  focus: Area;
  pins: Pin[];
  /** The id of the water whose card is open. */
  selectedId: string | undefined;
  onMove: (viewport: Viewport) => void;
  onPin: (pin: Pin) => void;
  onBlank: () => void;
}

export const pinKey = ({ lat, lng, count }: Pin): string => `${lat},${lng},${count}`;

export const isSelected = (pin: Pin, selectedId: string | undefined): boolean =>
  pin.waters.some(({ id }) => id === selectedId);
