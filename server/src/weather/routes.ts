import { hourMs } from '@petri/contract/berlinTime';
import { getCatchForecast } from '@petri/contract/catchForecast';
import { getWaterWeather, startOfHour, weatherRules } from '@petri/contract/weather';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { waters } from '../waters/tables';
import { catchPatternOf } from './catchPattern';
import { nearestPoint } from './nearestPoint';
import { scoreHours } from './score';
import { byMeasure, endOf, hoursBetween, valueAt } from './series';
import { sunTimesFor } from './sun';

function comingHours(now: Date): number[] {
  const first = startOfHour(now.getTime());
  return hoursBetween(first, first + weatherRules.hours * hourMs);
}

export function weatherRoutes(router: Router, context: AppContext): void {
  const waterById = context.db
    .select({ id: waters.id, lat: waters.lat, lng: waters.lng })
    .from(waters)
    .where(eq(waters.id, sql.placeholder('id')))
    .prepare('water_position');

  router.handle(getWaterWeather, async ({ params }) => {
    const water = orNotFound((await waterById.execute(params))[0]);
    const point = await nearestPoint(context, water);
    const times = comingHours(context.now());
    const sun = sunTimesFor(water, times);
    if (!point) return { asOf: null, sample: false, point: null, hours: [], sun };
    const { series, asOf, sample } = point;
    const hours = times
      .filter((time) => time < endOf(series))
      .map((time) => ({
        waterId: water.id,
        time: new Date(time).toISOString(),
        ...byMeasure((name) => valueAt(series, name, time)),
      }));
    return { asOf: asOf.toISOString(), sample, point, hours, sun };
  });

  router.handle(getCatchForecast, async ({ params }) => {
    const water = orNotFound((await waterById.execute(params))[0]);
    const pattern = await catchPatternOf(context, water.id);
    if (!pattern) return { enoughData: false as const };
    const point = await nearestPoint(context, water);
    return {
      enoughData: true as const,
      total: pattern.total,
      asOf: point?.asOf.toISOString() ?? null,
      sample: point?.sample ?? false,
      hours: scoreHours(comingHours(context.now()), pattern, point?.series),
    };
  });
}
