import { communityRules } from '@petri/contract/communityStatistics';
import { sql, type SQL } from 'drizzle-orm';
import { perApp, type AppContext } from '../platform/context';
import { catchCounts } from './tables';

export type Facet = typeof catchCounts.$inferSelect.facet;

export interface Selection {
  waterId?: string;
  species?: string;
}

export interface Count {
  facet: Facet;
  value: string;
  count: number;
  /** Of a water. */
  name: string | null;
}

/** The fewest catches with which a value may be shown. */
const leastCount: Record<Facet, number> = {
  bait: 1,
  method: 1,
  hour: 1,
  month: 1,
  spot: communityRules.leastInCell,
  species: communityRules.leastCatches,
  water: communityRules.leastCatches,
};

const [water, species] = [sql`${sql.placeholder('water')}::text`, sql`${sql.placeholder('species')}::text`];

/** One statement, so that the stored counts and the catches that aged out since are seen at one moment. */
function currentCounts(narrowing: SQL): SQL {
  return sql`(
    with wanted as (
      select * from unnest(${sql.placeholder('facets')}::text[], ${sql.placeholder('least')}::int[]) as _ (facet, least)
    ), ranked as (
      select facet, value, sum(count)::int as count,
        row_number() over (partition by facet order by sum(count) desc, value collate "C") as place
      from (
        select stored.* from wanted, lateral (
          select facet, value, count from ${catchCounts}
          where water = ${water} and species = ${species} and facet = wanted.facet and count >= wanted.least
          offset 0
        ) stored
        union all
        select counted.facet, counted.value, -1 from catches item, counted_as(item) counted
        where ${narrowing} and item.caught_at >= (select counted_since())
          and item.caught_at < statistics_start(${sql.placeholder('now')})
          and counted.water = ${water} and counted.species = ${species}
      ) changes join wanted using (facet)
      group by facet, value, wanted.least having sum(count) >= wanted.least
    )
    select facet, value, count,
      case when facet = 'water' then (select name from waters where id = value::uuid) end as name
    from ranked where facet not in ('spot', 'water') or place <= ${sql.raw(String(communityRules.listLength))}
    order by facet, place
  ) as counts`;
}

const statements = perApp(({ db }) => {
  const prepare = (name: string, narrowing: SQL) =>
    db
      .select({
        facet: sql<Facet>`facet`,
        value: sql<string>`value`,
        count: sql<number>`count`,
        name: sql<string | null>`name`,
      })
      .from(currentCounts(narrowing))
      .prepare(name);
  return {
    atWater: prepare('water_counts', sql`item.water_id = ${water}::uuid`),
    everywhere: prepare('species_counts', sql`item.species = ${species}`),
  };
});

/** The counts of the last three years that reach their minimum, the highest first. */
export function countsOf(context: AppContext, selection: Selection, facets: Facet[]): Promise<Count[]> {
  return statements(context)[selection.waterId ? 'atWater' : 'everywhere'].execute({
    water: selection.waterId ?? '',
    species: selection.species ?? '',
    facets,
    least: facets.map((facet) => leastCount[facet]),
    now: context.now().toISOString(),
  });
}

/** The counts of the 24 hours or the 12 months, in their order. */
export function histogram(counts: Count[], facet: 'hour' | 'month'): number[] {
  const [first, length] = facet === 'hour' ? [0, 24] : [1, 12];
  const bins = new Array<number>(length).fill(0);
  for (const row of counts) if (row.facet === facet) bins[Number(row.value) - first] = row.count;
  return bins;
}

/** Every catch has an hour, so the hours add up to all catches. */
export function totalOf(counts: Count[]): number {
  return histogram(counts, 'hour').reduce((sum, count) => sum + count);
}
