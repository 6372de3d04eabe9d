import { kilometresBetween, type Position } from '@petri/contract/geo';

const kmPerDegree = 111.2;
const cellDegrees = 0.1;

function cellKey(row: number, column: number): number {
  return row * 10_000 + column;
}

/** Finds what lies near a position without looking at everything else. */
export class PositionGrid<Item extends Position> {
  private readonly cells = new Map<number, Item[]>();

  constructor(items: Iterable<Item> = []) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    const key = cellKey(Math.floor(item.lat / cellDegrees), Math.floor(item.lng / cellDegrees));
    const cell = this.cells.get(key);
    if (cell) cell.push(item);
    else this.cells.set(key, [item]);
  }

  /** Everything within the distance, nearest first. */
  within(centre: Position, km: number): Item[] {
    const north = km / kmPerDegree / cellDegrees;
    const east = north / Math.max(0.1, Math.cos((centre.lat * Math.PI) / 180));
    const [y, x] = [centre.lat / cellDegrees, centre.lng / cellDegrees];
    const found: [Item, number][] = [];
    for (let row = Math.floor(y - north); row <= y + north; row++) {
      for (let column = Math.floor(x - east); column <= x + east; column++) {
        for (const item of this.cells.get(cellKey(row, column)) ?? []) {
          const distance = kilometresBetween(centre, item);
          if (distance <= km) found.push([item, distance]);
        }
      }
    }
    return found.sort((a, b) => a[1] - b[1]).map(([item]) => item);
  }

  nearest(centre: Position, maxKm: number): Item | undefined {
    for (let km = 4; km < maxKm; km *= 2) {
      const [item] = this.within(centre, km);
      if (item) return item;
    }
    return this.within(centre, maxKm)[0];
  }
}
