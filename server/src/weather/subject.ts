import { dayMs, minuteMs } from '@petri/contract/berlinTime';
import { lt, max, sql } from 'drizzle-orm';
import { importFiles } from '../importing/command';
import { onlyRow } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { importWeatherFile } from './importWeather';
import { markSourceDue, refresherOf } from './refresh';
import { weatherRoutes } from './routes';
import { importSampleWeather } from './sampleWeather';
import { weatherPoints, weatherRefresh } from './tables';

const readFreshness = prepared('weather_freshness', (db) =>
  db
    .select({
      asOf: max(weatherPoints.asOf),
      lastReadFailed: sql<boolean>`exists (select from ${weatherRefresh} where failed)`,
    })
    .from(weatherPoints),
);

export const weatherSubject: Subject = {
  routes: weatherRoutes,
  start: markSourceDue,
  stop: (context) => refresherOf(context).stop(),
  demo: ({ context }) => importSampleWeather(context),
  jobs: [
    // So that the first angler of the morning finds fresh weather, and the past hours have no gap.
    recurringJob('weather.refresh', 5 * minuteMs, (context) => refresherOf(context).startIfDue()),
    recurringJob('weather.forget', dayMs, ({ db, now }) =>
      db.delete(weatherPoints).where(lt(weatherPoints.asOf, new Date(now().getTime() - 30 * dayMs))),
    ),
  ],
  commands: [
    {
      name: 'import weather',
      description: 'Import forecasts from MOSMIX (KML, KMZ) or CSV files',
      arguments: '<file...>',
      run: (context, call) =>
        importFiles(call, (path, report) => importWeatherFile(context, path, { report })),
    },
  ],
  async health({ db, now }) {
    const { asOf, lastReadFailed } = onlyRow(await readFreshness(db));
    const ageMinutes = asOf && Math.max(0, Math.floor((now().getTime() - asOf.getTime()) / minuteMs));
    return { weather: { asOf, ageMinutes, lastReadFailed } };
  },
};
