import { and, eq, gt, sql } from 'drizzle-orm';
import { heldWaters, type HeldWater } from '../catalogue/heldWaters';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { speciesStamps, waterSpecies } from '../waters/tables';

interface Lists {
  placeById: Map<string, number>;
  bySpecies: Map<string, { stamp: string; list: Promise<HeldWater[]> }>;
}

const batch = 2000;

/** They go with the catalogue when it is read again. */
const keptLists = new WeakMap<HeldWater[], Lists>();

function listsOf(all: HeldWater[]): Lists {
  const kept = keptLists.get(all);
  if (kept) return kept;
  const lists: Lists = { placeById: new Map(), bySpecies: new Map() };
  all.forEach(({ id }, at) => lists.placeById.set(id, at));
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
async function readWatersWith(db: Database, all: HeldWater[], species: string): Promise<HeldWater[]> {
  const { waterId } = waterSpecies;
  const { placeById } = listsOf(all);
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
      const at = placeById.get(id);
      if (at !== undefined) isListed[at] = 1;
    }
    last = row?.ids?.[batch - 1];
  } while (last);
  return all.filter((_, at) => isListed[at]);
}

/** A species' stamp is read each time, so that a privacy change shows at once on every node. */
export async function mapWaters(context: AppContext, species?: string): Promise<HeldWater[]> {
  const all = await heldWaters(context);
  if (!species) return all;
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
