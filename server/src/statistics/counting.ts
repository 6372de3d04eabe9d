import { catchesToUnlock, type Figures } from '@petri/contract/statistics';
import { eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { isoTime } from '../platform/database/columns';
import { prepared } from '../platform/database/prepared';
import { selected } from './selection';
import { anglerCounts } from './tables';

/** One row of a grouping set. The columns of the other sets are null. */
export interface Group {
  count: number;
  species: string | null;
  hour: number | null;
  /** The year times 12, plus the month from 0. */
  month: number | null;
  bait: string | null;
  method: string | null;
  waterId: string | null;
  waterName: string | null;
}

export interface Counted {
  groups: Group[] | null;
  species: (Figures['bests'][number] & { count: number; weighed: number; weightKg: number })[] | null;
}

const ownerId = sql.placeholder('ownerId');

/** "is true" hides the selection from the planner, which would otherwise prefer the index by time. */
function bestOfKind(column: 'length_cm' | 'weight_kg'): SQL {
  const value = sql.raw(column);
  return sql`(select json_build_object('id', id, 'value', ${value}, 'caughtAt', ${isoTime(catches.caughtAt)})
    from ${catches}
    where owner_id = ${ownerId} and species = kinds.species and ${value} is not null and (${selected}) is true
    order by ${value} desc, caught_at, id limit 1)`;
}

const counted = (groups: SQL): SQL => sql`(
  with grouped (species, hour, month, bait, method, "waterId", count, weighed, weight_kg) as (${groups})
  select json_build_object(
    'groups', (select json_agg(named order by count desc, "waterName", coalesce(bait, method) collate "C")
      from (select species, hour, month, bait, method, "waterId", count,
        (select name from waters where waters.id = "waterId") as "waterName" from grouped) named),
    'species', (select json_agg(kind order by count desc, species collate "C")
      from (select *, ${bestOfKind('length_cm')} as longest, ${bestOfKind('weight_kg')} as heaviest
        from (select species, sum(count) as count, sum(weighed) as weighed, sum(weight_kg) as "weightKg"
          from grouped where species is not null group by species) kinds) kind)))`;

// One statement, so that the count and the figures come from the same moment.
const counting = (name: string, groups: SQL) =>
  prepared(name, (db) =>
    db
      .select({
        catchCount: users.catchCount,
        counted: sql<Counted | null>`case when ${users.catchCount} >= ${catchesToUnlock} then ${counted(groups)} end`,
      })
      .from(users)
      .where(eq(users.id, ownerId)),
  );

export const countAll = counting(
  'personal_statistics',
  sql`select species, hour, month, bait, method, water_id, count, weighed, weight_kg
    from ${anglerCounts} where owner_id = ${ownerId}`,
);

export const countSelected = counting(
  'selected_statistics',
  sql`select species, local_hour, local_month, bait, method, water_id, count(*), count(weight_kg), coalesce(sum(weight_kg), 0)
    from ${catches} where ${selected}
    group by grouping sets ((species, local_hour), local_month, bait, method, water_id)`,
);
