import type { MapWater } from './clustering';

/** The waters whose mark is 1, from south to north. A list of them would take up to eight times the memory. */
export interface Selection {
  waters: MapWater[];
  marks: Uint8Array;
  count: number;
}

export function selectWaters(waters: MapWater[], marks = new Uint8Array(waters.length).fill(1)): Selection {
  return { waters, marks, count: marks.reduce((sum, mark) => sum + mark, 0) };
}
