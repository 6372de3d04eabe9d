import type { WaterType } from '@petri/contract/water';
import { createHash } from 'node:crypto';
import { ImportReport } from '../importing/report';
import type { Database } from '../platform/database/database';
import { readServerValue, writeServerValue } from '../platform/serverValues';
import { importWaters } from './importWaters';
import { starterCredit } from './merging';
import rows from './starterWaters.json';

type StarterRow = [name: string, type: WaterType, lat: number, lng: number, region: string, gaugeId?: string];

const loadedMark = 'starter_catalogue';

/** The id that a water of the starter catalogue has on every server: a version 8 UUID of its name. */
export function starterWaterId(name: string): string {
  const hex = createHash('sha256').update(`petri starter water ${name}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Only on the first start, so that it never undoes an operator's corrections. */
export async function loadStarterCatalogue(db: Database): Promise<void> {
  if (await readServerValue(db, loadedMark)) return;
  const listed = (rows as StarterRow[]).map(([name, type, lat, lng, region, gaugeId = null]) => ({
    id: starterWaterId(name),
    name,
    type,
    lat,
    lng,
    region,
    gaugeId,
    typeIsStated: true,
    credit: starterCredit,
  }));
  await importWaters(db, listed, new ImportReport());
  await writeServerValue(db, loadedMark, '1');
}
