import { expect, test } from 'vitest';
import { textCell } from './textCell';

test.each([
  '3/0',
  '1.5',
  '1. Mai',
  '3. März 2026',
  'Dez 24',
  '12 €',
  '€ 5',
  '(5)',
  '1e5',
  '5 pm',
  '50%',
  'WAHR',
])('%s is marked as text', (text) => expect(textCell(text)).toBe(`'${text}`));

test.each(['3 Maden', '2 Maiskörner', 'Mepps 3', 'Mai', '12 cm Gummifisch'])('%s stays as it is', (text) =>
  expect(textCell(text)).toBe(text),
);
