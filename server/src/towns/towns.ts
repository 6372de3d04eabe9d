import { foldText } from '@petri/contract/folding';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import { byName, startingWith } from '../platform/sortedLists';
import geonames from './geonames.json';
import { PositionGrid } from './positionGrid';
import { states } from './states';

export interface Town extends Position {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** `name` as `foldText` gives it. */
  folded: string;
  state: string;
  /** 0 for a district of a city. */
  population: number;
}

/** Reaches across the German seas and the largest lakes. */
const reachKm = 60;
/** On a border river the nearest town often stands on the other bank. */
const borderSlackKm = 4;

/** Largest first. */
const towns: Town[] = geonames.towns.split('\n').map((line) => {
  const [id, name = '', state, lat, lng, population] = line.split('|');
  return {
    id: Number(id),
    name,
    folded: foldText(name),
    state: states[Number(state) - 1] ?? '',
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
  };
});
const townsByName = towns.toSorted(byName);
const townGrid = new PositionGrid(towns);
const abroadGrid = new PositionGrid(
  geonames.abroad.split('\n').map((line) => {
    const [lat, lng] = line.split('|');
    return { lat: Number(lat), lng: Number(lng) };
  }),
);

/** Towns whose name starts with the text. Whole words come first ("Frankfurt"), then larger towns. */
export function searchTowns(typed: string, limit: number): Town[] {
  const start = foldText(typed);
  if (start === '') return [];
  const isWhole = (town: Town): number => Number((town.folded[start.length] ?? ' ') === ' ');
  return startingWith(townsByName, start)
    .sort((a, b) => isWhole(b) - isWhole(a) || b.population - a.population)
    .slice(0, limit);
}

export function townById(id: number): Town | undefined {
  return towns.find((town) => town.id === id);
}

/** Nearest first. */
export function townsWithin(position: Position, km: number): Town[] {
  return townGrid.within(position, km);
}

/** The nearest German town, or none for a position abroad. Near a border this can err by a few km. */
export function nearestTown(position: Position): Town | undefined {
  const town = townGrid.nearest(position, reachKm);
  if (!town) return undefined;
  const clearlyNearerKm = kilometresBetween(position, town) - borderSlackKm;
  return clearlyNearerKm > 0 && abroadGrid.nearest(position, clearlyNearerKm) ? undefined : town;
}

export function stateAt(position: Position): string | undefined {
  return nearestTown(position)?.state;
}
