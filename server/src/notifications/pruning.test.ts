import { dayMs } from '@petri/contract/berlinTime';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { pruneNotifications } from './pruning';
import { notifications } from './tables';

const app = useTestApp();

async function typesAfterPruning() {
  await pruneNotifications(app.context, 2);
  return (await app.db.select().from(notifications)).map(({ type }) => type).sort();
}

test('a notification is removed once its cause is deleted or 90 days have passed', async () => {
  const [owner, as] = [await app.createUser(), await app.createUser()];
  await app.ok('PUT', `/anglers/${owner.id}/follow`, { as });
  const [kept, deleted] = [await app.publishCatch(owner), await app.publishCatch(owner)];
  const comment = ({ id }) => app.ok('POST', `/catches/${id}/comments`, { as, body: { text: 'Petri!' } });
  for (const item of [kept, deleted]) {
    await app.ok('PUT', `/catches/${item.id}/like`, { as });
    await comment(item);
  }
  const regretted = await comment(kept);
  await app.runJobs();
  expect(await typesAfterPruning()).toHaveLength(7);

  await app.ok('DELETE', `/catches/${deleted.id}`, { as: owner });
  await app.ok('DELETE', `/comments/${regretted.id}`, { as });
  await app.ok('DELETE', `/catches/${kept.id}/like`, { as });
  await app.publishCatch(owner, { id: kept.id, photoKeys: kept.photoKeys, visibility: 'private' });
  app.clock.advance(89 * dayMs);
  expect(await typesAfterPruning()).toEqual(['catch', 'comment', 'like']);

  app.clock.advance(2 * dayMs);
  expect(await typesAfterPruning()).toEqual([]);
});
