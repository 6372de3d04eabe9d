import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { follows } from '../anglers/tables';
import { catches } from '../catches/tables';
import { blocks } from '../moderation/tables';
import { manyFollows } from './feed';

const app = useTestApp();

// Of the five anglers the first three are followed, and the third has blocked the reader all the same.
const entry = fc.record({
  owner: fc.nat(4),
  second: fc.nat(8),
  visibility: fc.constantFrom('public', 'followers', 'private'),
  status: fc.constantFrom('published', 'published', 'hidden'),
});

test.each([0, manyFollows])(
  'beside %i idle follows, the pages hold what may be seen, newest first',
  async (idle) => {
    const as = await app.createUser();
    const createdAt = app.clock.now();
    const ids = Array.from({ length: 5 + idle }, () => randomUUID());
    await app.db
      .insert(users)
      .values(ids.map((id) => ({ id, displayName: 'Idle', foldedName: 'idle', createdAt })));
    await app.db
      .insert(follows)
      .values(ids.toSpliced(3, 2).map((followeeId) => ({ followerId: as.id, followeeId, createdAt })));
    await app.db.insert(blocks).values({ blockerId: ids[2], blockedId: as.id, createdAt });

    const property = fc.asyncProperty(
      fc.array(entry, { minLength: 20, maxLength: 50 }),
      fc.integer({ min: 1, max: 5 }),
      async (entries, limit) => {
        const rows = entries.map(({ owner, second, ...sharing }) => ({
          ...sharing,
          id: randomUUID(),
          ownerId: ids[owner],
          species: 'feedfish',
          photoKeys: ['none'],
          caughtAt: createdAt,
          createdAt: new Date(+createdAt + second * 1000),
        }));
        await app.db.delete(catches).where(eq(catches.species, 'feedfish'));
        await app.db.insert(catches).values(rows);
        const served = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await app.ok('GET', `/feed?limit=${limit}&cursor=${cursor}`, { as });
          served.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        }
        const expected = rows
          .filter(
            (row) =>
              ids.indexOf(row.ownerId) < 2 && row.status === 'published' && row.visibility !== 'private',
          )
          .sort((a, b) => +b.createdAt - +a.createdAt || (a.id < b.id ? 1 : -1));
        expect(served).toEqual(expected.map(({ id }) => id));
      },
    );
    await fc.assert(property, { seed: 9, numRuns: 12 });
  },
);
