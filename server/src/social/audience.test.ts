import { beforeAll, describe, expect, test } from 'vitest';
import { useTestApp, type TestUser } from '../../testing/testApp';

const app = useTestApp();
const viewers = ['guest', 'stranger', 'follower', 'owner'];
const audiences = {
  public: viewers,
  followers: ['follower', 'owner'],
  private: ['owner'],
};

describe.each(Object.entries(audiences))('a %s catch', (visibility, audience) => {
  const people: Record<string, TestUser> = {};
  let item: { id: string; ownerId: string; waterId: string; photoKeys: string[] };

  beforeAll(async () => {
    for (const viewer of viewers.slice(1)) people[viewer] = await app.createUser();
    const owner = people.owner!;
    await app.ok('PUT', `/anglers/${owner.id}/follow`, { as: people.follower });
    item = await app.publishCatch(owner, { visibility, waterId: (await app.createWater()).id });
    await app.runJobs();
  });

  test.each(viewers)('reaches the %s by every route or by none', async (viewer) => {
    const as = people[viewer];
    const sees = audience.includes(viewer);
    const status = async (method: string, path: string, body?: object) =>
      (await app.request(method, path, { as, body })).status;
    const lists = async (path: string) =>
      JSON.stringify((await app.request('GET', path, { as })).body).includes(item.id);
    const path = `/catches/${item.id}`;
    const photos = ['full', 'card', 'thumb'].map((size) => `/media/${item.photoKeys[0]}?size=${size}`);

    for (const read of [path, `${path}/comments`, ...photos])
      expect(await status('GET', read), read).toBe(sees ? 200 : 404);
    for (const list of [`/anglers/${item.ownerId}/catches`, `/waters/${item.waterId}/catches`])
      expect(await lists(list), list).toBe(sees);
    for (const list of ['/feed', '/notifications'])
      expect(await lists(list), list).toBe(sees && viewer === 'follower');

    const written = !as ? 401 : sees ? 200 : 404;
    expect(await status('PUT', `${path}/like`)).toBe(written);
    expect(await status('DELETE', `${path}/like`)).toBe(written);
    expect(await status('POST', `${path}/comments`, { text: 'Petri!' })).toBe(written);
  });
});
