import { berlinClock, berlinInstant, berlinZone, dayMs } from '@petri/contract/berlinTime';
import { sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';

/** A month of some year counts once it has readings on this many days. */
const leastDays = 20;
/** Keeps each statement short. */
const daysAtOnce = 120;

function dayStart(instant: number): Date {
  return berlinInstant(berlinClock(new Date(instant)).day);
}

/** Brings a gauge's daily and monthly means up to date after its readings changed between two instants. */
export async function refreshAverages(
  db: Database,
  gaugeId: string,
  from: number,
  to: number,
): Promise<void> {
  const days = Math.ceil((to - dayStart(from).getTime() + 1) / dayMs) + 1;
  // From noon, whole days can be added across a clock change.
  const noon = dayStart(from).getTime() + dayMs / 2;
  for (let done = 0; done < days; done += daysAtOnce) {
    const [start, end] = [done, Math.min(days, done + daysAtOnce)].map((day) => dayStart(noon + day * dayMs));
    await db.execute(sql`
      insert into gauge_days (gauge_id, day, mean_level_cm, hours)
      select gauge_id, (measured_at at time zone ${berlinZone})::date, avg(level_cm),
        count(distinct date_trunc('hour', measured_at))
      from gauge_readings
      where gauge_id = ${gaugeId} and measured_at >= ${start} and measured_at < ${end} and level_cm is not null
      group by 1, 2
      on conflict (gauge_id, day) do update set mean_level_cm = excluded.mean_level_cm, hours = excluded.hours
        where gauge_days is distinct from excluded`);
  }
  // Days count alike however often they were read, except one that covers fewer hours than usual in its month.
  await db.execute(sql`
    insert into gauge_averages as stored (gauge_id, month, mean_level_cm, first_year, last_year)
    select gauge_id, extract(month from start), round((sum(total) / sum(days))::numeric, 1),
      extract(year from min(start)), extract(year from max(start))
    from (
      select gauge_id, start, sum(mean_level_cm * weight) as total, sum(weight) as days
      from (
        select *, least(1, hours / floor(avg(hours) over (partition by start))) as weight
        from gauge_days, date_trunc('month', day::timestamp) as start where gauge_id = ${gaugeId}
      ) weighted
      group by 1, 2 having count(*) >= ${leastDays}
    ) months
    group by 1, 2
    on conflict (gauge_id, month) do update
      set mean_level_cm = excluded.mean_level_cm, first_year = excluded.first_year, last_year = excluded.last_year
      where stored is distinct from excluded`);
}
