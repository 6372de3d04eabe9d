import { and, eq, isNotNull } from 'drizzle-orm';
import { catalogueChanged } from '../catalogue/events';
import { catches } from '../catches/tables';
import { perApp, type AppContext } from '../platform/context';
import { eventsMissed } from '../platform/events';
import { waters } from '../waters/tables';
import type { MapWater } from './clustering';

/** Requests that arrive together share one read. */
const catalogue = perApp(({ events }) => {
  const kept: { list?: Promise<MapWater[]> } = {};
  const forget = (): void => void delete kept.list;
  events.on(catalogueChanged, forget);
  events.on(eventsMissed, forget);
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

/** All waters, from this node's memory. A species is looked up each time, so that a privacy change shows at once. */
export function mapWaters(context: AppContext, species?: string): Promise<MapWater[]> {
  if (species) return readWatersWith(context, species);
  const kept = catalogue(context);
  return (kept.list ??= readCatalogue(context).catch((error: unknown) => {
    delete kept.list;
    throw error;
  }));
}
