import { kilometresBetween } from '@petri/contract/geo';
import { sql } from 'drizzle-orm';
import { watercourseKey, watercourseKeys } from '../catalogue/waterTypes';
import type { ImportReport } from '../importing/report';
import { inBatches } from '../importing/streams';
import type { Database } from '../platform/database/database';

const reachKm = 15;
const reachDegrees = { lat: 0.14, lng: 0.24 };

/** Station lists name some rivers by their federal waterway. */
const riverOfWaterway = new Map(
  Object.entries({
    'Untere Havel-Wasserstraße': 'Havel',
    'Obere Havel-Wasserstraße': 'Havel',
    'Potsdamer Havel': 'Havel',
    'Dahme-Wasserstraße': 'Dahme',
    'Müritz-Elde-Wasserstraße': 'Elde',
    Müggelspree: 'Spree',
  }).map(([waterway, river]) => [watercourseKey(waterway), watercourseKey(river)]),
);

type Gauge = { id: string; waterName: string; lat: number; lng: number };
type Stretch = { id: string; name: string; lat: number; lng: number; gaugeId: string | null; near: string };
type Link = { waterId: string; gaugeId: string; km: number };

/** For each gauge the nearest stretch of its own water, unless that has a gauge. */
async function nearestStretches(db: Database, gauges: Gauge[]): Promise<Link[]> {
  const wanted = gauges.map((gauge) => {
    const key = watercourseKey(gauge.waterName);
    return { ...gauge, key: riverOfWaterway.get(key) ?? key };
  });
  const { rows } = await db.execute<Stretch>(sql`
    select water.*, gauge.id as near
    from json_to_recordset(${JSON.stringify(wanted)}) as gauge(id text, key text, lat float8, lng float8),
    lateral (
      select id, name, lat, lng, gauge_id as "gaugeId" from waters
      where lat between gauge.lat - ${reachDegrees.lat} and gauge.lat + ${reachDegrees.lat}
        and lng between gauge.lng - ${reachDegrees.lng} and gauge.lng + ${reachDegrees.lng}
        and strpos(replace(folded, ' ', ''), gauge.key) > 0
      offset 0
    ) water`);
  return wanted.flatMap((gauge) => {
    const [nearest] = rows
      .filter(({ near, name }) => near === gauge.id && watercourseKeys(name).includes(gauge.key))
      .map((water) => ({ water, km: kilometresBetween(gauge, water) }))
      .sort((a, b) => a.km - b.km);
    const isFree = nearest && nearest.km <= reachKm && nearest.water.gaugeId === null;
    return isFree ? [{ waterId: nearest.water.id, gaugeId: gauge.id, km: nearest.km }] : [];
  });
}

/** Gives unused gauges to waters without one. Of several gauges, a stretch takes the nearest. */
export async function linkGauges(db: Database, report: ImportReport): Promise<void> {
  const unused = await db.execute<Gauge>(sql`
    select id, water_name as "waterName", lat, lng from gauges
    where water_name <> '' and not exists (select from waters where gauge_id = gauges.id)`);
  const links: Link[] = [];
  for await (const gauges of inBatches(unused.rows, 100)) links.push(...(await nearestStretches(db, gauges)));
  if (links.length === 0) return;
  const { rowCount } = await db.execute(sql`
    update waters set gauge_id = link."gaugeId"
    from (
      select distinct on ("waterId") *
      from json_to_recordset(${JSON.stringify(links)}) as link("waterId" uuid, "gaugeId" text, km float8)
      order by "waterId", km, "gaugeId"
    ) link
    where id = link."waterId" and gauge_id is null`);
  report.notes.push(`${rowCount} waters were linked to a gauge`);
}
