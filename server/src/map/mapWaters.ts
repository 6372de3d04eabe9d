import { and, eq, isNotNull } from 'drizzle-orm';
import { catalogueChanged } from '../catalogue/events';
import { catches } from '../catches/tables';
import { perApp, type AppContext } from '../platform/context';
import { eventsMissed } from '../platform/events';
import { waters } from '../waters/tables';
import type { MapWater } from './clustering';

const speciesKeptMs = 60_000;
const everyWater = '';

/** By species key. Requests that arrive together share one read. */
const lists = perApp(({ events }) => {
  const kept = new Map<string, { until: number; list: Promise<MapWater[]> }>();
  events.on(catalogueChanged, () => kept.clear());
  events.on(eventsMissed, () => kept.clear());
  return kept;
});

function readCatalogue({ db }: AppContext): Promise<MapWater[]> {
  const { id, name, type, region, lat, lng } = waters;
  return db.select({ id, name, type, region, lat, lng }).from(waters).orderBy(id).execute();
}

async function readWatersWith(context: AppContext, species: string): Promise<MapWater[]> {
  const rows = await context.db
    .selectDistinct({ id: catches.waterId })
    .from(catches)
    .where(
      and(
        eq(catches.species, species),
        eq(catches.visibility, 'public'),
        eq(catches.status, 'published'),
        isNotNull(catches.waterId),
      ),
    );
  const ids = new Set(rows.map(({ id }) => id));
  return (await mapWaters(context)).filter(({ id }) => ids.has(id));
}

/** All waters, or those with a public catch of a species, from this node's memory. */
export function mapWaters(context: AppContext, species = everyWater): Promise<MapWater[]> {
  const kept = lists(context);
  const now = context.now().getTime();
  const known = kept.get(species);
  if (known && known.until > now) return known.list;
  const fresh =
    species === everyWater
      ? { until: Infinity, list: readCatalogue(context) }
      : { until: now + speciesKeptMs, list: readWatersWith(context, species) };
  kept.set(species, fresh);
  // The caller sees the failure; the next one reads again.
  fresh.list.catch(() => kept.delete(species));
  return fresh.list;
}
