import { foldText } from '@petri/contract/folding';
import type { Position } from '@petri/contract/geo';
import type { ParsedInput } from '@petri/contract/route';
import type { Water } from '@petri/contract/water';
import type { searchWaters } from '@petri/contract/waters';
import { heldWaters, inArea, type HeldWater } from '../catalogue/heldWaters';
import type { AppContext } from '../platform/context';
import { byName, firstInOrder } from '../platform/sortedLists';
import { searchTowns } from '../towns/towns';
import { NameIndex } from './nameIndex';
import { watersByIds } from './reading';

type Search = ParsedInput<typeof searchWaters>['query'];
type Order = (a: HeldWater, b: HeldWater) => number;

/** In degrees of latitude: about 110 km around a position, and 33 km around a town. */
const reach = { position: 1, town: 0.3 };

const indexes = new WeakMap<HeldWater[], NameIndex<HeldWater>>();

function indexOf(waters: HeldWater[]): NameIndex<HeldWater> {
  const index = indexes.get(waters) ?? new NameIndex(waters);
  indexes.set(waters, index);
  return index;
}

const narrowing = ({ lat }: Position): number => Math.cos((lat * Math.PI) / 180);

/** In degrees of latitude, squared. */
function distanceFrom(centre: Position): (water: Position) => number {
  const narrow = narrowing(centre);
  return ({ lat, lng }) => (lat - centre.lat) ** 2 + ((lng - centre.lng) * narrow) ** 2;
}

function nearestFirst(centre: Position): Order {
  const distance = distanceFrom(centre);
  return (a, b) => distance(a) - distance(b) || byName(a, b);
}

/** Looks close by first, because where waters are dense that is enough. */
function around(waters: HeldWater[], centre: Position, farthest: number, limit: number): HeldWater[] {
  const distance = distanceFrom(centre);
  for (let high = farthest / 8; ; high *= 2) {
    const { lat, lng } = centre;
    const wide = high / narrowing(centre);
    const area = { south: lat - high, north: lat + high, west: lng - wide, east: lng + wide };
    const found = firstInOrder(inArea(waters, area), limit, nearestFirst(centre));
    const last = found[limit - 1];
    if (high >= farthest || (last && distance(last) <= high ** 2)) return found;
  }
}

/** The exact name, then names that start with it as a word, with it at all, and the rest. */
function holding(index: NameIndex<HeldWater>, name: string, limit: number, otherwise: Order): HeldWater[] {
  const rank = ({ folded }: HeldWater): number =>
    folded.length === name.length ? 0 : folded[name.length] === ' ' ? 1 : 2;
  const starting = firstInOrder(
    index.startingWith(name),
    limit,
    (a, b) => rank(a) - rank(b) || otherwise(a, b),
  );
  if (starting.length === limit) return starting;
  const others = index.holdingEveryWord(name).filter(({ folded }) => !folded.startsWith(name));
  return [...starting, ...firstInOrder(others, limit - starting.length, otherwise)];
}

const hasWords = (folded: string, words: string): boolean => ` ${folded} `.includes(` ${words} `);

/** Matching names and the waters around a town of that name. Where there are none, names spelled alike. */
function bestMatches(waters: HeldWater[], { q = '', lat, lng, limit }: Search): HeldWater[] {
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
  if (!q)
    return position ? around(waters, position, reach.position, limit) : firstInOrder(waters, limit, byName);
  const name = foldText(q);
  if (!name) return [];

  const order = position ? nearestFirst(position) : byName;
  let found = holding(indexOf(waters), name, limit, order);
  const [town] = searchTowns(q, 1);
  if (town && hasWords(town.folded, name)) {
    // "Essen" means the waters there rather than the "Hessensee".
    const named = found.filter(({ folded }) => hasWords(folded, name));
    found = [...new Set([...named, ...around(waters, town, reach.town, limit), ...found])].slice(0, limit);
  }
  if (found.length > 0) return found;
  const alike = indexOf(waters).spelledAlike(name);
  return firstInOrder(alike, limit, (a, b) => b.likeness - a.likeness || order(a.item, b.item)).map(
    ({ item }) => item,
  );
}

/** Ratings change at any time, so the rows themselves come from the database. */
export async function findWaters(context: AppContext, search: Search): Promise<Water[]> {
  const ids = bestMatches(await heldWaters(context), search).map(({ id }) => id);
  return watersByIds(context.db, ids);
}
