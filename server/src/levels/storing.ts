import { sql } from 'drizzle-orm';
import type { ImportReport } from '../importing/report';
import type { Database } from '../platform/database/database';
import type { Reading, Station } from './readings';

/** One row for each row that an upsert wrote; `xmax` is 0 on those that it inserted. */
const tally = sql`select count(*) filter (where xmax = 0)::int as added, count(*)::int as written from written`;

type Tally = { added: number; written: number };

function count(
  report: ImportReport,
  offered: number,
  [{ added, written } = { added: 0, written: 0 }]: Tally[],
): void {
  report.added += added;
  report.updated += written - added;
  report.unchanged += offered - written;
}

export async function storeStations(db: Database, stations: Station[], report: ImportReport): Promise<void> {
  const distinct = [...new Map(stations.map((station) => [station.id, station])).values()];
  const { rows } = await db.execute<Tally>(sql`
    with written as (
      insert into gauges (id, water_name, lat, lng)
      select * from json_to_recordset(${JSON.stringify(distinct)})
        as listed(id text, "waterName" text, lat float8, lng float8)
      on conflict (id) do update set water_name = excluded.water_name, lat = excluded.lat, lng = excluded.lng
        where (gauges.water_name, gauges.lat, gauges.lng)
          is distinct from (excluded.water_name, excluded.lat, excluded.lng)
      returning xmax
    ) ${tally}`);
  count(report, stations.length, rows);
}

/** A later value replaces an earlier one, and a value that a row leaves out is kept. */
export async function storeReadings(db: Database, readings: Reading[], report: ImportReport): Promise<void> {
  const joined = new Map<string, Reading>();
  for (const reading of readings) {
    const key = `${reading.gaugeId} ${reading.measuredAt.getTime()}`;
    const earlier = joined.get(key);
    if (!earlier) joined.set(key, reading);
    else {
      earlier.levelCm = reading.levelCm ?? earlier.levelCm;
      earlier.waterTempC = reading.waterTempC ?? earlier.waterTempC;
    }
  }
  const { rows } = await db.execute<Tally>(sql`
    with written as (
      insert into gauge_readings as stored (gauge_id, measured_at, level_cm, water_temp_c)
      select * from json_to_recordset(${JSON.stringify([...joined.values()])})
        as listed("gaugeId" text, "measuredAt" timestamptz, "levelCm" float8, "waterTempC" float8)
      order by 1, 2
      on conflict (gauge_id, measured_at) do update set
        level_cm = coalesce(excluded.level_cm, stored.level_cm),
        water_temp_c = coalesce(excluded.water_temp_c, stored.water_temp_c)
      where coalesce(excluded.level_cm, stored.level_cm) is distinct from stored.level_cm
        or coalesce(excluded.water_temp_c, stored.water_temp_c) is distinct from stored.water_temp_c
      returning xmax
    ) ${tally}`);
  count(report, joined.size, rows);
}

/** Real readings never mix with the demo's. */
export async function dropSamples(db: Database, gaugeIds: string[]): Promise<void> {
  await db.execute(sql`
    with replaced as (update gauges set sample = false where sample and id = any(${sql.param(gaugeIds)}) returning id),
      readings as (delete from gauge_readings where gauge_id = any(array(select id from replaced))),
      days as (delete from gauge_days where gauge_id = any(array(select id from replaced)))
    delete from gauge_averages where gauge_id = any(array(select id from replaced))`);
}
