import { startOfHour } from '@petri/contract/weather';
import { readCsv } from '../importing/csv';
import { FileRefused, RowSkipped } from '../importing/errors';
import type { Fields } from '../importing/fields';
import type { ImportReport } from '../importing/report';
import { byMeasure, measureNames, measures, plausible, type HourValues, type PointForecast } from './series';

const columns = {
  required: ['lat', 'lng', 'time', ...measureNames],
  optional: ['issuedAt', 'name', 'credit'],
  aliases: { lat: ['latitude'], lng: ['lon', 'longitude'] },
} as const;
type Column = (typeof columns.required | typeof columns.optional)[number];

/** Rows may come in any order, so all are held until the file ends. */
const mostRows = 1_500_000;

interface Row {
  place: string;
  point: Omit<PointForecast, 'times' | 'values'>;
  time: number;
  values: HourValues;
}

function readRow(fields: Fields<Column>): Row {
  const point = {
    lat: fields.number('lat', { min: -90, max: 90 }),
    lng: fields.number('lng', { min: -180, max: 180 }),
    name: fields.optionalText('name')?.slice(0, 80) ?? null,
    credit: fields.optionalText('credit')?.slice(0, 80) ?? null,
    issuedAt: fields.optionalTime('issuedAt')?.getTime() ?? null,
  };
  const time = fields.time('time').getTime();
  if (time !== startOfHour(time)) throw new RowSkipped('time is not on the hour', fields.text('time'));
  const values = byMeasure((name) => {
    const value = fields.optionalNumber(name, measures[name]);
    return value === null ? null : plausible(name, value);
  });
  return { place: fields.place, point, time, values };
}

interface Collected {
  point: Row['point'];
  times: Set<number>;
  /** NaN for a missing value: lists of nothing but numbers take a third of the memory. */
  values: Record<keyof HourValues, number[]>;
}

/** One forecast for each place and time of issue in a plain CSV file, the oldest issue first. */
export async function* readWeatherCsv(path: string, report: ImportReport): AsyncGenerator<PointForecast> {
  const forecasts = new Map<string, Collected>();
  let rows = 0;
  for await (const { place, point, time, values } of readCsv(path, columns, report, readRow)) {
    if (++rows > mostRows)
      throw new FileRefused(`The file has more than ${mostRows} rows. Split it by region.`);
    const key = `${point.lat} ${point.lng} ${point.issuedAt}`;
    const forecast = forecasts.get(key) ?? { point, times: new Set(), values: byMeasure<number[]>(() => []) };
    forecasts.set(key, forecast);
    if (forecast.times.has(time)) {
      report.skip('the hour is given twice for one place', place);
      continue;
    }
    forecast.times.add(time);
    for (const name of measureNames) forecast.values[name].push(values[name] ?? NaN);
  }
  const issued = ({ point }: Collected): number => point.issuedAt ?? Number.MAX_SAFE_INTEGER;
  for (const { point, times, values } of [...forecasts.values()].sort((a, b) => issued(a) - issued(b))) {
    yield {
      ...point,
      times: [...times],
      values: byMeasure((name) => values[name].map((value) => (Number.isNaN(value) ? null : value))),
    };
  }
}
