import * as z from 'zod';
import type { AccountShelf } from './accountShelf';
import { draftVersion, namedWater, type CatchContent } from './draftFormat';

const remembered = 12;

const recentChoices = z.object({
  version: z.literal(draftVersion),
  species: z.array(z.string()),
  bait: z.array(z.string()),
  method: z.array(z.string()),
  waters: z.array(namedWater),
});
/** What the angler chose for earlier catches, the latest first. */
export type RecentChoices = z.infer<typeof recentChoices>;

export const noChoices: RecentChoices = {
  version: draftVersion,
  species: [],
  bait: [],
  method: [],
  waters: [],
};

function latestFirst<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const isFirst = (item: Item, index: number): boolean =>
    items.findIndex((other) => keyOf(other) === keyOf(item)) === index;
  return items.filter(isFirst).slice(0, remembered);
}

export function choicesOf({ species, bait, method, water }: CatchContent): RecentChoices {
  const listed = <Item>(item: Item | null): Item[] => (item === null ? [] : [item]);
  return {
    ...noChoices,
    species: [species],
    bait: listed(bait),
    method: listed(method),
    waters: listed(water),
  };
}

/** Joins lists of choices, of which the first is the latest. */
export function mergeChoices(lists: RecentChoices[]): RecentChoices {
  const terms = (kind: 'species' | 'bait' | 'method'): string[] =>
    latestFirst(
      lists.flatMap((list) => list[kind]),
      String,
    );
  return {
    version: draftVersion,
    species: terms('species'),
    bait: terms('bait'),
    method: terms('method'),
    waters: latestFirst(
      lists.flatMap((list) => list.waters),
      (water) => water.id,
    ),
  };
}

export async function readChoices(shelf: AccountShelf): Promise<RecentChoices> {
  return (await shelf.read('recent', recentChoices)) ?? noChoices;
}

export async function rememberChoices(shelf: AccountShelf, content: CatchContent): Promise<void> {
  await shelf.update('recent', recentChoices, (stored) =>
    mergeChoices([choicesOf(content), stored ?? noChoices]),
  );
}
