import { kilometresBetween, type Position } from '@petri/contract/geo';
import { weatherRules } from '@petri/contract/weather';
import { and, sql } from 'drizzle-orm';
import { perApp, type AppContext } from '../platform/context';
import { refresherOf } from './refresh';
import { weatherPoints } from './tables';

type NearPoint = typeof weatherPoints.$inferSelect & { distanceKm: number };

const reachDegrees = weatherRules.reachKm / kilometresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

const nearestStatement = perApp(({ db }) => {
  const lat = sql`${sql.placeholder('lat')}::float8`;
  const lng = sql`${sql.placeholder('lng')}::float8`;
  const reach = sql.raw(String(reachDegrees));
  // Over 30 km the earth is flat to within a metre.
  const degrees = sql`sqrt((${weatherPoints.lat} - ${lat}) ^ 2 + ((${weatherPoints.lng} - ${lng}) * cosd((${weatherPoints.lat} + ${lat}) / 2)) ^ 2)`;
  return db
    .select()
    .from(weatherPoints)
    .where(
      and(
        sql`${weatherPoints.lat} between ${lat} - ${reach} and ${lat} + ${reach}`,
        sql`${degrees} <= ${reach}`,
        sql`${weatherPoints.asOf} >= ${sql.placeholder('oldest')}::timestamptz`,
        sql`${weatherPoints.endsAt} > ${sql.placeholder('now')}::timestamptz`,
      ),
    )
    .orderBy(weatherPoints.sample, degrees)
    .limit(1)
    .prepare('nearest_weather_point');
});

async function heldPoint(context: AppContext, { lat, lng }: Position): Promise<NearPoint | undefined> {
  const now = context.now();
  const oldest = new Date(now.getTime() - weatherRules.usableForMs);
  const [point] = await nearestStatement(context).execute({
    lat,
    lng,
    now: now.toISOString(),
    oldest: oldest.toISOString(),
  });
  return point && { ...point, distanceKm: kilometresBetween({ lat, lng }, point) };
}

/** The nearest point in reach whose forecast may be shown. Only a caller who has none waits for a refresh. */
export async function nearestPoint(context: AppContext, water: Position): Promise<NearPoint | undefined> {
  const refresher = refresherOf(context);
  await refresher.startIfDue();
  const held = await heldPoint(context, water);
  if (held || !refresher.hasSource) return held;
  await refresher.waitBriefly();
  return heldPoint(context, water);
}
