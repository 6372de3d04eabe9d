import { catchFacts, catchLimits, caughtAtProblem, photoList } from '@petri/contract/catches';
import { readRuleMessage, type Language, type Wording } from '@petri/contract/language';
import { formatAmount, formatRange, parseMeasure, type Notation, type Quantity } from '@petri/contract/units';
import * as z from 'zod';
import { factsOf } from './delivery';
import { draftVersion, type CatchContent } from './draftFormat';
import type { FormValues, KeptForm } from './keptForms';

export type FormErrors = Partial<Record<keyof FormValues, string>>;

const storedField = { length: 'lengthCm', weight: 'weightKg' } as const;
const formField: Partial<Record<PropertyKey, keyof FormValues>> = {
  waterId: 'water',
  lat: 'position',
  lng: 'position',
  lengthCm: 'length',
  weightKg: 'weight',
};
const contentRules = catchFacts.extend({ photos: photoList(z.unknown()) });

function blankContent(now: Date): CatchContent {
  return {
    species: '',
    caughtAt: now.toISOString(),
    water: null,
    lengthCm: null,
    weightKg: null,
    method: null,
    bait: null,
    notes: null,
    position: null,
    spotPublic: false,
    visibility: 'public',
    photos: [],
  };
}

/** A form for a new catch, or for an edit of `original`. */
export function openForm(id: string, original: CatchContent | null, notation: Notation, now: Date): KeptForm {
  const { lengthCm, weightKg, notes, ...choices } = original ?? blankContent(now);
  const values = {
    ...choices,
    length: lengthCm === null ? '' : formatAmount('length', lengthCm, notation),
    weight: weightKg === null ? '' : formatAmount('weight', weightKg, notation),
    notes: notes ?? '',
  };
  return {
    version: draftVersion,
    id,
    original,
    initial: values,
    values,
    units: notation.units,
    picking: false,
  };
}

function measureOf({ original, initial, values, units }: KeptForm, quantity: Quantity): number | null {
  // The field shows a rounded number, which must not replace the exact one.
  if (original && values[quantity] === initial[quantity]) return original[storedField[quantity]];
  return parseMeasure(quantity, values[quantity], units);
}

/** The contract words these limits in cm and kg; the form states them in the unit of the field. */
function measureProblem(quantity: Quantity, value: number | null, notation: Notation): Wording {
  const range = formatRange(quantity, catchLimits[storedField[quantity]], notation);
  if (Number.isNaN(value)) {
    return { en: `Enter one number: ${range}.`, de: `Gib eine einzelne Zahl ein: ${range}.` };
  }
  return quantity === 'length'
    ? { en: `Length must be ${range}.`, de: `Die Länge muss ${range} betragen.` }
    : { en: `Weight must be ${range}.`, de: `Das Gewicht muss ${range} betragen.` };
}

/** What a form would save, and a message for each field that prevents it. */
export function readForm(
  form: KeptForm,
  language: Language,
  now: Date,
): { content: CatchContent; errors: FormErrors } {
  const { length, weight, notes, ...choices } = form.values;
  const content: CatchContent = {
    ...choices,
    lengthCm: measureOf(form, 'length'),
    weightKg: measureOf(form, 'weight'),
    notes: notes.trim() || null,
    spotPublic: choices.spotPublic && choices.position !== null && choices.visibility !== 'private',
  };

  const errors: FormErrors = {};
  const checked = contentRules.safeParse({ ...factsOf(content), photos: content.photos });
  for (const { path, message } of checked.error?.issues ?? []) {
    const field = formField[path[0] ?? ''] ?? (path[0] as keyof FormValues);
    errors[field] ??=
      field === 'length' || field === 'weight'
        ? measureProblem(field, content[storedField[field]], { units: form.units, language })[language]
        : readRuleMessage(message, language);
  }
  const timeChanged = content.caughtAt !== form.original?.caughtAt;
  const timeProblem = timeChanged ? caughtAtProblem(new Date(content.caughtAt), now) : null;
  if (timeProblem) errors.caughtAt = timeProblem[language];
  return { content, errors };
}
