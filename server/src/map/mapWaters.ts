import { and, eq, gt, sql } from 'drizzle-orm';
import { heldWaters, type HeldWater } from '../catalogue/heldWaters';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { speciesStamps, waterSpecies } from '../waters/tables';

interface Lists {
  byId: Map<string, HeldWater>;
  bySpecies: Map<string, { stamp: string; list: Promise<HeldWater[]> }>;
}

const batch = 1000;

/** They go with the catalogue when it is read again. */
const keptLists = new WeakMap<HeldWater[], Lists>();

function listsOf(all: HeldWater[]): Lists {
  const lists = keptLists.get(all) ?? {
    byId: new Map(all.map((water) => [water.id, water])),
    bySpecies: new Map(),
  };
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
async function readWatersWith(db: Database, byId: Lists['byId'], species: string): Promise<HeldWater[]> {
  const { waterId } = waterSpecies;
  const list: HeldWater[] = [];
  let last: string | undefined;
  do {
    const rows = await db
      .select({ waterId })
      .from(waterSpecies)
      .where(and(eq(waterSpecies.species, species), last ? gt(waterId, last) : undefined))
      .orderBy(waterId)
      .limit(batch);
    list.push(...rows.flatMap((row) => byId.get(row.waterId) ?? []));
    last = rows[batch - 1]?.waterId;
  } while (last);
  return list.sort((a, b) => a.lat - b.lat);
}

/** A species' stamp is read each time, so that a privacy change shows at once on every node. */
export async function mapWaters(context: AppContext, species?: string): Promise<HeldWater[]> {
  const all = await heldWaters(context);
  if (!species) return all;
  const [{ stamp } = { stamp: '' }] = await readStamp(context.db, { species });
  const { byId, bySpecies } = listsOf(all);
  const kept = bySpecies.get(species);
  if (kept?.stamp === stamp) return kept.list;
  const list = readWatersWith(context.db, byId, species).catch((error: unknown) => {
    bySpecies.delete(species);
    throw error;
  });
  bySpecies.set(species, { stamp, list });
  return list;
}
