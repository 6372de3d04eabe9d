import * as z from 'zod';
import type { AccountShelf } from './accountShelf';
import { catchContent, draftKind, draftVersion, filesOf } from './draftFormat';
import type { Locks } from './ports';

/** A form's fields as typed, valid or not. */
const formValues = catchContent
  .omit({ lengthCm: true, weightKg: true })
  .extend({ length: z.string(), weight: z.string(), notes: z.string() });
export type FormValues = z.infer<typeof formValues>;

/** A form that has not been saved. Nothing of it is ever sent. */
const keptForm = z.object({
  version: z.literal(draftVersion),
  id: z.string(),
  /** The catch that is being edited, or null for a new one. */
  original: catchContent.nullable(),
  /** What the form opened with, by which untouched fields are told. */
  initial: formValues,
  values: formValues,
  /** The units in which length and weight were typed. */
  units: z.enum(['metric', 'imperial']),
  /** The camera or gallery was open, during which Android may end the app. */
  picking: z.boolean(),
});
export type KeptForm = z.infer<typeof keptForm>;

const newKind = 'form:new:';
const editKind = 'form:edit:';

function nameOf({ id, original }: KeptForm): string {
  return (original ? editKind : newKind) + id;
}

async function replace(shelf: AccountShelf, name: string, form: KeptForm | null): Promise<void> {
  const { before } = await shelf.update(name, keptForm, () => form);
  const kept = filesOf(form?.values.photos);
  await shelf.release(filesOf(before?.values.photos).filter((file) => !kept.includes(file)));
}

export function keepForm(shelf: AccountShelf, form: KeptForm): Promise<void> {
  return replace(shelf, nameOf(form), form);
}

export function dropForm(shelf: AccountShelf, form: KeptForm): Promise<void> {
  return replace(shelf, nameOf(form), null);
}

/** Drops the form from which a new catch was saved. */
export function dropSavedForm(shelf: AccountShelf, id: string): Promise<void> {
  return replace(shelf, newKind + id, null);
}

export function isTouched({ initial, values }: Pick<KeptForm, 'initial' | 'values'>): boolean {
  // Parsing puts the fields of both in one order.
  return JSON.stringify(formValues.parse(initial)) !== JSON.stringify(formValues.parse(values));
}

/** Marks a form as open until the returned function is called, so that no other tab takes it up. */
export function holdForm(locks: Locks, id: string): () => void {
  let close = (): void => undefined;
  const closed = new Promise<void>((resolve) => (close = resolve));
  void locks.run(`form:${id}`, () => closed);
  return close;
}

/** The forms that were left unfinished and are open nowhere. */
export async function abandonedForms(shelf: AccountShelf, locks: Locks): Promise<KeptForm[]> {
  const [forms, names] = await Promise.all([shelf.readAll('form:', keptForm), shelf.names()]);
  const abandoned: KeptForm[] = [];
  for (const form of forms) {
    if (!form || (await locks.isHeld(`form:${form.id}`))) continue;
    const saved = !form.original && names.includes(draftKind + form.id);
    if (!saved && (form.picking || isTouched(form))) abandoned.push(form);
    else await dropForm(shelf, form);
  }
  return abandoned;
}
