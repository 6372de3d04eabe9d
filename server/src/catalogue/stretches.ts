import { kilometresBetween, type Position } from '@petri/contract/geo';
import { PositionGrid } from '../towns/positionGrid';
import { nearestTown, townsWithin, type Town } from '../towns/towns';
import { middleOf, pointsAlong, type Lines } from './geometry';

/** No two stretches of a river are nearer than this, and no part of it is farther from one. */
const stretchKm = 12;
/** Pieces farther apart are different rivers. A piece known only by its centre hides its ends. */
const gapKm = { betweenLines: 3, betweenCentres: 8 };
const townReachKm = 3;
/** About a kilometre. */
const cellsPerDegree = 100;

export interface Stretch extends Position {
  /** Set where the river's name alone would not tell the stretch from others. */
  town?: string;
}

/** The pieces that share a name, thinned to a point a kilometre so that memory follows length, not detail. */
export class Watercourse {
  private readonly points = new Map<number, Position>();
  private gapKm = gapKm.betweenLines;

  add(lines: Lines): void {
    for (const line of lines) {
      if (line.length === 1) this.gapKm = gapKm.betweenCentres;
      for (const point of pointsAlong(line, 1)) {
        const cell = Math.floor(point.lat * cellsPerDegree) * 1e5 + Math.floor(point.lng * cellsPerDegree);
        const held = this.points.get(cell);
        // The southernmost wins, so that the order of the pieces does not matter.
        if (!held || southFirst(point, held) < 0) this.points.set(cell, point);
      }
    }
  }

  /**
   * The stretches that the catalogue lacks, and how many of `known` lie on this water.
   * Parts outside Germany are left out.
   */
  stretches(known: readonly Position[]): { missing: Stretch[]; foundCount: number } {
    const rivers = this.rivers()
      .map((points) => points.filter((point) => nearestTown(point)))
      .filter((points) => points.length > 0);
    const knownGrid = new PositionGrid(known);
    const missing: Stretch[] = [];
    const found = new Set<Position>();
    for (const points of rivers) {
      const own = new Set(points.flatMap((point) => knownGrid.within(point, this.gapKm)));
      for (const stretch of own) found.add(stretch);
      const added = cover(points, own);
      const isWhole = rivers.length === 1 && own.size + added.length === 1;
      missing.push(...added.map((it) => ({ ...it, town: isWhole ? undefined : townFor(it)?.name })));
    }
    return { missing, foundCount: found.size };
  }

  /** The groups of points that hang together. */
  private rivers(): Position[][] {
    const left = new Set([...this.points.values()].sort(southFirst));
    const grid = new PositionGrid(left);
    const rivers: Position[][] = [];
    for (const source of left) {
      left.delete(source);
      const river = [source];
      for (const point of river)
        river.push(...grid.within(point, this.gapKm).filter((it) => left.delete(it)));
      rivers.push(river);
    }
    return rivers;
  }
}

function southFirst(a: Position, b: Position): number {
  return a.lat - b.lat || a.lng - b.lng;
}

/** The largest town on the bank, or else the nearest one. */
function townFor(point: Position): Town | undefined {
  const [largest] = townsWithin(point, townReachKm).sort((a, b) => b.population - a.population);
  return largest ?? nearestTown(point);
}

/** Places stretches until every point is near one: a short river gets its middle, a long one its towns. */
function cover(points: Position[], known: Iterable<Position>): Position[] {
  const middle = middleOf(points);
  const isShort = points.every((point) => kilometresBetween(point, middle) < stretchKm * 0.75);
  const ranked = points
    .map((point) => {
      const town = isShort ? undefined : townFor(point);
      const distance = kilometresBetween(point, town ?? middle);
      return { point, distance, population: town && distance <= townReachKm ? town.population : 0 };
    })
    .sort((a, b) => b.population - a.population || a.distance - b.distance);
  const placed = new PositionGrid(known);
  const added: Position[] = [];
  for (const { point } of ranked) {
    if (placed.within(point, stretchKm).length > 0) continue;
    const stretch = { lat: Number(point.lat.toFixed(6)), lng: Number(point.lng.toFixed(6)) };
    placed.add(stretch);
    added.push(stretch);
  }
  return added;
}
