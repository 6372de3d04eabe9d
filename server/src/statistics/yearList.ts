import { berlinClock } from '@petri/contract/berlinTime';
import type { Language } from '@petri/contract/language';
import type { RouteOutput } from '@petri/contract/route';
import type { getYearTotals } from '@petri/contract/statistics';
import { formatAmount, type Quantity } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { stringify } from 'csv-stringify/sync';
import { count, desc, eq, sql } from 'drizzle-orm';
import { catches } from '../catches/tables';
import { perApp, type AppContext } from '../platform/context';
import { waters } from '../waters/tables';
import { ownPublished, roundWeight, selected, selectionValues } from './selection';
import { textCell } from './textCell';

const statements = perApp(({ db }) => {
  const year = sql<number>`${catches.localMonth} / 12`;
  const { waterId, species, caughtAt, lengthCm, weightKg, method, bait } = catches;
  return {
    years: db
      .select({ year })
      .from(catches)
      .where(ownPublished)
      .groupBy(year)
      .orderBy(desc(year))
      .prepare('catch_years'),
    totals: db
      .select({
        waterId,
        waterName: waters.name,
        species,
        count: count(),
        weighed: count(weightKg),
        weightKg: sql<number>`coalesce(sum(${weightKg}), 0)`.mapWith(roundWeight),
      })
      .from(catches)
      .leftJoin(waters, eq(waters.id, waterId))
      .where(selected)
      .groupBy(waterId, waters.name, species)
      .orderBy(waters.name, waterId, desc(count()), species)
      .prepare('year_totals'),
    list: db
      .select({ caughtAt, waterName: waters.name, species, lengthCm, weightKg, method, bait })
      .from(catches)
      .leftJoin(waters, eq(waters.id, waterId))
      .where(selected)
      .orderBy(caughtAt, catches.id)
      .prepare('year_list'),
  };
});

export async function yearTotals(
  context: AppContext,
  ownerId: string,
  year: number,
): Promise<RouteOutput<typeof getYearTotals>> {
  const { years, totals } = statements(context);
  return {
    years: (await years.execute({ ownerId })).map((row) => row.year),
    totals: await totals.execute(selectionValues(ownerId, { year }, context.now())),
  };
}

const headings: Record<Language, string[]> = {
  de: ['Datum', 'Gewässer', 'Fischart', 'Länge (cm)', 'Gewicht (kg)', 'Methode', 'Köder'],
  en: ['Date', 'Water', 'Species', 'Length (cm)', 'Weight (kg)', 'Method', 'Bait'],
};

const amountCell = (quantity: Quantity, value: number | null): string =>
  value === null ? '' : formatAmount(quantity, value, { units: 'metric', language: 'de' });

/** Dates, decimals and separator are German in both languages: the file goes to a German club. */
export async function yearCsv(
  context: AppContext,
  ownerId: string,
  year: number,
  language: Language,
): Promise<string> {
  const rows = await statements(context).list.execute(selectionValues(ownerId, { year }, context.now()));
  const lines = rows.map((row) => [
    berlinClock(row.caughtAt).day.split('-').reverse().join('.'),
    textCell(row.waterName),
    textCell(termLabel('species', row.species, language)),
    amountCell('length', row.lengthCm),
    amountCell('weight', row.weightKg),
    textCell(row.method && termLabel('method', row.method, language)),
    textCell(row.bait && termLabel('bait', row.bait, language)),
  ]);
  return stringify([headings[language], ...lines], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n]/,
  });
}
