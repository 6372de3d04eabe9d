import { routePath, type Route } from '@petri/contract/route';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { useTestApp } from '../../testing/testApp';

const app = useTestApp();

const paidField =
  /"(tempC|precipMm|windMs|windDeg|cloudPct|pressureHpa|pressureChangeHpa|sunrise|sunset|civilDawn|civilDusk|score|levelCm|waterTempC|meanLevelCm)":/;
const paidPath = /weather|forecast|levels|readings|\bsun/;

function servesPaidData({ path, response }: Route) {
  const shape = response && z.toJSONSchema(response, { unrepresentable: 'any' });
  return paidPath.test(path) || paidField.test(JSON.stringify(shape ?? {}));
}

test('no route serves weather, sun times, scores or gauge readings without Pro', () => {
  const paid = app.routes.filter(servesPaidData);
  expect(paid.map((route) => route.path)).toEqual(
    expect.arrayContaining(['/waters/:id/weather', '/waters/:id/forecast']),
  );
  expect(paid.filter((route) => route.access !== 'pro').map((route) => route.path)).toEqual([]);
});

test('the walk finds paid data deep inside a harmless-looking answer', () => {
  const response = z.object({
    items: z.array(z.object({ now: z.object({ levelCm: z.number() }).nullable() })),
  });
  expect(servesPaidData({ method: 'GET', path: '/waters', summary: '', access: 'public', response })).toBe(
    true,
  );
});

test('paid routes refuse guests and anglers, and no cache may keep their answers', async () => {
  const { id } = await app.createWater();
  const callers = [null, await app.createUser(), await app.createUser({ proUntil: new Date('2030-01-01') })];
  for (const route of app.routes.filter(servesPaidData)) {
    const answers = await Promise.all(
      callers.map((as) => app.request(route.method, routePath(route, { id }), { as })),
    );
    expect(
      answers.map(({ status }) => status),
      route.path,
    ).toEqual([401, 403, 200]);
    expect(answers[2]!.headers['cache-control']).toBe('no-store');
  }
});
