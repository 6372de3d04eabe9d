import { banAngler, liftBan, listBans } from '@petri/contract/moderation';
import { and, eq, gt } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { invalidField, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';

export function banRoutes(router: Router, { db, now }: AppContext): void {
  async function setBan(id: string, bannedUntil: Date | null, banReason: string | null): Promise<void> {
    const changed = await db
      .update(users)
      .set({ bannedUntil, banReason })
      .where(eq(users.id, id))
      .returning({ id: users.id });
    orNotFound(changed[0]);
  }

  router.handle(banAngler, ({ params, body, viewer }) => {
    const until = new Date(body.until);
    if (until <= now())
      throw invalidField('until', {
        en: 'Choose a time in the future.',
        de: 'Wähle einen Zeitpunkt in der Zukunft.',
      });
    if (params.id === viewer.id)
      throw invalidField('id', {
        en: 'You cannot ban yourself.',
        de: 'Du kannst dich nicht selbst sperren.',
      });
    return setBan(params.id, until, body.reason);
  });

  router.handle(liftBan, ({ params }) => setBan(params.id, null, null));

  router.handle(listBans, async ({ query }) => {
    const rows = await db
      .select({ ...authorColumns, until: users.bannedUntil, reason: users.banReason })
      .from(users)
      .where(
        and(
          gt(users.bannedUntil, now()),
          beyond(users.bannedUntil, users.id, 'oldest', placeOf(query.cursor, 'oldest')),
        ),
      )
      .orderBy(users.bannedUntil, users.id)
      .limit(query.limit + 1);
    const bans = rows.map((row) => ({ ...row, until: orNotFound(row.until).toISOString() }));
    return toPage(bans, query.limit, (ban) => ban.until);
  });
}
