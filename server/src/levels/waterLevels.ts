import { dayMs } from '@petri/contract/berlinTime';
import { levelChartDays, type WaterLevels } from '@petri/contract/levels';
import { eq, sql, type SQL } from 'drizzle-orm';
import { perApp, type AppContext } from '../platform/context';
import { orNotFound } from '../platform/errors';
import { waters } from '../waters/tables';

/** A point for every two hours, which is about one a pixel on a phone. */
const chartPoints = sql.raw('360');

function readingJson(temperature: SQL): SQL {
  return sql`json_build_object(
    'gaugeId', gauge_id,
    'measuredAt', to_char(measured_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'levelCm', level_cm,
    'waterTempC', ${temperature})`;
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
        select ${readingJson(recentTemperature)}
        from (select * from ${levelsOfWater} order by measured_at desc limit 1) newest)`,
      readings: sql<WaterLevels['readings']>`(
        select coalesce(json_agg(${readingJson(sql`water_temp_c`)} order by measured_at), '[]')
        from (
          select distinct on (part) *
          from (
            select *, ntile(${chartPoints}) over (order by measured_at) as part
            from ${levelsOfWater} and measured_at >= ${sql.placeholder('since')}
          ) recent
          order by part, measured_at desc
        ) thinned)`,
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
