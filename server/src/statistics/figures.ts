import {
  catchesToUnlock,
  type Figures,
  type PersonalStatisticsAnswer,
  type StatisticsFilter,
} from '@petri/contract/statistics';
import { eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { perApp, type AppContext } from '../platform/context';
import { isoTime } from '../platform/database/columns';
import { orNotFound } from '../platform/errors';
import { roundWeight, selected, selectionValues } from './selection';

const speciesWithHours = 5;

/** One row of a grouping set. The columns of the other sets are null. */
interface Group {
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

interface Counted {
  groups: Group[] | null;
  species: (Figures['bests'][number] & { count: number; weighed: number; weightKg: number })[] | null;
}

/** Narrows by value alone, because a join on species is planned as a loop over all catches for each. */
function holders(column: 'length_cm' | 'weight_kg'): SQL {
  const value = sql.raw(column);
  return sql`(select distinct on (species) species,
      json_build_object('id', id, 'value', ${value}, 'caughtAt', ${isoTime(sql`caught_at`)}) as best
    from mine where ${value} = any(array(select ${value} from kinds))
    order by species, ${value} desc, caught_at, id)`;
}

const counted = sql<Counted>`(
  with mine as materialized (
    select id, species, bait, method, water_id, length_cm, weight_kg, caught_at, local_hour, local_month
    from ${catches} where ${selected}
  ), kinds as materialized (
    select species, count(*), count(weight_kg) as weighed, coalesce(sum(weight_kg), 0) as weight_sum,
      max(length_cm) as length_cm, max(weight_kg) as weight_kg
    from mine group by species
  ), grouped as (
    select species, local_hour as hour, local_month as month, bait, method, water_id as "waterId", count(*)
    from mine group by grouping sets ((species, local_hour), local_month, bait, method, water_id)
  )
  select json_build_object(
    'groups', (select json_agg(named order by count desc, "waterName", coalesce(bait, method) collate "C")
      from (select *, (select name from waters where waters.id = "waterId") as "waterName" from grouped) named),
    'species', (select json_agg(json_build_object('species', species, 'count', count, 'weighed', weighed,
        'weightKg', weight_sum, 'longest', longest.best, 'heaviest', heaviest.best)
        order by count desc, species collate "C")
      from kinds left join ${holders('length_cm')} longest using (species)
        left join ${holders('weight_kg')} heaviest using (species))))`;

// One statement, so that the count and the figures come from the same moment.
const statement = perApp(({ db }) =>
  db
    .select({
      catchCount: users.catchCount,
      counted: sql<Counted | null>`case when ${users.catchCount} >= ${catchesToUnlock} then ${counted} end`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('ownerId')))
    .prepare('personal_statistics'),
);

function tally(groups: Group[], placeOf: (group: Group) => number | null): Map<number, number> {
  const counts = new Map<number, number>();
  for (const group of groups) {
    const place = placeOf(group);
    if (place !== null) counts.set(place, (counts.get(place) ?? 0) + group.count);
  }
  return counts;
}

const columnsOf = (length: number, counts: Map<number, number>): number[] =>
  Array.from({ length }, (_, index) => counts.get(index) ?? 0);

function toFigures(groups: Group[], kinds: NonNullable<Counted['species']>): Figures {
  const sumOf = (field: 'count' | 'weighed' | 'weightKg'): number =>
    kinds.reduce((total, kind) => total + kind[field], 0);
  const by = (field: 'bait' | 'method'): Figures['byBait'] =>
    groups.flatMap(({ [field]: key, count }) => (key === null ? [] : { key, count }));
  const hoursOf = (some: Group[]): number[] =>
    columnsOf(
      24,
      tally(some, ({ hour }) => hour),
    );
  const months = tally(groups, ({ month }) => (month === null ? null : month % 12));
  const years = tally(groups, ({ month }) => (month === null ? null : Math.floor(month / 12)));
  return {
    total: sumOf('count'),
    weighed: sumOf('weighed'),
    weightKg: roundWeight(sumOf('weightKg')),
    bySpecies: kinds.map(({ species, count }) => ({ key: species, count })),
    byBait: by('bait'),
    byMethod: by('method'),
    byHour: hoursOf(groups),
    byMonth: columnsOf(12, months),
    byYear: [...years].map(([year, count]) => ({ year, count })).sort((a, b) => b.year - a.year),
    bestWaters: groups.flatMap(({ waterId, waterName: name, count }) =>
      waterId === null || name === null ? [] : { waterId, name, count },
    ),
    bests: kinds.filter(({ longest, heaviest }) => longest ?? heaviest),
    speciesHours: kinds.slice(0, speciesWithHours).map(({ species }) => ({
      species,
      byHour: hoursOf(groups.filter((group) => group.species === species)),
    })),
  };
}

export async function personalStatistics(
  context: AppContext,
  ownerId: string,
  filter: StatisticsFilter,
): Promise<PersonalStatisticsAnswer> {
  const [row] = await statement(context).execute(selectionValues(ownerId, filter, context.now()));
  const { catchCount, counted } = orNotFound(row);
  return counted
    ? { unlocked: true, catchCount, ...toFigures(counted.groups ?? [], counted.species ?? []) }
    : { unlocked: false, catchCount };
}
