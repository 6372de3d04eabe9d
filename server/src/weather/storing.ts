import { weatherRules } from '@petri/contract/weather';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ImportReport } from '../importing/report';
import type { AppContext } from '../platform/context';
import { endOf, withPastHours, type Series } from './series';
import { weatherPoints } from './tables';

export interface NewForecast {
  lat: number;
  lng: number;
  name: string | null;
  credit: string | null;
  /** In ms. */
  asOf: number;
  /** Whether the file itself states `asOf`. */
  dated: boolean;
  digest: string;
  series: Series;
}

export const newerIsHeld = 'a newer forecast is held';
const storingLock = 0x77656174;
const placeOf = ({ lat, lng }: { lat: number; lng: number }): string => `${lat}, ${lng}`;
const incoming = (column: string): ReturnType<typeof sql.raw> => sql.raw(`excluded.${column}`);

/** Stores a few forecasts in one short transaction. An older one never replaces a newer one. */
export async function storeForecasts(
  context: AppContext,
  forecasts: NewForecast[],
  sample: boolean,
  report: ImportReport,
): Promise<void> {
  await context.db.transaction(async (tx) => {
    // An operator's import can meet a refresh, and each must see what the other stored.
    await tx.execute(sql`select pg_advisory_xact_lock(${storingLock})`);
    const lats = forecasts.map(({ lat }) => lat);
    const lngs = forecasts.map(({ lng }) => lng);
    const rows = await tx
      .select()
      .from(weatherPoints)
      .where(
        and(
          inArray(weatherPoints.lat, lats),
          inArray(weatherPoints.lng, lngs),
          eq(weatherPoints.sample, sample),
        ),
      );
    const heldByPlace = new Map(rows.map((row) => [placeOf(row), row]));
    const changed: typeof heldByPlace = new Map();

    for (const { asOf, dated, ...forecast } of forecasts) {
      const place = placeOf(forecast);
      const held = changed.get(place) ?? heldByPlace.get(place);
      const newerBy = asOf - (held?.asOf.getTime() ?? -Infinity);
      if (held?.digest === forecast.digest && (newerBy === 0 || !dated)) {
        report.unchanged += 1;
      } else if (newerBy < 0) {
        report.skip(newerIsHeld, place);
      } else {
        report[held ? 'updated' : 'added'] += 1;
        const series =
          held && newerBy <= weatherRules.usableForMs
            ? withPastHours(forecast.series, held.series, asOf, context.now().getTime())
            : forecast.series;
        changed.set(place, {
          ...forecast,
          sample,
          series,
          asOf: new Date(asOf),
          endsAt: new Date(endOf(series)),
        });
      }
    }

    if (changed.size === 0) return;
    await tx
      .insert(weatherPoints)
      .values([...changed.values()])
      .onConflictDoUpdate({
        target: [weatherPoints.lat, weatherPoints.lng, weatherPoints.sample],
        set: {
          name: incoming('name'),
          credit: incoming('credit'),
          asOf: incoming('as_of'),
          endsAt: incoming('ends_at'),
          digest: incoming('digest'),
          series: incoming('series'),
        },
      });
  });
}
