import { dayMs } from '@petri/contract/berlinTime';
import { levelChartDays, type WaterLevels } from '@petri/contract/levels';
import { eq, sql, type SQL } from 'drizzle-orm';
import { perApp, type AppContext } from '../platform/context';
import { isoTime } from '../platform/database/columns';
import { literal } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { waters } from '../waters/tables';

/** A point for every two hours, which is about one a pixel on a phone. */
const chartPoints = literal(360);

function readingColumns(temperature: SQL): SQL {
  return sql`gauge_id as "gaugeId", ${isoTime(sql`measured_at`)} as "measuredAt", level_cm as "levelCm",
    ${temperature} as "waterTempC"`;
}

const levelsOfWater = sql`gauge_readings where gauge_id = waters.gauge_id and level_cm is not null`;

// Temperature is measured less often than the level, so the newest level takes a recent one.
const recentTemperature = sql`(
  select water_temp_c from gauge_readings
  where gauge_id = newest.gauge_id and water_temp_c is not null
    and measured_at between newest.measured_at - interval '3 hours' and newest.measured_at + interval '3 hours'
  order by measured_at desc limit 1)`;

const levelsQuery = perApp(({ db }) =>
  db
    .select({
      current: sql<WaterLevels['current']>`(
        select row_to_json(reading) from (
          select ${readingColumns(recentTemperature)}
          from (select * from ${levelsOfWater} order by measured_at desc limit 1) newest) reading)`,
      // Evenly spaced places in the lists, counted back from the newest. Lists without nulls are quick to index.
      readings: sql<WaterLevels['readings']>`array_to_json(array(
        select thinned from (
          select ${readingColumns(sql`nullif(temperatures[place], 'NaN')`)}
          from (
            select count(*)::int as total, array_agg(measured_at) as times, array_agg(level_cm) as levels,
              array_agg(coalesce(water_temp_c, 'NaN')) as temperatures
            from (select * from ${levelsOfWater} and measured_at >= ${sql.placeholder('since')} order by measured_at) recent
          ) lists,
            generate_series(least(total, ${chartPoints}) - 1, 0, -1) step,
            lateral (select total - step * total / least(total, ${chartPoints}) as place) chosen,
            lateral (select times[place] as measured_at, levels[place] as level_cm) reading) thinned))`,
      monthlyMeans: sql<WaterLevels['monthlyMeans']>`(
        select coalesce(json_agg(json_build_object('gaugeId', gauge_id, 'month', month,
          'meanLevelCm', mean_level_cm, 'firstYear', first_year, 'lastYear', last_year) order by month), '[]')
        from gauge_averages where gauge_id = waters.gauge_id)`,
      sample: sql<boolean>`exists (select from gauges where gauges.id = waters.gauge_id and sample)`,
    })
    .from(waters)
    .where(eq(waters.id, sql.placeholder('id')))
    .prepare('water_levels'),
);

export async function waterLevels(context: AppContext, id: string): Promise<WaterLevels> {
  const since = new Date(context.now().getTime() - levelChartDays * dayMs);
  const [levels] = await levelsQuery(context).execute({ id, since });
  return orNotFound(levels);
}
