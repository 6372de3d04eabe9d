import { berlinClock, dayMs, hourMs } from '@petri/contract/berlinTime';
import type { Position } from '@petri/contract/geo';
import { startOfHour } from '@petri/contract/weather';
import { sql } from 'drizzle-orm';
import { ImportReport } from '../importing/report';
import type { AppContext } from '../platform/context';
import { nearestTown } from '../towns/towns';
import { waters } from '../waters/tables';
import { importForecasts } from './importWeather';
import { byMeasure, hoursBetween, plausible, type Measure, type PointForecast } from './series';

const wave = (value: number, period: number): number => Math.sin((2 * Math.PI * value) / period);
const within = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Made-up fronts that drift east. They depend on place and time alone, so refreshes join without a jump. */
function sampleHour({ lat, lng }: Position, time: number): Record<Measure, number> {
  const drift = time / hourMs - lng * 1.7 + lat * 0.9;
  const front = -wave(drift + 5, 43) + 0.35 * wave(drift, 11);
  const cloudPct = within(52 + 48 * front, 0, 100);
  const season = wave(time / dayMs - 110, 365.25);
  const warmthOfDay = wave(berlinClock(new Date(time)).hour - 9, 24) * (4.5 + season - cloudPct / 50);
  return {
    tempC: 10.5 + 8.5 * season + warmthOfDay + 1.5 * wave(drift, 97) - (lat - 51) * 0.3,
    precipMm: Math.round(Math.max(0, front - 0.75) * 32) / 10,
    windMs: 3.6 + 2 * Math.abs(wave(drift + 11, 43)) + front + (lat - 51) * 0.2,
    windDeg: 235 + 60 * wave(drift - 4, 43) + 30 * wave(drift, 120),
    cloudPct,
    pressureHpa: 1014 + 5 * wave(drift, 43) + 7 * wave(drift, 131),
  };
}

function samplePoint(cell: Position, issuedAt: number): PointForecast {
  const times = hoursBetween(issuedAt - 6 * hourMs, issuedAt + 54 * hourMs);
  const hours = times.map((time) => sampleHour(cell, time));
  const values = byMeasure((name) => hours.map((hour) => plausible(name, hour[name])));
  return { ...cell, name: nearestTown(cell)?.name ?? null, credit: null, issuedAt, times, values };
}

/** The demo's source: marked sample weather from the current hour on, on a grid wherever waters lie. */
export async function importSampleWeather(context: AppContext, signal?: AbortSignal): Promise<void> {
  const cells = await context.db
    .selectDistinct({
      lat: sql<number>`round(${waters.lat} * 4) / 4`,
      lng: sql<number>`round(${waters.lng} * 4) / 4`,
    })
    .from(waters);
  if (cells.length === 0) return;
  const issuedAt = startOfHour(context.now().getTime());
  function* points(): Generator<PointForecast> {
    for (const cell of cells) yield samplePoint(cell, issuedAt);
  }
  await importForecasts(context, points(), async () => issuedAt, {
    report: new ImportReport(),
    sample: true,
    signal,
  });
}
