import type { RouteOutput } from '@petri/contract/route';
import { catchesToUnlock, type getBeatenBests } from '@petri/contract/statistics';
import { and, eq, max, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { catches } from '../catches/tables';
import { onlyRow, type Database } from '../platform/database/database';
import { orNotFound } from '../platform/errors';

const beaten = (value: number | null, rival: number | null): number | null =>
  value !== null && rival !== null && value > rival ? rival : null;

/** The first of a species beats nothing, and neither does a tie. */
export async function beatenBests(
  db: Database,
  ownerId: string,
  id: string,
): Promise<RouteOutput<typeof getBeatenBests>> {
  const own = eq(catches.ownerId, ownerId);
  const [found] = await db
    .select({ item: catches, catchCount: users.catchCount })
    .from(catches)
    .innerJoin(users, eq(users.id, catches.ownerId))
    .where(and(own, eq(catches.id, id)));
  const { item, catchCount } = orNotFound(found);
  if (item.status !== 'published' || catchCount < catchesToUnlock) return { lengthCm: null, weightKg: null };

  const rivals = onlyRow(
    await db
      .select({ lengthCm: max(catches.lengthCm), weightKg: max(catches.weightKg) })
      .from(catches)
      .where(
        and(own, eq(catches.status, 'published'), eq(catches.species, item.species), ne(catches.id, id)),
      ),
  );
  return {
    lengthCm: beaten(item.lengthCm, rivals.lengthCm),
    weightKg: beaten(item.weightKg, rivals.weightKg),
  };
}
