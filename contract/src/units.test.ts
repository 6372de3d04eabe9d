import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catchLimits } from './catches';
import { languages } from './language';
import { formatAmount, formatMeasure, formatRange, parseDecimal, parseMeasure, unitSystems } from './units';

describe('parseDecimal', () => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    [' 35 ', 35],
    [',5', 0.5],
    ['3,', 3],
    ['1.250', 1.25],
    ['', null],
    ['  ', null],
  ])('reads %j as %j', (typed, value) => {
    expect(parseDecimal(typed)).toBe(value);
  });

  it.each(['3,5,1', '3.5,1', '3 5', '-3', '1e2', '0x10', ',', 'drei', 'Infinity'])('refuses %j', (typed) => {
    expect(parseDecimal(typed)).toBeNaN();
  });
});

describe('measures', () => {
  it('stores centimetres and kilograms', () => {
    expect(parseMeasure('length', '30', 'imperial')).toBe(76.2);
    expect(parseMeasure('weight', '10', 'imperial')).toBe(4.5359237);
    expect(parseMeasure('weight', '3,47', 'metric')).toBe(3.47);
  });

  it("takes the field's own unit after the number, and no other", () => {
    expect(parseMeasure('weight', '3,5 KG', 'metric')).toBe(3.5);
    expect(parseMeasure('weight', '350 g', 'metric')).toBeNaN();
    expect(parseMeasure('length', '30 cm', 'imperial')).toBeNaN();
    expect(parseMeasure('length', 'cm', 'metric')).toBeNaN();
  });

  it("writes the language's decimal mark and no trailing zeros", () => {
    expect(formatMeasure('weight', 3.47, { units: 'imperial', language: 'de' })).toBe('7,65\u00a0lb');
    expect(formatMeasure('length', 80, { units: 'metric', language: 'en' })).toBe('80\u00a0cm');
  });

  it('shows a typed number as it was typed', () => {
    const notations = fc.record({
      units: fc.constantFrom(...unitSystems),
      language: fc.constantFrom(...languages),
    });
    const quantities = fc.constantFrom('length' as const, 'weight' as const);
    fc.assert(
      fc.property(quantities, fc.integer({ min: 1, max: 4400 }), notations, (quantity, tenths, notation) => {
        const typed = String(tenths / 10).replace('.', notation.language === 'de' ? ',' : '.');
        expect(formatAmount(quantity, parseMeasure(quantity, typed, notation.units)!, notation)).toBe(typed);
      }),
      { seed: 2 },
    );
  });

  it.each([
    ['length', catchLimits.lengthCm, 'metric', '1–300 cm'],
    ['length', catchLimits.lengthCm, 'imperial', '0.4–118.1 in'],
    ['weight', catchLimits.weightKg, 'metric', '0.01–200 kg'],
    ['weight', catchLimits.weightKg, 'imperial', '0.03–440.92 lb'],
  ] as const)('states a %s range whose ends are allowed', (quantity, range, units, stated) => {
    expect(formatRange(quantity, range, { units, language: 'en' })).toBe(stated);
    const [min, max] = stated.split('–').map((end) => parseMeasure(quantity, end, units));
    expect(min).toBeGreaterThanOrEqual(range.min);
    expect(max).toBeLessThanOrEqual(range.max);
  });
});
