import type { Position } from '@petri/contract/geo';
import { and, gt, inArray } from 'drizzle-orm';
import { setImmediate } from 'node:timers/promises';
import { quoted } from '../importing/errors';
import type { ImportReport } from '../importing/report';
import type { Database } from '../platform/database/database';
import { waters } from '../waters/tables';
import { Watercourse } from './stretches';
import type { ListedWater } from './waterFile';
import { watercourseKey, watercourseKeys } from './waterTypes';

const pageRows = 5000;

interface Pieces {
  first: ListedWater;
  course: Watercourse;
  stored: Position[];
}

async function findStoredStretches(db: Database, byKey: Map<string, Pieces>): Promise<void> {
  let after: string | undefined;
  do {
    const page = await db
      .select({ id: waters.id, name: waters.name, lat: waters.lat, lng: waters.lng })
      .from(waters)
      .where(and(inArray(waters.type, ['river', 'canal']), after ? gt(waters.id, after) : undefined))
      .orderBy(waters.id)
      .limit(pageRows);
    for (const water of page) {
      for (const key of watercourseKeys(water.name)) byKey.get(key)?.stored.push(water);
    }
    after = page[pageRows - 1]?.id;
  } while (after);
}

/** Passes whole waters on at once, and after them the stretches that the pieces of rivers add up to. */
export async function* joinPieces(
  db: Database,
  listed: AsyncIterable<ListedWater>,
  report: ImportReport,
): AsyncGenerator<ListedWater> {
  const byKey = new Map<string, Pieces>();
  let pieceCount = 0;
  for await (const { course, ...water } of listed) {
    if (!course) {
      yield water;
      continue;
    }
    const key = watercourseKey(water.name);
    const pieces = byKey.get(key) ?? { first: water, course: new Watercourse(), stored: [] };
    byKey.set(key, pieces);
    pieces.course.add(course);
    pieceCount += 1;
  }
  if (pieceCount === 0) return;

  await findStoredStretches(db, byKey);
  let stretchCount = 0;
  for (const { first, course, stored } of byKey.values()) {
    await setImmediate();
    const { missing, foundCount } = course.stretches(stored);
    if (missing.length + foundCount === 0) report.skip('outside Germany', quoted(first.name));
    report.unchanged += foundCount;
    stretchCount += missing.length + foundCount;
    for (const { lat, lng, town } of missing) {
      yield { ...first, name: town ? `${first.name} bei ${town}` : first.name, lat, lng, region: null };
    }
  }
  report.notes.push(`${pieceCount} pieces of rivers and canals form ${stretchCount} stretches in Germany`);
}
