import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

const lastId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** What a careless or broken client may send in place of a value, by kind. */
export const oddValues = {
  wrongType: [null, true, 0, 'x', [], [[]], [null], {}, { length: 1 }, { toString: 1 }],
  nul: ['\0', 'Hecht\0am Rhein', 'a\0b@example.org', `${lastId}\0`],
  loneSurrogate: ['\ud800', 'Hecht \udc00 am Rhein', 'a\ud800@example.org'],
  hugeNumber: [-1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, 'NaN', '1e999', '9'.repeat(30)],
  oddText: [
    '',
    ' ',
    '%',
    '_',
    '\\',
    "' or 1=1 --",
    '(*',
    'constructor',
    '__proto__',
    '🎣'.repeat(15),
    'ß'.repeat(30),
    'ﷺ'.repeat(30),
  ],
  oddTime: [
    '0000-00-00T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2026-02-30T10:00:00Z',
    '2999-12-31T23:59:59-23:59',
  ],
  brokenCursor: [
    '_',
    '-1',
    '2147483648',
    `0_${lastId}`,
    `99999999999999_${lastId}`,
    `1e9_${lastId}`,
    '1_x',
    'e30',
  ],
  oversized: [
    'x'.repeat(6000),
    'x'.repeat(300_000),
    Array(3000).fill(lastId),
    JSON.parse('['.repeat(2000) + ']'.repeat(2000)),
  ],
};

const anyOddValue = fc.oneof(
  ...Object.values(oddValues).map((values) => fc.constantFrom<unknown>(...values)),
);

type Known = (name: string) => unknown[] | undefined;

/** A value that a JSON schema allows and, where it names a thing, that exists. */
export function fitting(schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return fc.oneof(...branches.map((branch) => fitting(branch, name, known)));
  if ('const' in schema || schema.type === 'null') return fc.constant(schema.const ?? null);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'array')
    return fc.array(fitting(schema.items ?? {}, name, known), {
      minLength: schema.minItems ?? 0,
      maxLength: 1,
    });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [key, fitting(field, key, known)]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  const existing = known(name);
  if (existing?.length) return fc.constantFrom(...existing);
  if (name === 'cursor') return fc.constantFrom('', ...oddValues.brokenCursor);
  if (schema.format === 'date-time')
    return fc.constantFrom('2026-06-01T10:00:00Z', '2026-06-20T10:00:00+02:00');
  if (schema.type === 'boolean') return fc.boolean();
  if (/number|integer/.test(schema.type)) return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 50);
  if (/mail/i.test(name)) return fc.constant(null).map(() => `${randomUUID()}@example.org`);
  return fc.constantFrom('Hecht am Rhein', 'ü'.repeat(schema.maxLength ?? 20));
}

const placesIn = (value): string[][] =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((place) => [key, ...place]),
  ]);

function replaced(value, [key, ...deeper]: string[], next: unknown) {
  if (key === undefined) return next;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], deeper, next),
  });
}

/** Mostly with one odd value somewhere, and only one, so that it gets as far as the checks let it. */
export function spoiled<Value>(sound: fc.Arbitrary<Value>, keep: string[] = []): fc.Arbitrary<Value> {
  return fc
    .tuple(sound, fc.nat(), fc.option(anyOddValue, { nil: undefined, freq: 3 }))
    .map(([value, at, odd]) => {
      const places = placesIn(value).filter((place) => !keep.includes(place.join()));
      return odd === undefined || places.length === 0
        ? value
        : replaced(value, places[at % places.length], odd);
    });
}
