import type { ColorName } from '@/constants/theme';
import type { HourQuantity } from './wording';

export interface LaneStyle {
  shape: 'line' | 'area' | 'bars';
  color: ColorName;
  height: number;
  /** The values at the lane's bottom and top. A least span keeps a calm day from looking wild. */
  scale: (lowest: number, highest: number) => [number, number];
}

const spanning =
  (least: number): LaneStyle['scale'] =>
  (lowest, highest) => {
    // The margin also keeps the line's stroke from being cut at a peak.
    const margin = Math.max(least / 10, (least - (highest - lowest)) / 2);
    return [lowest - margin, highest + margin];
  };
const fromZero =
  (least: number): LaneStyle['scale'] =>
  (_, highest) => [0, Math.max(least, highest)];

export const laneStyles: Record<HourQuantity | 'score', LaneStyle> = {
  score: { shape: 'bars', color: 'primary', height: 48, scale: fromZero(100) },
  temperature: { shape: 'line', color: 'amber', height: 48, scale: spanning(6) },
  precipitation: { shape: 'bars', color: 'blue', height: 32, scale: fromZero(2) },
  wind: {
    shape: 'line',
    color: 'primary',
    height: 36,
    scale: (_, highest) => [0, Math.max(6, highest * 1.1)],
  },
  cloud: { shape: 'area', color: 'muted', height: 32, scale: fromZero(100) },
  pressure: { shape: 'line', color: 'text', height: 44, scale: spanning(8) },
};
