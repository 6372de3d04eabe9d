import { hourMs } from '@petri/contract/berlinTime';
import { weatherRules } from '@petri/contract/weather';
import { createHash } from 'node:crypto';
import { FileRefused } from '../importing/errors';
import type { ImportReport } from '../importing/report';
import { fileChunks, inBatches } from '../importing/streams';
import type { AppContext } from '../platform/context';
import { onlyRow } from '../platform/database/database';
import { usefulSeries, type PointForecast } from './series';
import { storeForecasts, type NewForecast } from './storing';
import { undatedWeatherFiles } from './tables';
import { readWeatherFile } from './weatherFile';

/** The weather service forecasts about 6,000 stations. */
const mostForecasts = 20_000;
const batchSize = 25;

async function firstImportOf(context: AppContext, path: string): Promise<number> {
  const hash = createHash('sha256');
  for await (const chunk of fileChunks(path)) hash.update(chunk);
  const digest = hash.digest('base64');
  const rows = await context.db
    .insert(undatedWeatherFiles)
    .values({ digest, firstImportedAt: context.now() })
    .onConflictDoUpdate({ target: undatedWeatherFiles.digest, set: { digest } })
    .returning();
  return onlyRow(rows).firstImportedAt.getTime();
}

interface Import {
  report: ImportReport;
  sample?: boolean;
  signal?: AbortSignal;
}

/** Stores nothing until the last forecast is read, so that a cut-off file leaves the cache whole. */
export async function importForecasts(
  context: AppContext,
  points: AsyncIterable<PointForecast> | Iterable<PointForecast>,
  firstImport: () => Promise<number>,
  { report, sample = false, signal }: Import,
): Promise<void> {
  const now = context.now().getTime();
  // As JSON, a forecast takes a quarter of the memory and keeps no piece of the file alive.
  const waiting: string[] = [];
  let undatedAsOf: number | undefined;
  let expired = 0;

  for await (const point of points) {
    signal?.throwIfAborted();
    const { lat, lng, name, credit, issuedAt } = point;
    const asOf = issuedAt ?? (undatedAsOf ??= await firstImport());
    const series = usefulSeries(point, asOf);
    if (asOf > now + hourMs) {
      report.skip('issued in the future', `${lat}, ${lng}`);
    } else if (!series) {
      report.skip('no values for the four days from its issue or first import', `${lat}, ${lng}`);
    } else {
      const digest = createHash('sha256')
        .update(JSON.stringify([name, credit, series]))
        .digest('base64');
      const forecast: NewForecast = {
        lat,
        lng,
        name,
        credit,
        asOf,
        dated: issuedAt !== null,
        digest,
        series,
      };
      if (waiting.push(JSON.stringify(forecast)) > mostForecasts) {
        throw new FileRefused(`The file has more than ${mostForecasts} forecasts. Split it by region.`);
      }
      if (now - asOf > weatherRules.usableForMs) expired += 1;
    }
  }
  if (waiting.length + report.skipped === 0) throw new FileRefused('The file holds no forecast.');

  for await (const batch of inBatches(waiting, batchSize)) {
    signal?.throwIfAborted();
    const forecasts = batch.map((json) => JSON.parse(json) as NewForecast);
    await storeForecasts(context, forecasts, sample, report);
  }
  if (expired > 0) report.notes.push(`${expired} issued more than 48 hours ago, and therefore not shown`);
}

export function importWeatherFile(context: AppContext, path: string, options: Import): Promise<void> {
  const points = readWeatherFile(path, options.report);
  return importForecasts(context, points, () => firstImportOf(context, path), options);
}
