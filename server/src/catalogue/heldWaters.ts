import type { Position } from '@petri/contract/geo';
import type { Area, PinnedWater } from '@petri/contract/map';
import { sql } from 'drizzle-orm';
import { perApp, type AppContext } from '../platform/context';
import { eventsMissed } from '../platform/events';
import { firstPassing } from '../platform/sortedLists';
import { waters } from '../waters/tables';
import { catalogueChanged } from './events';

/** What only an import changes. Lists of them run from south to north. */
export type HeldWater = PinnedWater & Position & { folded: string };

const batch = 2000;

/** In batches, so that memory never holds the database's whole answer beside the list. */
async function readCatalogue({ db }: AppContext): Promise<HeldWater[]> {
  const { id, name, folded, type, region, lat, lng } = waters;
  const list: HeldWater[] = [];
  const copies = new Map<string, string>();
  const shared = <Text extends string>(text: Text): Text =>
    (copies.get(text) ?? copies.set(text, text).get(text)) as Text;
  for (let isComplete = false; !isComplete;) {
    const rows = await db
      .select({ id, name, folded, type, region, lat, lng })
      .from(waters)
      .where(list.length > 0 ? sql`${id} > ${list.at(-1)?.id}` : undefined)
      .orderBy(id)
      .limit(batch);
    for (const { id, name, folded, type, region, lat, lng } of rows)
      list.push({ id, name, folded, type: shared(type), region: shared(region), lat, lng });
    isComplete = rows.length < batch;
  }
  return list.sort((a, b) => a.lat - b.lat);
}

/** Requests that arrive together share one read. */
const held = perApp(({ events }) => {
  const kept: { list?: Promise<HeldWater[]> } = {};
  const forget = (): void => void delete kept.list;
  events.on(catalogueChanged, forget);
  events.on(eventsMissed, forget);
  return kept;
});

/** The whole catalogue from this node's memory, for the map and the search. */
export function heldWaters(context: AppContext): Promise<HeldWater[]> {
  const kept = held(context);
  return (kept.list ??= readCatalogue(context).catch((error: unknown) => {
    delete kept.list;
    throw error;
  }));
}

export function inArea<Item extends Position>(
  southToNorth: readonly Item[],
  area: Area,
  passes: (item: Item, at: number) => boolean = () => true,
): Item[] {
  const start = firstPassing(southToNorth, ({ lat }) => lat >= area.south);
  const end = firstPassing(southToNorth, ({ lat }) => lat > area.north);
  return southToNorth
    .slice(start, end)
    .filter((item, at) => passes(item, start + at) && item.lng >= area.west && item.lng <= area.east);
}
