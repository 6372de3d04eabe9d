import { dayMs } from '@petri/contract/berlinTime';
import type { ImportReport } from '../importing/report';
import { inBatches } from '../importing/streams';
import type { AppContext } from '../platform/context';
import { refreshAverages } from './averages';
import { linkGauges } from './linking';
import type { Reading, Station } from './readings';
import { dropSamples, storeReadings, storeStations } from './storing';

const batchSize = 2000;

type Entry = Reading | Station;

/** Stores stations and readings in short statements, then renews the means and links that depend on them. */
export async function importLevels(
  context: AppContext,
  entries: AsyncIterable<Entry> | Iterable<Entry>,
  report: ImportReport,
): Promise<void> {
  const { db } = context;
  // A mistyped year would stay the newest reading until it came.
  const latest = context.now().getTime() + dayMs;
  const spans = new Map<string, { from: number; to: number }>();
  let stationCount = 0;
  try {
    for await (const batch of inBatches(entries, batchSize)) {
      const stations: Station[] = [];
      const readings: Reading[] = [];
      for (const entry of batch) {
        if ('id' in entry) stations.push(entry);
        else if (entry.measuredAt.getTime() <= latest) readings.push(entry);
        else report.skip('measured in the future', entry.measuredAt.toISOString());
      }
      const newGauges = readings.map(({ gaugeId }) => gaugeId).filter((id) => !spans.has(id));
      for (const { gaugeId, measuredAt } of readings) {
        const time = measuredAt.getTime();
        const { from = time, to = time } = spans.get(gaugeId) ?? {};
        spans.set(gaugeId, { from: Math.min(from, time), to: Math.max(to, time) });
      }
      if (newGauges.length > 0) await dropSamples(db, [...new Set(newGauges)]);
      if (stations.length > 0) await storeStations(db, stations, report);
      if (readings.length > 0) await storeReadings(db, readings, report);
      stationCount += stations.length;
    }
  } finally {
    // Also for unchanged readings, so that importing again mends an import that was cut short.
    for (const [gaugeId, { from, to }] of spans) await refreshAverages(db, gaugeId, from, to);
  }
  if (stationCount === 0) return;
  report.notes.push(`${stationCount} of the rows are stations`);
  await linkGauges(db, report);
}
