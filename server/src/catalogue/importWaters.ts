import { sql } from 'drizzle-orm';
import type { ImportReport } from '../importing/report';
import { inBatches } from '../importing/streams';
import { linkGauges } from '../levels/linking';
import type { Database } from '../platform/database/database';
import { publish } from '../platform/events';
import { catalogueChanged } from './events';
import { CatalogueMerge } from './merging';
import type { ListedWater } from './waterFile';

const batchSize = 500;

export async function importWaters(
  db: Database,
  listed: AsyncIterable<ListedWater> | Iterable<ListedWater>,
  report: ImportReport,
): Promise<void> {
  const merge = new CatalogueMerge(db, report);
  try {
    for await (const batch of inBatches(listed, batchSize)) await merge.store(batch);
    await linkGauges(db, report);
  } finally {
    // Also after a refusal halfway, since the batches before it are stored.
    if (report.added + report.updated > 0) await publish(db, catalogueChanged, null);
    if (report.added > batchSize) await db.execute(sql`analyze waters`);
  }
}
