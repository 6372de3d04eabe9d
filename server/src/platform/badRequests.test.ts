import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useTestApp } from '../../testing/testApp';

const app = useTestApp({ RATE_LIMIT_FACTOR: '1000' });
const requestCount = Number(process.env.BAD_REQUESTS ?? 2000);

const odd = fc.constantFrom<unknown>(
  ...[null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, [], [[]], {}, { length: 1 }],
  ...['', ' ', 'a\0b', '\ud800', '%', '\\', "' or 1=1 --", 'NaN', '1e999', '-0', 'constructor', '__proto__'],
  ...[
    '0000-00-00T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '99999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff',
    'x'.repeat(6000),
  ],
);

/** Mostly what the schema asks for, so that a request gets past validation with one odd value. */
function valueFor(schema, ids) {
  const branch = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (branch) return valueFor(branch, ids);
  const fitting = () => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.format === 'uuid') return fc.constantFrom(...ids);
    if (schema.format === 'date-time') return fc.constant('2026-06-01T10:00:00Z');
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'array') return fc.array(valueFor(schema.items ?? {}, ids), { maxLength: 2 });
    if (/number|integer/.test(schema.type)) return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 50);
    if (!schema.properties) return fc.constantFrom('Hecht am Rhein', 'pike');
    const fields = Object.entries(schema.properties).map(([name, field]) => [name, valueFor(field, ids)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  };
  return fc.oneof({ weight: 3, arbitrary: fitting() }, { weight: 1, arbitrary: odd });
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

it(
  'answers no request made from the OpenAPI document with a server error',
  { timeout: 600_000 },
  async () => {
    const other = await app.createUser();
    const water = await app.createWater({ gaugeId: '2750010' });
    const ids = [other.id, water.id, (await app.publishCatch(other, { waterId: water.id })).id];
    const { paths } = await app.ok('GET', '/openapi.json');
    const failures = new Map();

    for (const [template, operations] of Object.entries(paths)) {
      for (const [method, { parameters, requestBody }] of Object.entries(operations)) {
        const as = await app.createUser({ role: 'moderator', proUntil: new Date('2099-01-01') });
        const schema = requestBody?.content['application/json']?.schema;
        const requests = fc.record({
          values: fc.tuple(
            ...parameters.map((parameter) =>
              parameter.required
                ? valueFor(parameter.schema, ids)
                : fc.option(valueFor(parameter.schema, ids), { freq: 2 }),
            ),
          ),
          body: schema ? valueFor(schema, ids) : fc.constant(undefined),
        });
        for (const { values, body } of fc.sample(requests, {
          seed: 8,
          numRuns: Math.ceil(requestCount / app.routes.length),
        })) {
          let path = `${template}?`;
          parameters.forEach(({ name, in: place }, at) => {
            if (place === 'path') path = path.replace(`{${name}}`, inUrl(values[at]));
            else if (values[at] !== null) path += `${name}=${inUrl(values[at])}&`;
          });
          const options = { as, body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
          const { status } = await app.request(method.toUpperCase(), path, options);
          if (status === 500) failures.set(`${method} ${template}`, `${path} ${options.body}`.slice(0, 300));
        }
      }
    }
    expect([...failures]).toEqual([]);
  },
);

it('refuses an oversized and a broken body', async () => {
  const post = (body) =>
    app.request('POST', '/auth/login', { body, headers: { 'content-type': 'application/json' } });
  expect((await post(JSON.stringify({ email: 'x'.repeat(300_000) }))).body.error.code).toBe('too_large');
  expect((await post('{"email":')).body.error.code).toBe('malformed_request');
});
