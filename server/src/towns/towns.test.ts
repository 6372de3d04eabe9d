import { kilometresBetween } from '@petri/contract/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PositionGrid } from './positionGrid';
import { regionName } from './states';
import { searchTowns, stateAt } from './towns';

describe('towns', () => {
  it.each([
    ['muenchen', 'München', 'Bayern'],
    ['Frankfurt', 'Frankfurt am Main', 'Hessen'],
    ['frankfurt oder', 'Frankfurt (Oder)', 'Brandenburg'],
    ['Düssel', 'Düsseldorf', 'Nordrhein-Westfalen'],
  ])('finds "%s"', (typed, name, state) => {
    expect(searchTowns(typed, 1)).toMatchObject([{ name, state }]);
  });

  it.each([
    ['the Müritz', 53.42, 12.7, 'Mecklenburg-Vorpommern'],
    ['the Rhine at Kehl', 48.57, 7.8, 'Baden-Württemberg'],
    ['the sea off Helgoland', 54.2, 7.7, 'Schleswig-Holstein'],
    ['Linz', 48.31, 14.29, undefined],
    ['the Austrian Danube', 48.44, 13.94, undefined],
    ['0, 0', 0, 0, undefined],
  ])('knows the state of %s', (_, lat, lng, state) => {
    expect(stateAt({ lat, lng })).toBe(state);
  });

  it('spells states one way', () => {
    expect(['BY', 'bavaria', 'THUERINGEN', 'Uckermark'].map(regionName)).toEqual([
      'Bayern',
      'Bayern',
      'Thüringen',
      'Uckermark',
    ]);
  });

  it('finds in the grid what a look at every position finds', () => {
    const part = fc.integer({ min: 0, max: 1000 });
    const position = fc.tuple(part, part).map(([y, x]) => ({ lat: 52 + y / 1000, lng: 9 + x / 1000 }));
    fc.assert(
      fc.property(fc.array(position, { size: 'large' }), position, fc.nat(40), (all, centre, km) => {
        const near = all.filter((it) => kilometresBetween(centre, it) <= km);
        expect(new PositionGrid(all).within(centre, km)).toHaveLength(near.length);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
