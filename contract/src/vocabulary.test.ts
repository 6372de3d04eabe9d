import { describe, expect, it } from 'vitest';
import { isKnownTerm, termLabel, termsOf, toTerm } from './vocabulary';

describe('vocabulary', () => {
  it.each(['Hecht', 'Pike', ' hecht ', 'pike'])('reads "%s" as pike', (typed) => {
    expect(toTerm('species', typed)).toBe('pike');
  });

  it.each(['species', 'bait', 'method'] as const)('gives every %s spelling to one term only', (kind) => {
    for (const { key, de, en, aliases } of termsOf(kind)) {
      for (const spelling of [key, de, en, ...aliases]) expect(toTerm(kind, spelling)).toBe(key);
    }
  });

  it('keeps free text as typed', () => {
    expect(toTerm('bait', ' Omas Teig ')).toBe('Omas Teig');
    expect(isKnownTerm('bait', 'Omas Teig')).toBe(false);
    expect(termLabel('bait', 'constructor', 'de')).toBe('constructor');
  });

  it('labels a key in both languages', () => {
    expect(termLabel('species', 'perch', 'de')).toBe('Barsch');
    expect(termLabel('species', 'perch', 'en')).toBe('Perch');
  });
});
