import { berlinInstant, dayMs } from '@petri/contract/berlinTime';
import type { CatchSelection } from '@petri/contract/statistics';
import { toTerm } from '@petri/contract/vocabulary';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { catches } from '../catches/tables';

export const ownPublished = sql`${catches.ownerId} = ${sql.placeholder('ownerId')} and ${catches.status} = 'published'`;

/** Equal to a placeholder, unless that is null. */
function matches(value: Column | SQL, name: keyof CatchSelection, type: string): SQL {
  const wanted = sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  return sql`(${wanted} is null or ${value} = ${wanted})`;
}

/** The one condition behind figures, lists and exports, so that they agree. It takes `selectionValues`. */
export const selected = sql`${ownPublished}
  and ${catches.caughtAt} >= ${sql.placeholder('from')}::timestamptz
  and ${catches.caughtAt} < ${sql.placeholder('until')}::timestamptz
  and ${matches(catches.species, 'species', 'text')}
  and ${matches(catches.waterId, 'waterId', 'uuid')}
  and ${matches(catches.bait, 'bait', 'text')}
  and ${matches(catches.method, 'method', 'text')}
  and ${matches(catches.localHour, 'hour', 'integer')}
  and ${matches(sql`${catches.localMonth} % 12 + 1`, 'month', 'integer')}`;

export function selectionValues(
  ownerId: string,
  { year, days, species, waterId, bait, method, hour, month }: CatchSelection,
  now: Date,
): Record<string, string | number | null> {
  const start = Math.max(
    year ? berlinInstant(`${year}-01-01`).getTime() : 0,
    days ? now.getTime() - days * dayMs : 0,
  );
  return {
    ownerId,
    from: new Date(start).toISOString(),
    until: year ? berlinInstant(`${year + 1}-01-01`).toISOString() : 'infinity',
    species: species ? toTerm('species', species) : null,
    bait: bait ? toTerm('bait', bait) : null,
    method: method ? toTerm('method', method) : null,
    waterId: waterId ?? null,
    hour: hour ?? null,
    month: month ?? null,
  };
}

/** To the gram, which drops the binary noise of a sum. */
export const roundWeight = (kg: number): number => Math.round(kg * 1000) / 1000;
