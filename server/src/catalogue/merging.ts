import { foldText } from '@petri/contract/folding';
import { kilometresBetween } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { quoted } from '../importing/errors';
import type { ImportReport } from '../importing/report';
import type { Database } from '../platform/database/database';
import { stateAt } from '../towns/towns';
import type { ListedWater } from './waterFile';

export const starterCredit = 'Petri, GeoNames, WSV';

/** Two waters of one name are the same within this distance. Sources place a large lake differently. */
const sameKm = { inOneFile: 0.25, pond: 0.3, other: 1, starter: 10 };
const searchDegrees = { lat: 0.1, lng: 0.17 };
const catalogueLock = 0x77617465;

type Row = Omit<Water, 'ratingAvg' | 'ratingCount'> & { folded: string; credit: string | null };

/** The stored waters that share a name with a listed one and lie near it. */
async function namesakes(db: Database, batch: ListedWater[]): Promise<Map<string, Row[]>> {
  const wanted = batch.map(({ name, lat, lng }) => ({ folded: foldText(name), lat, lng }));
  // OFFSET 0 keeps this an index look-up per row, also while the table outgrows its statistics.
  const { rows } = await db.execute<Row>(sql`
    select distinct near.*
    from json_to_recordset(${JSON.stringify(wanted)}) as wanted(folded text, lat float8, lng float8),
    lateral (
      select id, name, folded, type, lat, lng, region, gauge_id as "gaugeId", credit from waters
      where folded = wanted.folded
        and abs(lat - wanted.lat) < ${searchDegrees.lat} and abs(lng - wanted.lng) < ${searchDegrees.lng}
      offset 0
    ) near`);
  const byName = new Map<string, Row[]>(wanted.map(({ folded }) => [folded, []]));
  for (const row of rows) byName.get(row.folded)?.push(row);
  return byName;
}

async function write(db: Database, rows: Row[]): Promise<void> {
  await db.execute(sql`
    insert into waters (id, name, folded, type, lat, lng, region, gauge_id, credit)
    select * from json_to_recordset(${JSON.stringify(rows)}) as listed(
      id uuid, name text, folded text, type text, lat float8, lng float8, region text, "gaugeId" text, credit text)
    on conflict (id) do update set type = excluded.type, lat = excluded.lat, lng = excluded.lng,
      region = excluded.region, gauge_id = excluded.gauge_id, credit = excluded.credit`);
}

/** What a file leaves out stays as it is stored. */
function merged(stored: Row, listed: ListedWater): Row {
  return {
    ...stored,
    type: listed.typeIsStated ? listed.type : stored.type,
    lat: listed.lat,
    lng: listed.lng,
    region: listed.region ?? stored.region,
    gaugeId: listed.gaugeId ?? stored.gaugeId,
    credit: listed.credit ?? stored.credit,
  };
}

function newRow(listed: ListedWater): Row | undefined {
  const { id = randomUUID(), name, type, lat, lng, gaugeId, credit } = listed;
  const region = listed.region ?? stateAt(listed);
  return region ? { id, name, folded: foldText(name), type, lat, lng, region, gaugeId, credit } : undefined;
}

function sameWithinKm({ credit, type }: Row): number {
  return credit === starterCredit ? sameKm.starter : type === 'pond' ? sameKm.pond : sameKm.other;
}

/** Adds the waters of one file to the catalogue, without doubling one or changing its id. */
export class CatalogueMerge {
  /** Waters that a row of this file stands for. No later row may claim them, or two would take turns. */
  private readonly claimed = new Set<string>();

  constructor(
    private readonly db: Database,
    private readonly report: ImportReport,
  ) {}

  async store(batch: ListedWater[]): Promise<void> {
    await this.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${catalogueLock})`);
      const byName = await namesakes(tx, batch);
      const changed = batch.flatMap(
        (listed) => this.place(listed, byName.get(foldText(listed.name)) ?? []) ?? [],
      );
      if (changed.length > 0) await write(tx, changed);
    });
  }

  /** Counts a listed water, keeps `sameName` up to date, and gives the row to write, if there is one. */
  private place(listed: ListedWater, sameName: Row[]): Row | undefined {
    const near = sameName
      .map((row) => ({ row, km: kilometresBetween(row, listed), isClaimed: this.claimed.has(row.id) }))
      .filter(({ row, km, isClaimed }) => km <= (isClaimed ? sameKm.inOneFile : sameWithinKm(row)))
      .sort((a, b) => Number(b.isClaimed) - Number(a.isClaimed) || a.km - b.km);
    if (near[0]?.isClaimed) return void this.report.skip('listed twice', quoted(listed.name));

    const stored = near[0]?.row;
    const row = stored ? merged(stored, listed) : newRow(listed);
    if (!row) return void this.report.skip('outside Germany', quoted(listed.name));
    this.claimed.add(row.id);
    if (JSON.stringify(row) === JSON.stringify(stored)) {
      this.report.unchanged += 1;
      return undefined;
    }
    this.report[stored ? 'updated' : 'added'] += 1;
    if (stored) Object.assign(stored, row);
    else sameName.push(row);
    return row;
  }
}
