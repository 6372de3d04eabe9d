import { eq, sql } from 'drizzle-orm';
import { heldWaters, type HeldWater } from '../catalogue/heldWaters';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { speciesStamps, waterSpecies } from '../waters/tables';

interface Kept {
  stamp: string;
  list: Promise<HeldWater[]>;
}

/** They go with the catalogue when it is read again. */
const listsBySpecies = new WeakMap<HeldWater[], Map<string, Kept>>();

const readStamp = prepared('species_stamp', (db) =>
  db
    .select()
    .from(speciesStamps)
    .where(eq(speciesStamps.species, sql.placeholder('species'))),
);

async function readWatersWith(db: Database, all: HeldWater[], species: string): Promise<HeldWater[]> {
  const [row] = await db
    .select({ ids: sql<string[] | null>`json_agg(${waterSpecies.waterId})` })
    .from(waterSpecies)
    .where(eq(waterSpecies.species, species));
  const ids = new Set(row?.ids);
  return all.filter(({ id }) => ids.has(id));
}

/** A species' stamp is read each time, so that a privacy change shows at once on every node. */
export async function mapWaters(context: AppContext, species?: string): Promise<HeldWater[]> {
  const all = await heldWaters(context);
  if (!species) return all;
  const [{ stamp } = { stamp: '' }] = await readStamp(context.db, { species });
  const lists = listsBySpecies.get(all) ?? new Map<string, Kept>();
  listsBySpecies.set(all, lists);
  const kept = lists.get(species);
  if (kept?.stamp === stamp) return kept.list;
  const list = readWatersWith(context.db, all, species).catch((error: unknown) => {
    lists.delete(species);
    throw error;
  });
  lists.set(species, { stamp, list });
  return list;
}
