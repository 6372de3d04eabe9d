import { and, eq, gt, sql } from 'drizzle-orm';
import { heldWaters, type HeldWater } from '../catalogue/heldWaters';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { firstPassing } from '../platform/sortedLists';
import { speciesStamps, waterSpecies } from '../waters/tables';
import { selectWaters, type Selection } from './selection';

type PlaceOf = (id: string) => number | undefined;

interface Lists {
  everything: Selection;
  placeOf?: PlaceOf;
  bySpecies: Map<string, { stamp: string; list: Promise<Selection> }>;
}

const batch = 2000;

/** They go with the catalogue when it is read again. */
const keptLists = new WeakMap<HeldWater[], Lists>();

/** A search in a sorted list, which takes a ninth of the memory of a Map. */
function placeFinder(all: HeldWater[]): PlaceOf {
  const idAt = (at: number): string => (all[at] as HeldWater).id;
  const places = Uint32Array.from(all.keys()).sort((a, b) => (idAt(a) < idAt(b) ? -1 : 1));
  return (id) => {
    const place = places[firstPassing(places, (at) => idAt(at) >= id)];
    return place !== undefined && idAt(place) === id ? place : undefined;
  };
}

function listsOf(all: HeldWater[]): Lists {
  const kept = keptLists.get(all);
  if (kept) return kept;
  const lists: Lists = { everything: selectWaters(all), bySpecies: new Map() };
  keptLists.set(all, lists);
  return lists;
}

const readStamp = prepared('species_stamp', (db) =>
  db
    .select()
    .from(speciesStamps)
    .where(eq(speciesStamps.species, sql.placeholder('species'))),
);

/** In batches, since an answer of megabytes leaves the process larger for good. */
async function readWatersWith(db: Database, all: HeldWater[], species: string): Promise<Selection> {
  const { waterId } = waterSpecies;
  const placeOf = (listsOf(all).placeOf ??= placeFinder(all));
  const isListed = new Uint8Array(all.length);
  let last: string | undefined;
  do {
    const next = db
      .select({ waterId })
      .from(waterSpecies)
      .where(and(eq(waterSpecies.species, species), last ? gt(waterId, last) : undefined))
      .orderBy(waterId)
      .limit(batch)
      .as('next');
    const [row] = await db
      .select({ ids: sql<string[] | null>`json_agg(${next.waterId} order by ${next.waterId})` })
      .from(next);
    for (const id of row?.ids ?? []) {
      const at = placeOf(id);
      if (at !== undefined) isListed[at] = 1;
    }
    last = row?.ids?.[batch - 1];
  } while (last);
  return selectWaters(all, isListed);
}

/** A species' stamp is read each time, so that a privacy change shows at once on every node. */
export async function mapWaters(context: AppContext, species?: string): Promise<Selection> {
  const all = await heldWaters(context);
  if (!species) return listsOf(all).everything;
  const [{ stamp } = { stamp: '' }] = await readStamp(context.db, { species });
  const { bySpecies } = listsOf(all);
  const kept = bySpecies.get(species);
  if (kept?.stamp === stamp) return kept.list;
  const list = readWatersWith(context.db, all, species).catch((error: unknown) => {
    bySpecies.delete(species);
    throw error;
  });
  bySpecies.set(species, { stamp, list });
  return list;
}
