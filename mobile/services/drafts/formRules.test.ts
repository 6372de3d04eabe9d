import type { Notation } from '@petri/contract/units';
import fc from 'fast-check';
import type { CatchContent } from './draftFormat';
import { openForm, readForm } from './formRules';
import type { FormValues } from './keptForms';

const now = new Date('2026-06-15T10:00:00Z');
const metric: Notation = { units: 'metric', language: 'en' };
const imperial: Notation = { units: 'imperial', language: 'de' };
const usual = { species: 'pike', photos: [{ file: 'a.jpg', key: null }] };

function read(typed: Partial<FormValues>, notation = metric, original: CatchContent | null = null) {
  const form = openForm('id', original, notation, now);
  return readForm({ ...form, values: { ...form.values, ...usual, ...typed } }, notation.language, now);
}
const pike = read({}).content;

test('a weight typed as "3,5" is 3.5, and "3,5,1" is refused', () => {
  expect(read({ weight: '3,5' })).toMatchObject({ content: { weightKg: 3.5 }, errors: {} });
  expect(read({ weight: '3,5,1' }).errors).toEqual({ weight: 'Enter one number: 0.01–200 kg.' });
});

test('a 3.47 kg catch opened in pounds and saved untouched is still 3.47 kg', () => {
  const original = { ...pike, weightKg: 3.47 };
  expect(openForm('id', original, imperial, now).values.weight).toBe('7,65');
  expect(read({ notes: 'changed' }, imperial, original).content.weightKg).toBe(3.47);
});

test('no untouched measure changes, in either unit', () => {
  const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      within(1, 300),
      within(0.01, 200),
      fc.constantFrom(metric, imperial),
      (lengthCm, weightKg, notation) => {
        const original = { ...pike, lengthCm, weightKg };
        expect(read({}, notation, original)).toEqual({ content: original, errors: {} });
      },
    ),
    { seed: 1 },
  );
});

test('each error stands by its field and states the range in the unit of the field', () => {
  expect(read({ species: '', photos: [], length: '450', notes: 'x'.repeat(1001) }).errors).toEqual({
    species: 'Choose a species.',
    photos: 'Add 1–5 different photos.',
    length: 'Length must be 1–300 cm.',
    notes: 'Enter at most 1000 characters.',
  });
  expect(read({ length: '120' }, imperial).errors).toEqual({
    length: 'Die Länge muss 0,4–118,1 in betragen.',
  });
});

test('a future time is refused, and an old one only when it is set or changed', () => {
  const caughtAt = '2020-01-01T00:00:00.000Z';
  expect(read({ caughtAt: '2026-06-15T10:01:00.000Z' }).errors.caughtAt).toMatch(/future/);
  expect(read({ caughtAt }).errors.caughtAt).toMatch(/5 years/);
  expect(read({}, metric, { ...pike, caughtAt }).errors).toEqual({});
});

test('a spot is shared only on request, and never for a private catch', () => {
  const position = { lat: 52, lng: 13 };
  expect(read({ position }).content).toMatchObject({ visibility: 'public', spotPublic: false });
  expect(read({ position, spotPublic: true }).content.spotPublic).toBe(true);
  expect(read({ position, spotPublic: true, visibility: 'private' }).content.spotPublic).toBe(false);
});
