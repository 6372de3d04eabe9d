import type { Figures, PersonalStatisticsAnswer, StatisticsFilter } from '@petri/contract/statistics';
import type { AppContext } from '../platform/context';
import { orNotFound } from '../platform/errors';
import { countAll, countSelected, type Counted, type Group } from './counting';
import { roundWeight, selectionValues } from './selection';

const speciesWithHours = 5;

function tally(groups: Group[], placeOf: (group: Group) => number | null): Map<number, number> {
  const counts = new Map<number, number>();
  for (const group of groups) {
    const place = placeOf(group);
    if (place !== null) counts.set(place, (counts.get(place) ?? 0) + group.count);
  }
  return counts;
}

const columnsOf = (length: number, counts: Map<number, number>): number[] =>
  Array.from({ length }, (_, index) => counts.get(index) ?? 0);

function toFigures(groups: Group[], kinds: NonNullable<Counted['species']>): Figures {
  const sumOf = (field: 'count' | 'weighed' | 'weightKg'): number =>
    kinds.reduce((total, kind) => total + kind[field], 0);
  const by = (field: 'bait' | 'method'): Figures['byBait'] =>
    groups.flatMap(({ [field]: key, count }) => (key === null ? [] : { key, count }));
  const hoursOf = (some: Group[]): number[] =>
    columnsOf(
      24,
      tally(some, ({ hour }) => hour),
    );
  const months = tally(groups, ({ month }) => (month === null ? null : month % 12));
  const years = tally(groups, ({ month }) => (month === null ? null : Math.floor(month / 12)));
  return {
    total: sumOf('count'),
    weighed: sumOf('weighed'),
    weightKg: roundWeight(sumOf('weightKg')),
    bySpecies: kinds.map(({ species, count }) => ({ key: species, count })),
    byBait: by('bait'),
    byMethod: by('method'),
    byHour: hoursOf(groups),
    byMonth: columnsOf(12, months),
    byYear: [...years].map(([year, count]) => ({ year, count })).sort((a, b) => b.year - a.year),
    bestWaters: groups.flatMap(({ waterId, waterName: name, count }) =>
      waterId === null || name === null ? [] : { waterId, name, count },
    ),
    bests: kinds.filter(({ longest, heaviest }) => longest ?? heaviest),
    speciesHours: kinds.slice(0, speciesWithHours).map(({ species }) => ({
      species,
      byHour: hoursOf(groups.filter((group) => group.species === species)),
    })),
  };
}

export async function personalStatistics(
  context: AppContext,
  ownerId: string,
  filter: StatisticsFilter,
): Promise<PersonalStatisticsAnswer> {
  const count = Object.values(filter).some(Boolean) ? countSelected : countAll;
  const [row] = await count(context.db, selectionValues(ownerId, filter, context.now()));
  const { catchCount, counted } = orNotFound(row);
  return counted
    ? { unlocked: true, catchCount, ...toFigures(counted.groups ?? [], counted.species ?? []) }
    : { unlocked: false, catchCount };
}
