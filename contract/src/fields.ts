import * as z from 'zod';
import { ruleMessage } from './language';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

/** A time that a client sends: ISO 8601 with any offset, in a span that both databases hold. */
export const timeInput = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= '1900' && value < '3000')
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

/** A time in an answer, always UTC. The server wrote it, so it is not checked again. */
export const time = z.string().meta({ format: 'date-time' });
/** An id in an answer. */
export const ref = z.string().meta({ format: 'uuid' });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

/** Trimmed text typed by a user, with a message that states the allowed length. */
export function text(min: number, max: number): z.ZodString {
  const length = ruleMessage(
    min > 0
      ? { en: `Enter ${min}–${max} characters.`, de: `Gib ${min}–${max} Zeichen ein.` }
      : { en: `Enter at most ${max} characters.`, de: `Gib höchstens ${max} Zeichen ein.` },
  );
  const characters = ruleMessage({
    en: 'The text contains a character that cannot be stored.',
    de: 'Der Text enthält ein Zeichen, das nicht gespeichert werden kann.',
  });
  return z
    .string(length)
    .trim()
    .min(min, length)
    .max(max, length)
    .refine((value) => !unstorable.test(value), characters);
}

export const pageSize = { usual: 20, max: 100 } as const;

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(pageSize.max).default(pageSize.usual),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each refused field, by its name. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;
